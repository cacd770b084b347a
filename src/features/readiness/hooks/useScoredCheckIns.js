import sortBy from 'lodash/sortBy';
import { addDays } from '../../../shared/utils/days';
import { useRecordQuery } from '../../../storage';
import { calculateReadiness, HRV_BASELINE_DAY_COUNT } from '../utils/calculateReadiness';

/** Queries the check-ins of `dayCount` days up to `lastDay`, with `score` and `contributions`. */
export function useScoredCheckIns(lastDay, dayCount = 7) {
  async function readScoredCheckIns(recordStore) {
    const firstDay = addDays(lastDay, 1 - dayCount);
    const checkIns = await recordStore.getRecords('checkIns', {
      from: addDays(firstDay, -HRV_BASELINE_DAY_COUNT),
      to: lastDay,
    });
    return sortBy(checkIns, 'date')
      .filter(({ date }) => date >= firstDay)
      .map((checkIn) => ({ ...checkIn, ...calculateReadiness(checkIn, checkIns) }));
  }

  return useRecordQuery({
    queryKey: ['scoredCheckIns', lastDay, dayCount],
    collections: ['checkIns'],
    readData: readScoredCheckIns,
  });
}
