export { DeletedSessionState } from './components/DeletedSessionState';
export { PersonalRecordCards } from './components/PersonalRecordCards';
export { SessionExerciseList } from './components/SessionExerciseList';
export { SessionStats } from './components/SessionStats';
export { SetFields } from './components/SetFields';
export { SetRow } from './components/SetRow';
export { useExerciseSetting, useExerciseSettings } from './hooks/useExerciseSettings';
export {
  readSession,
  useCompletedSessions,
  useExerciseHistory,
  useSession,
} from './hooks/useSessions';
export { usePersonalRecords, useTrainingSummary } from './hooks/useTrainingSummary';
export { suggestDropWeightKg, suggestWarmUpSets } from './utils/derivedSets';
export { describePersonalRecord } from './utils/describePersonalRecord';
export { canEstimateOneRepMax, estimateOneRepMax } from './utils/estimateOneRepMax';
export {
  formatFormCheck,
  formatSessionTotals,
  formatSet,
  getDistanceUnit,
  getExerciseUnits,
} from './utils/formatting';
export { getLoading } from './utils/loading';
export { parseRepsTarget } from './utils/parseRepsTarget';
export { findPersonalRecords, findSessionRecords } from './utils/personalRecords';
export { applySetDraft, listSetFields, toSetDraft } from './utils/setFields';
export {
  countSetsByExercise,
  findTopSet,
  getExercise,
  getSetMarker,
  groupSetsByExercise,
  isCountedSet,
  SET_TYPE_OPTIONS,
} from './utils/sets';
export { suggestSet } from './utils/suggestSet';
export { EMPTY_EXERCISE_SUMMARY } from './utils/trainingSummary';
export { calculateSessionTotals, calculateSetVolumeKg } from './utils/volume';
