import { createNotFoundError } from '../../../http/HttpError.js';
import { findRecord, toRecord } from '../../records/repository.js';
import { sessions } from '../../training/collections.js';
import { readPage } from '../readPage.js';

const SESSION_PAGE_SIZE = 20;
const READINESS_COUNT = 90;

const SESSION_FLAGS_SQL = `
  exists (
    select from set_entries
    where user_id = sessions.user_id and session_id = sessions.id and form_reps is not null
  ) as has_form_check,
  exists (select from coach_messages where link_id = ? and session_id = sessions.id) as has_feedback`;

/** Selects those custom exercises of `userId` that the sets or program `items` refer to. */
export function selectUsedExercises(database, userId, items) {
  // An exerciseId can be a catalog slug, which is not a UUID.
  return database('customExercises')
    .where({ userId })
    .whereRaw('id::text = any(?)', [items.map(({ exerciseId }) => exerciseId)]);
}

export function listSessions(database, link, cursor) {
  const query = database('sessions')
    .where({ userId: link.clientId })
    .select('id', 'date', 'title', 'status', 'isReducedLoad', 'setCount', 'volumeKg')
    .select(database.raw(SESSION_FLAGS_SQL, [link.id]))
    .orderByRaw('date desc, started_at desc, id');
  return readPage(query, { cursor, pageSize: SESSION_PAGE_SIZE });
}

export async function getSession(database, userId, sessionId) {
  const session = await findRecord(database, sessions, userId, sessionId);
  if (!session) throw createNotFoundError('sessionId', sessionId);
  const sets = await database('setEntries')
    .where({ userId, sessionId })
    .orderBy(['exerciseIndex', 'index']);
  const exercises = await selectUsedExercises(database, userId, sets);
  return { session, sets: sets.map(toRecord), customExercises: exercises.map(toRecord) };
}

export function listReadiness(database, userId) {
  return database('checkIns')
    .where({ userId })
    .select('date', 'readiness', 'sleepQuality', 'energy', 'soreness', 'stress', 'mood')
    .orderBy('date', 'desc')
    .limit(READINESS_COUNT);
}

/** Returns the sessions that completed a day of `program`. */
export async function listProgramSessions(database, userId, program) {
  const rows = await database('sessions')
    .where({ userId, status: 'completed' })
    .whereRaw('program_day_id = any(?)', [program.days.map(({ id }) => id)]);
  return rows.map(toRecord);
}

export async function getActiveProgram(database, userId) {
  const program = await database('programs').where({ userId, status: 'active' }).first();
  if (!program) return { sessions: [], customExercises: [] };
  const items = program.days.flatMap((day) => day.items);
  return {
    program: toRecord(program),
    sessions: await listProgramSessions(database, userId, program),
    customExercises: (await selectUsedExercises(database, userId, items)).map(toRecord),
  };
}
