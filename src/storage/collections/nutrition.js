import { getHashPartitionKey, getMonthPartitionKey, getSinglePartitionKey } from './partitioning';

export const meals = {
  getPath: ({ id }) => `/meals/${id}`,
  getPartitionKey: getMonthPartitionKey,
  defaults: {
    grams: null,
    photoKey: null,
    aiEstimated: false,
    basis: null,
    portions: null,
    loggedAt: null,
  },
};

export const customFoods = {
  getPath: ({ id }) => `/foods/${id}`,
  getPartitionKey: getHashPartitionKey,
  defaults: { barcode: null, portions: [] },
};

/** A target's id is the first day on which it applies. */
export const nutritionTargets = {
  getPath: ({ id }) => `/nutrition-targets/${id}`,
  getPartitionKey: getSinglePartitionKey,
  defaults: { weightKg: null },
};
