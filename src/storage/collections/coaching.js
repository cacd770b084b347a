import { getMonth } from '../../shared/utils/days';
import { getMonthPartitionKey } from './partitioning';

/** The messages written on this phone. They are only uploaded; the server owns the thread. */
export const coachMessages = {
  getPath: ({ linkId, id }) => `/coach-links/${linkId}/messages/${id}`,
  getPartitionKey: ({ updatedAt }) => getMonth(updatedAt),
  defaults: { sessionId: null },
};

export const coachCheckIns = {
  getPath: ({ linkId, id }) => `/coach-links/${linkId}/check-ins/${id}`,
  getPartitionKey: getMonthPartitionKey,
  defaults: { notes: '', photoKey: null },
};
