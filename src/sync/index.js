export { useSyncNow, useSyncStatus } from './SyncProvider';
