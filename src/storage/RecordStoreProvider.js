import { QueryClient } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useMemo } from 'react';

const StorageContext = createContext(null);

const QUERY_DEFAULTS = {
  networkMode: 'always',
  staleTime: Infinity,
  retry: false,
  throwOnError: true,
};

/**
 * Local queries have their own QueryClient, apart from the persisted cache of server data. They
 * rerun only when a collection that they read is written.
 */
export function RecordStoreProvider({ recordStore, children }) {
  const context = useMemo(
    () => ({
      recordStore,
      queryClient: new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS } }),
    }),
    [recordStore],
  );
  const { queryClient } = context;

  useEffect(() => {
    const removeListener = recordStore.addListener((changedCollections) => {
      const predicate = ({ meta }) =>
        changedCollections.some((name) => meta?.collections.includes(name));
      // Invalidation alone does not restart a query's first read, which may predate the write.
      queryClient.cancelQueries({ predicate });
      queryClient.invalidateQueries({ predicate });
    });
    return () => {
      removeListener();
      queryClient.clear();
    };
  }, [recordStore, queryClient]);

  return <StorageContext value={context}>{children}</StorageContext>;
}

export function useRecordStore() {
  return useContext(StorageContext).recordStore;
}

export function useLocalQueryClient() {
  return useContext(StorageContext).queryClient;
}
