import { useEffect, useState } from 'react';
import { useLocalQueryClient } from '../storage/RecordStoreProvider';

const QUIET_PERIOD_MS = 200;

/** Becomes true once the first screen has read its records and had time to paint them. */
export function useHasLaunchSettled() {
  const queryClient = useLocalQueryClient();
  const [hasSettled, setHasSettled] = useState(false);

  useEffect(() => {
    if (hasSettled) return undefined;
    let timer;
    function restartTimer() {
      clearTimeout(timer);
      timer = setTimeout(() => setHasSettled(queryClient.isFetching() === 0), QUIET_PERIOD_MS);
    }

    restartTimer();
    const unsubscribe = queryClient
      .getQueryCache()
      .subscribe(({ type }) => type === 'updated' && restartTimer());
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [queryClient, hasSettled]);

  return hasSettled;
}
