import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState } from 'react';
import { useRecordStore } from '../storage';

const MAX_CACHE_AGE_MS = 14 * 24 * 60 * 60 * 1000;
const MAX_CACHE_LENGTH = 500_000;
const MAX_RETRY_COUNT = 1;

export function createServerQueryClient() {
  const shouldRetry = (failureCount, { status }) =>
    failureCount < MAX_RETRY_COUNT && (status === null || status >= 500);
  // With networkMode 'always', an offline request fails, so that its screen can name the cause.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: shouldRetry,
        gcTime: MAX_CACHE_AGE_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Keeps the most recently updated queries that fit in MAX_CACHE_LENGTH characters. */
function limitCacheSize(cache) {
  const newestFirst = [...cache.clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  let totalLength = 0;
  const queries = newestFirst.filter((query) => {
    const nextLength = totalLength + JSON.stringify(query).length;
    if (nextLength > MAX_CACHE_LENGTH) return false;
    totalLength = nextLength;
    return true;
  });
  return { ...cache, clientState: { mutations: [], queries } };
}

function createPersistOptions(storage) {
  return {
    maxAge: MAX_CACHE_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        Boolean(meta?.isPersisted) && state.data !== undefined,
    },
    persister: createAsyncStoragePersister({
      key: 'serverCache',
      storage: {
        getItem: storage.readValue,
        setItem: storage.writeValue,
        removeItem: storage.removeValue,
      },
      serialize: limitCacheSize,
      deserialize: (cache) => cache,
    }),
  };
}

/** Provides react-query for server-owned data. Queries with `meta.isPersisted` survive a restart. */
export function ServerCacheProvider({ children }) {
  const { storage } = useRecordStore();
  const [queryClient] = useState(createServerQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(storage));

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
