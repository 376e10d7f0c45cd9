export { SyncIndicator } from './SyncIndicator';
export { useUnsentPhotos, useUnweighedBags } from './useDraftCount';
export { useSyncRefresh } from './useSyncRefresh';
export { explain, explainFailure } from './explainFailure';
export { ServerNotice, ServerProgress } from './ServerNotice';
export { saveUnsentFile } from './unsentFile';
