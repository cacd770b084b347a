export { useSyncNow, useSyncStatus } from './SyncProvider';
export { useFailedEntries } from './useFailedEntries';
