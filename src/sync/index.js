export { useSyncNow, useSyncStatus } from './SyncProvider';
export { useFailedEntries, useOutboxEntries } from './useOutboxEntries';
