import { addDays } from '../../../shared/utils/days';
import { toDisplayValue } from '../../../shared/utils/units';
import { useRecordQuery } from '../../../storage';
import { addTrend, calculateWeeklyRate, downsamplePoints, listReadings } from '../utils/trend';

// Readings from before the range settle the trend, so that it is the same in every range.
const TREND_LEAD_DAYS = 42;
const MAX_POINT_COUNT = 120;

/** Queries the chart of `field` in `unit` for `dayCount` days up to `lastDay`; null means all. */
export function useMeasurementHistory({ field, unit, lastDay, dayCount }) {
  async function readHistory(recordStore) {
    const firstDay = dayCount ? addDays(lastDay, -dayCount) : '';
    const entries = await recordStore.getRecords('bodyEntries', {
      from: firstDay && addDays(firstDay, -TREND_LEAD_DAYS),
    });
    const readings = listReadings(entries, field).map(({ day, value }) => ({
      day,
      value: toDisplayValue(value, unit),
    }));
    const points = addTrend(readings).filter(({ day }) => day >= firstDay);
    if (points.length === 0) return null;
    return {
      points: downsamplePoints(points, MAX_POINT_COUNT),
      change: points.at(-1).value - points[0].value,
      weeklyRate: calculateWeeklyRate(readings),
    };
  }

  return useRecordQuery({
    queryKey: ['measurementHistory', field, unit, lastDay, dayCount],
    collections: ['bodyEntries'],
    readData: readHistory,
    placeholderData: (previousData) => previousData,
  });
}
