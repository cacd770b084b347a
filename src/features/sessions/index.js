export { useExerciseSetting, useExerciseSettings } from './hooks/useExerciseSettings';
export {
  readSession,
  useCompletedSessions,
  useExerciseHistory,
  useSession,
} from './hooks/useSessions';
export { usePersonalRecords, useTrainingSummary } from './hooks/useTrainingSummary';
export { describePersonalRecord } from './utils/describePersonalRecord';
export { canEstimateOneRepMax, estimateOneRepMax, getEpleyFactor } from './utils/estimateOneRepMax';
export {
  formatDistance,
  formatFormCheck,
  formatSessionDuration,
  formatSet,
  getExerciseUnits,
} from './utils/formatting';
export { parseRepsTarget } from './utils/parseRepsTarget';
export { findPersonalRecords, findSessionRecords } from './utils/personalRecords';
export { getExercise, groupSetsByExercise, isCountedSet, SET_TYPE_OPTIONS } from './utils/sets';
export { EMPTY_EXERCISE_SUMMARY } from './utils/trainingSummary';
export { calculateSessionTotals, calculateVolumeKg } from './utils/volume';
