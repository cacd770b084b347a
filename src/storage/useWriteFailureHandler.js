import { useCallback } from 'react';
import { showToast } from '../shared/components';
import { useServices } from '../shared/hooks/useServices';

/** Returns a rejection handler that reports a failed write, tells the user and returns null. */
export function useWriteFailureHandler() {
  const { crashReporter } = useServices();
  return useCallback(
    (error) => {
      crashReporter.reportError(error);
      showToast({
        message: "Couldn't save. Free some space on your phone and try again.",
        isError: true,
      });
      return null;
    },
    [crashReporter],
  );
}
