import { createNotFoundError } from '../../http/HttpError.js';
import { findOwnerId, findRecord } from '../records/repository.js';

const DATE_LENGTH = 'YYYY-MM-DD'.length;

export const sessions = {
  name: 'sessions',
  path: '/sessions',
  prepareRecord: (_transaction, _userId, session) => ({
    date: session.startedAt.slice(0, DATE_LENGTH),
    ...session,
  }),
};

/** A deleted session keeps its sets for Undo, so readers reach sets through their session. */
export const setEntries = {
  name: 'setEntries',
  path: '/set-entries',
  async prepareRecord(transaction, userId, setEntry) {
    const ownerId = await findOwnerId(transaction, sessions, setEntry.sessionId);
    if (ownerId !== userId) throw createNotFoundError('sessionId', setEntry.sessionId);
    if (setEntry.date) return setEntry;

    const session = await findRecord(transaction, sessions, userId, setEntry.sessionId);
    return { ...setEntry, date: session?.date ?? setEntry.updatedAt.slice(0, DATE_LENGTH) };
  },
};

/** The id is the exercise's id. */
export const exerciseSettings = {
  name: 'exerciseSettings',
  path: '/exercise-settings',
  hasNaturalKey: true,
};
