import { getMonthPartitionKey } from './partitioning';

export const bodyEntries = {
  getPath: ({ id }) => `/body-entries/${id}`,
  getPartitionKey: getMonthPartitionKey,
  defaults: {
    weightKg: null,
    bodyFatPct: null,
    muscleMassKg: null,
    waistCm: null,
    hipsCm: null,
    chestCm: null,
    armCm: null,
    thighCm: null,
  },
};
