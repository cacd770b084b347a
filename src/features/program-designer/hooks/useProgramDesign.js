import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useApi } from '../../../api';
import { useCancellableMutation } from '../../../shared/hooks/useCancellableMutation';
import { swapDayExercise } from '../../programs';

const DESIGN_TIMEOUT_MS = 30_000;

/**
 * Holds the unsaved `design`: a ProgramDesign with its `request`, the `id` that it will be saved
 * under, and `hasSwaps` after a swap. A failed or cancelled request keeps the previous design.
 */
export function useProgramDesign() {
  const api = useApi();
  const [design, setDesign] = useState(null);
  const { mutate, variables, isPending, error, cancelMutation } = useCancellableMutation({
    mutationFn: (request, signal) =>
      api.post('/ai/program', request, { signal, timeoutMs: DESIGN_TIMEOUT_MS }),
    onSuccess: (result, request) => setDesign({ ...result, request, id: randomUUID() }),
  });

  function regenerateDesign() {
    const { variationIndex = 0 } = design.request;
    mutate({ ...design.request, variationIndex: variationIndex + 1 });
  }

  /** Swaps on the day `dayNumber` of every week. */
  function swapExercise(dayNumber, previousExercise, nextExercise) {
    const days = design.days.map((day) =>
      day.day === dayNumber ? swapDayExercise(day, previousExercise, nextExercise) : day,
    );
    setDesign({ ...design, days, hasSwaps: true });
  }

  return {
    design,
    pendingRequest: isPending ? variables : null,
    error,
    requestDesign: (request) => mutate(request),
    retryRequest: (changes) => mutate({ ...variables, ...changes }),
    cancelRequest: cancelMutation,
    discardDesign: () => setDesign(null),
    regenerateDesign,
    swapExercise,
  };
}
