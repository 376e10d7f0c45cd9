export { SyncIndicator } from './SyncIndicator';
export { useUnsentPhotos } from './useUnsentPhotos';
export { BrowserStorageNotice } from './BrowserStorageNotice';
export { useSyncRefresh } from './useSyncRefresh';
export { explain, explainFailure } from './explainFailure';
export { ServerNotice, ServerProgress } from './ServerNotice';
export { saveUnsentFile } from './unsentFile';
export { ConflictBanner } from './ConflictBanner';
export { useSyncStatus } from './useSyncStatus';
