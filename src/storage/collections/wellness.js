import { getMonthPartitionKey, getSinglePartitionKey } from './partitioning';

export const assessmentResults = {
  getPath: ({ id }) => `/assessment-results/${id}`,
  getPartitionKey: ({ type }) => type,
  defaults: { version: 1 },
};

export const supplementItems = {
  getPath: ({ id }) => `/supplement-items/${id}`,
  getPartitionKey: getSinglePartitionKey,
  defaults: { isStopped: false, pastSchedules: [] },
};

/** A log's id is `itemId_date_time`. */
export const supplementLogs = {
  getPath: ({ id }) => `/supplement-logs/${id}`,
  getPartitionKey: getMonthPartitionKey,
  parentField: 'itemId',
  defaults: {},
};
