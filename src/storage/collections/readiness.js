import { getMonthPartitionKey } from './partitioning';

/** A check-in's id is its date. */
export const checkIns = {
  getPath: ({ id }) => `/check-ins/${id}`,
  getPartitionKey: getMonthPartitionKey,
  defaults: { sleepHours: null, sleepSource: null, hrvMs: null, hrvMetric: null, hrvSource: null },
};
