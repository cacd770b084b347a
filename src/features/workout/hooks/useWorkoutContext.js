import { useMemo } from 'react';
import { useLocalValue } from '../../../storage';
import { useExercises } from '../../exercises';
import { useUnits } from '../../profile';
import { useExerciseSettings, useTrainingSummary } from '../../sessions';

/** The plate sizes that the user has chosen, by weight unit. */
export function usePlatesByUnit() {
  return useLocalValue('platesByUnit');
}

/** Returns the exercises, settings and history that set cards derive from, or null while loading. */
export function useWorkoutContext() {
  const units = useUnits();
  const { exercisesById, isPending: isCatalogPending } = useExercises();
  const { data: settingsById } = useExerciseSettings();
  const { data: summariesById } = useTrainingSummary();
  const { value: platesByUnit, isPending: isPlatesPending } = usePlatesByUnit();
  const isLoaded = Boolean(settingsById && summariesById) && !isCatalogPending && !isPlatesPending;

  return useMemo(
    () => (isLoaded ? { units, exercisesById, settingsById, summariesById, platesByUnit } : null),
    [isLoaded, units, exercisesById, settingsById, summariesById, platesByUnit],
  );
}
