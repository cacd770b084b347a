import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useLocalQueryClient, useRecordStore } from './RecordStoreProvider';
import { useWriteFailureHandler } from './useWriteFailureHandler';

/**
 * A JSON value that belongs to this account on this phone and does not sync, such as a draft.
 * `setValue` takes the next value, or a function of the stored one (null when there is none).
 */
export function useLocalValue(name, defaultValue = null) {
  const { storage } = useRecordStore();
  const queryClient = useLocalQueryClient();
  const handleWriteFailure = useWriteFailureHandler();
  const storageKey = `values/${name}`;
  const query = useMemo(
    () => ({ queryKey: [storageKey], queryFn: () => storage.readValue(storageKey) }),
    [storage, storageKey],
  );
  const { data, isPending } = useQuery(query, queryClient);

  const setValue = useCallback(
    async (update) => {
      await queryClient.ensureQueryData(query);
      const value = queryClient.setQueryData(query.queryKey, update);
      await storage.writeValue(storageKey, value).catch(handleWriteFailure);
    },
    [queryClient, query, storage, storageKey, handleWriteFailure],
  );

  return { value: data ?? defaultValue, isPending, setValue };
}
