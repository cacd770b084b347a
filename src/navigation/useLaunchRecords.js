import { addDays, getToday } from '../shared/utils/days';
import { useRecordQuery } from '../storage';

const RECENT_DAY_COUNT = 14;

async function loadLaunchRecords({ getRecords, getPartition }) {
  const today = getToday();
  const recentDays = { from: addDays(today, -RECENT_DAY_COUNT) };
  await Promise.all([
    getPartition('programs', 'active'),
    getRecords('nutritionTargets'),
    getRecords('supplementItems'),
    getRecords('checkIns', recentDays),
    getRecords('sessions', recentDays),
    getRecords('meals', { from: today }),
    getRecords('supplementLogs', { from: today }),
  ]);
  return null;
}

/** Loads the partitions that Today reads in parallel, so that its cards fill in together. */
export function useLaunchRecords() {
  return useRecordQuery({
    queryKey: ['launchRecords'],
    collections: [],
    readData: loadLaunchRecords,
  });
}
