import { createNotFoundError } from '../../http/HttpError.js';
import { getNextTimestamp } from '../records/getNextTimestamp.js';
import { findOwnerId, findRecord, saveRecords, toRecord } from '../records/repository.js';
import { lockUser } from '../users/repository.js';

const DATE_LENGTH = 'YYYY-MM-DD'.length;

// A phone looks for a session's sets in the session's month, so every set has its session's date.

export const sessions = {
  name: 'sessions',
  path: '/sessions',
  prepareRecord: (_transaction, _userId, session) => ({
    date: session.startedAt.slice(0, DATE_LENGTH),
    ...session,
  }),

  /** Moves the sets that the phone which changed the date has not moved, or has never seen. */
  async updateRelatedRecords(transaction, userId, { id: sessionId, date }) {
    const rows = await transaction(setEntries.name).where({ userId, sessionId }).whereNot({ date });
    if (rows.length === 0) return;

    const movedSets = rows.map((row) => ({
      ...toRecord(row),
      date,
      updatedAt: getNextTimestamp(row.updatedAt),
    }));
    await saveRecords(transaction, setEntries, userId, movedSets);
  },
};

/** A deleted session keeps its sets for Undo, so readers reach sets through their session. */
export const setEntries = {
  name: 'setEntries',
  path: '/set-entries',
  // `for share` reads the session as it is once the owner is locked, not as the statement began.
  isPreparedSql: `incoming.date = (
    select date from sessions where (user_id, id) = (owner.id, incoming.session_id) for share
  )`,
  async prepareRecord(transaction, userId, setEntry) {
    // Every write takes this lock later. Taking it now keeps the session's date from changing.
    await lockUser(transaction, userId);
    const session = await findRecord(transaction, sessions, userId, setEntry.sessionId);
    if (session) return { ...setEntry, date: session.date };

    const ownerId = await findOwnerId(transaction, sessions, setEntry.sessionId);
    if (ownerId !== userId) throw createNotFoundError('sessionId', setEntry.sessionId);
    return { date: setEntry.updatedAt.slice(0, DATE_LENGTH), ...setEntry };
  },
};

/** The id is the exercise's id. */
export const exerciseSettings = {
  name: 'exerciseSettings',
  path: '/exercise-settings',
  hasNaturalKey: true,
};
