import { getMonthPartitionKey, getSinglePartitionKey } from './partitioning';

export const sessions = {
  getPath: ({ id }) => `/sessions/${id}`,
  getPartitionKey: getMonthPartitionKey,
  defaults: {
    title: 'Workout',
    programId: null,
    programDayId: null,
    endedAt: null,
    notes: '',
    editedAt: null,
    isReducedLoad: false,
    volumeKg: 0,
    setCount: 0,
  },
};

export const setEntries = {
  getPath: ({ id }) => `/set-entries/${id}`,
  getPartitionKey: getMonthPartitionKey,
  parentField: 'sessionId',
  defaults: {
    exerciseIndex: 0,
    type: 'working',
    rpe: null,
    durationSec: null,
    distanceM: null,
    supersetGroup: null,
    notes: '',
    formReps: null,
    romPct: null,
  },
};

/** An exercise setting's id is the exercise's id. */
export const exerciseSettings = {
  getPath: ({ id }) => `/exercise-settings/${id}`,
  getPartitionKey: getSinglePartitionKey,
  defaults: { note: '', weightUnit: null, weightStep: null, barWeight: null, restSec: null },
};
