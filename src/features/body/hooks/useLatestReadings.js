import { useRecordQuery } from '../../../storage';
import { MEASUREMENT_FIELDS } from '../utils/measurements';
import { listReadings } from '../utils/trend';

const LATEST_READINGS_SUMMARY = {
  name: 'latestBodyReadings',
  collections: ['bodyEntries'],
  initialValue: {},
  reduceMonth: (latestReadings, { bodyEntries }) =>
    Object.fromEntries(
      MEASUREMENT_FIELDS.map((field) => [
        field,
        listReadings(bodyEntries, field).at(-1) ?? latestReadings[field],
      ]),
    ),
};

/** Queries the latest `{ day, value }` of each measured field, such as `data.weightKg`. */
export function useLatestReadings() {
  return useRecordQuery({
    queryKey: ['latestBodyReadings'],
    collections: ['bodyEntries'],
    readData: (recordStore) => recordStore.getMonthlySummary(LATEST_READINGS_SUMMARY),
  });
}
