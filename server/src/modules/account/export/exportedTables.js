import { COLLECTIONS } from '../../records/collections.js';

function selectOwnRows(table) {
  return (database, userId) => database(table).where({ userId });
}

/** For each exported table, a function that returns the query of one user's rows. */
export const EXPORTED_TABLES = {
  ...Object.fromEntries(COLLECTIONS.map(({ name }) => [name, selectOwnRows(name)])),

  chatTurns: selectOwnRows('chatTurns'),
  workoutImports: selectOwnRows('workoutImports'),
  coachLinks: (database, userId) =>
    database('coachLinks')
      .whereRaw('? in (coach_id, client_id)', [userId])
      .select('id', 'coachId', 'clientId', 'status', 'inviteEmail', 'createdAt'),

  // Only sent messages, because a former coach must not regain the client's.
  coachMessages: (database, userId) => database('coachMessages').where({ senderId: userId }),

  // The sets of a deleted session are stored only for its Undo.
  setEntries: (database, userId) =>
    database('setEntries')
      .where({ userId })
      .whereIn('sessionId', database('sessions').where({ userId }).select('id')),
};
