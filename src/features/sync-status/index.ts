export { SyncCompanion } from './SyncCompanion';
export { SyncIndicator } from './SyncIndicator';
export { useSyncRefresh } from './useSyncRefresh';
export { useUnsentPhotos } from './useUnsentPhotos';
