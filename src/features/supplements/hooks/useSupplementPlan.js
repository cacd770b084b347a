import { useRecordQuery } from '../../../storage';
import { createPlan } from '../utils/doses';

/** Queries every supplement item with the logs from `firstDay` to `lastDay`. */
export function useSupplementPlan(firstDay, lastDay = firstDay) {
  async function readPlan(recordStore) {
    const [items, logs] = await Promise.all([
      recordStore.getRecords('supplementItems'),
      recordStore.getRecords('supplementLogs', { from: firstDay, to: lastDay }),
    ]);
    return createPlan(items, logs);
  }

  return useRecordQuery({
    queryKey: ['supplementPlan', firstDay, lastDay],
    collections: ['supplementItems', 'supplementLogs'],
    readData: readPlan,
  });
}
