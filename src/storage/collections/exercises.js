import { getSinglePartitionKey } from './partitioning';

export const customExercises = {
  getPath: ({ id }) => `/custom-exercises/${id}`,
  getPartitionKey: getSinglePartitionKey,
  defaults: {
    equipment: [],
    primaryMuscles: [],
    secondaryMuscles: [],
    instructions: '',
    defaultRestSec: 90,
    isArchived: false,
  },
};
