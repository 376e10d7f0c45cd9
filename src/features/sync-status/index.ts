export { SyncCompanion } from './SyncCompanion';
