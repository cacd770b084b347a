import { useMemo } from 'react';
import { useRecords } from '../../../storage';
import { mergeExercises } from '../utils/mergeExercises';
import { useCatalog } from './useCatalog';

/**
 * Returns the catalog and the user's own exercises from the phone's storage. `exercisesById` also
 * holds the archived ones, which past sessions still refer to.
 */
export function useExercises() {
  const { value: catalog, isPending: isCatalogPending } = useCatalog();
  const { data: customExercises } = useRecords('customExercises');

  return useMemo(
    () => ({
      ...mergeExercises(catalog?.items ?? [], customExercises ?? []),
      hasCatalog: catalog !== null,
      isPending: isCatalogPending || !customExercises,
    }),
    [catalog, customExercises, isCatalogPending],
  );
}
