import { getLocalDay } from '../../../shared/utils/days';
import { useRecordQuery } from '../../../storage';
import { listCurrentRecords } from '../utils/personalRecords';
import { TRAINING_SUMMARY } from '../utils/trainingSummary';

/** Queries the ExerciseSummary of every performed exercise, by exercise id. */
export function useTrainingSummary(options) {
  return useRecordQuery({
    ...options,
    queryKey: ['trainingSummary'],
    collections: TRAINING_SUMMARY.collections,
    readData: (recordStore) => recordStore.getMonthlySummary(TRAINING_SUMMARY),
  });
}

/** Queries the current PersonalRecord of each type for `exercise`, each with its `date`. */
export function usePersonalRecords(exercise) {
  return useTrainingSummary({
    select: (summaries) =>
      listCurrentRecords(summaries[exercise.id]?.bestSets ?? [], exercise).map((record) => ({
        ...record,
        date: getLocalDay(record.set.startedAt),
      })),
  });
}
