import { sortBy } from 'lodash-es';
import moment from 'moment-timezone';
import { BACKDATING_MARGIN_DAYS } from '../../programs/backdatingMargin.js';

const MAX_SESSION_COUNT = 8;

// The index set_entries_heaviest makes this one lookup an exercise, however long the history is.
const HEAVIEST_SETS_SQL = `
  select heaviest.* from unnest(:exerciseIds ::text[]) as exercise (id), lateral (
    select sets.* from set_entries as sets
    join sessions on (sessions.user_id, sessions.id) = (sets.user_id, sets.session_id)
    where sets.user_id = :userId and sets.exercise_id = exercise.id
      and sets.type <> 'warm_up' and sets.reps > 0 and sessions.status = 'completed'
    order by sets.weight_kg desc, sets.reps desc, sets.date
    limit 1
  ) as heaviest`;

function selectCompletedSessions(database, userId) {
  return database('sessions').where({ userId, status: 'completed' });
}

/** Returns the latest completed sessions, newest first. */
export function listRecentSessions(database, userId) {
  return selectCompletedSessions(database, userId)
    .orderBy('date', 'desc')
    .orderBy('startedAt', 'desc')
    .limit(MAX_SESSION_COUNT);
}

/** Returns `{ sessionCount, setCount, volumeKg }` for the inclusive `dayRange`. */
export function sumSessions(database, userId, dayRange) {
  return selectCompletedSessions(database, userId)
    .whereBetween('date', dayRange)
    .count({ sessionCount: '*' })
    .sum({ setCount: 'setCount', volumeKg: 'volumeKg' })
    .first();
}

export function listWorkingSets(database, userId, sessionIds) {
  return database('setEntries')
    .where({ userId })
    .whereIn('sessionId', sessionIds)
    .whereNot({ type: 'warm_up' })
    .orderBy(['exerciseIndex', 'index']);
}

/** Returns the heaviest set ever of each of `exerciseIds`; among equals, the one with most reps. */
export async function listHeaviestSets(database, userId, exerciseIds) {
  const { rows } = await database.raw(HEAVIEST_SETS_SQL, { userId, exerciseIds });
  return rows;
}

/** Returns the active program with its `remainingDays`, neither done nor skipped; or null. */
export async function findActiveProgram(database, userId) {
  const program = await database('programs').where({ userId, status: 'active' }).first();
  if (!program) return null;

  const firstDay = moment.utc(program.createdAt).subtract(BACKDATING_MARGIN_DAYS, 'days');
  const dayIds = program.days.map(({ id }) => id);
  const doneDayIds = await selectCompletedSessions(database, userId)
    .where('date', '>=', firstDay.format('YYYY-MM-DD'))
    .whereIn('programDayId', dayIds)
    .pluck('programDayId');
  const closedDayIds = new Set([...doneDayIds, ...program.skippedDayIds]);
  const remainingDays = program.days.filter(({ id }) => !closedDayIds.has(id));
  return { ...program, remainingDays: sortBy(remainingDays, ['week', 'day']) };
}
