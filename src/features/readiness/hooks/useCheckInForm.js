import { useState } from 'react';
import { addDays } from '../../../shared/utils/days';
import { useRecords, useRecordWriter } from '../../../storage';
import { mergeCheckIn } from '../utils/mergeCheckIn';
import { calculateReadiness, HRV_BASELINE_DAY_COUNT } from '../utils/calculateReadiness';
import { useHealthReadings } from './useHealthReadings';

/** Holds the check-in of `date` while it is edited. Saving never waits for the health store. */
export function useCheckInForm(date) {
  const { data: checkIns } = useRecords('checkIns', {
    from: addDays(date, -HRV_BASELINE_DAY_COUNT),
    to: date,
  });
  const health = useHealthReadings(date);
  const { saveRecord } = useRecordWriter();
  const [edits, setEdits] = useState(null);

  const storedCheckIn = checkIns?.find((candidate) => candidate.date === date);
  const checkIn = mergeCheckIn({ date, storedCheckIn, readings: health.readings, edits });
  const { score } = calculateReadiness(checkIn, checkIns);

  return {
    isPending: !checkIns,
    hasEdits: edits !== null,
    checkIn,
    score,
    health,
    editCheckIn: (changes) => setEdits((previousEdits) => ({ ...previousEdits, ...changes })),
    saveCheckIn: () => saveRecord('checkIns', { ...checkIn, readiness: score }),
  };
}
