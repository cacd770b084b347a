import keyBy from 'lodash/keyBy';
import { useMemo } from 'react';
import { useExercises } from '../../exercises';

/** Returns the user's exercises by id, together with another user's `foreignExercises`. */
export function useExercisesById(foreignExercises) {
  const { exercisesById } = useExercises();
  return useMemo(
    () => ({ ...keyBy(foreignExercises, 'id'), ...exercisesById }),
    [foreignExercises, exercisesById],
  );
}
