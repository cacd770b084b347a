import { createNotFoundError, HttpError } from '../../http/HttpError.js';
import { findOwnerId } from '../records/repository.js';

export const assessmentResults = { name: 'assessmentResults', path: '/assessment-results' };

export const supplementItems = {
  name: 'supplementItems',
  path: '/supplement-items',
  prepareRecord: (_database, _userId, item) => ({
    startDate: item.updatedAt.slice(0, 'YYYY-MM-DD'.length),
    ...item,
  }),
};

export const supplementLogs = {
  name: 'supplementLogs',
  path: '/supplement-logs',
  hasNaturalKey: true,
  async prepareRecord(database, userId, log) {
    const expectedId = `${log.itemId}_${log.date}_${log.time}`;
    if (log.id !== expectedId) {
      throw new HttpError(400, 'invalid_request', `id must be ${expectedId}, received ${log.id}`);
    }
    const ownerId = await findOwnerId(database, supplementItems, log.itemId);
    if (ownerId !== userId) throw createNotFoundError('itemId', log.itemId);
    return log;
  },
};
