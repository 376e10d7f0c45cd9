export { AccountGroup } from './AccountGroup';
export { DisplayNameRow } from './DisplayNameRow';
