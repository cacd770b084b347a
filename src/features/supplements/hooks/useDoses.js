import { useRecordWriter } from '../../../storage';
import { listDoses } from '../utils/doses';
import { useSupplementPlan } from './useSupplementPlan';

/** Returns the `doses` of `day`, which are undefined while loading, and `toggleDose(dose)`. */
export function useDoses(day) {
  const { data: plan } = useSupplementPlan(day);
  const { saveRecord } = useRecordWriter();
  return {
    doses: plan && listDoses(plan, day),
    toggleDose: ({ id, itemId, date, time, isTaken }) =>
      saveRecord('supplementLogs', { id, itemId, date, time, taken: !isTaken }),
  };
}
