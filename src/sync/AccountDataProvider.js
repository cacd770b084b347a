import { ApiContext } from '../api/useApi';
import { RecordStoreProvider } from '../storage/RecordStoreProvider';
import { ServerCacheProvider } from './ServerCacheProvider';
import { SyncProvider } from './SyncProvider';

/** Provides one account's API client, records, server cache and sync. */
export function AccountDataProvider({ apiClient, recordStore, children }) {
  return (
    <ApiContext value={apiClient}>
      <RecordStoreProvider recordStore={recordStore}>
        <ServerCacheProvider>
          <SyncProvider>{children}</SyncProvider>
        </ServerCacheProvider>
      </RecordStoreProvider>
    </ApiContext>
  );
}
