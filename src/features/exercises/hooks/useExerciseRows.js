import once from 'lodash/once';
import { useMemo } from 'react';
import { useProfile } from '../../profile';
import { buildBrowseRows, buildResultRows } from '../utils/buildListRows';
import { filterExercises, suggestSwaps } from '../utils/filterExercises';
import { createExerciseSearch } from '../utils/searchExercises';

/** Returns the list rows for `query` and `filters`. The search index is built at the first query. */
export function useExerciseRows(
  exercises,
  { query, filters, replacedExercise, availableEquipment },
) {
  const profile = useProfile();
  const equipment = availableEquipment ?? profile.equipment;
  const getSearch = useMemo(() => once(() => createExerciseSearch(exercises)), [exercises]);

  return useMemo(() => {
    if (query.trim() !== '') {
      const searchExercises = getSearch();
      return buildResultRows(filterExercises(searchExercises(query), filters, equipment));
    }
    const matches = filterExercises(exercises, filters, equipment);
    const swaps = replacedExercise ? suggestSwaps(matches, replacedExercise, equipment) : [];
    return buildBrowseRows(matches, swaps);
  }, [exercises, getSearch, query, filters, equipment, replacedExercise]);
}
