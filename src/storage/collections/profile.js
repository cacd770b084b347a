import { getSinglePartitionKey } from './partitioning';

export const profiles = {
  getPath: () => '/profile',
  getPartitionKey: getSinglePartitionKey,
  defaults: { name: '', units: 'metric', healthSyncEnabled: false, timeZone: null },
};
