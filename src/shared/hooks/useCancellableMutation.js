import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

/**
 * A `useMutation` whose `mutationFn(variables, signal)` is aborted by `cancelMutation` and on
 * unmount. Cancelling also clears the pending or error state.
 */
export function useCancellableMutation({ mutationFn, ...options }) {
  const controllerRef = useRef(null);
  const mutation = useMutation({
    ...options,
    mutationFn(variables) {
      controllerRef.current = new AbortController();
      return mutationFn(variables, controllerRef.current.signal);
    },
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelMutation() {
    controllerRef.current?.abort();
    mutation.reset();
  }

  return { ...mutation, cancelMutation };
}
