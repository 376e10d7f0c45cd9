export { AccountGroup } from './AccountGroup';
