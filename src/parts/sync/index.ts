export { SyncIndicator } from './SyncIndicator';
export { useUnsentPhotos, useUnweighedBags } from './useDraftCount';
export { useSyncRefresh } from './useSyncRefresh';
