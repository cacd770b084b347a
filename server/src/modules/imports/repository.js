const IMPORTED_SESSIONS_SQL = `
  select imported.session_id as id, sets.count as stored_set_count, sessions.id is null as is_deleted,
    sessions.id is not null and greatest(sessions.updated_at, sets.updated_at) > :createdAt as is_edited
  from imported_sessions imported
  left join sessions on (sessions.user_id, sessions.id) = (imported.user_id, imported.session_id)
  cross join lateral (
    select count(*), max(updated_at) as updated_at from set_entries
    where (user_id, session_id) = (imported.user_id, imported.session_id)
  ) sets
  where imported.import_id = :id
  order by imported.source_key`;

const HAS_SETS_SQL = `exists (
  select from set_entries
  where (user_id, exercise_id) = (custom_exercises.user_id, custom_exercises.id::text)
)`;

const UNUSED_EXERCISES_SQL = `
  select * from custom_exercises
  where user_id = :userId and updated_at = :createdAt and not ${HAS_SETS_SQL}
    and not exists (
      select from programs
      where user_id = :userId and strpos(days::text, custom_exercises.id::text) > 0
    )`;

export function listImports(database, userId) {
  return database('workoutImports')
    .where({ userId })
    .select('id', 'source', 'sessionCount', 'setCount', 'firstDate', 'lastDate', 'createdAt')
    .orderBy('createdAt', 'desc');
}

export function findImport(database, userId, id) {
  return database('workoutImports').where({ userId, id }).first('id', 'userId', 'createdAt');
}

export async function insertImport(transaction, fields) {
  const row = { ...fields, exerciseMappings: JSON.stringify(fields.exerciseMappings) };
  const [{ id }] = await transaction('workoutImports').insert(row, ['id']);
  return id;
}

/** Deletes an import. The sessions `keptSessionIds` still count as imported. */
export async function deleteImport(transaction, importId, keptSessionIds) {
  await transaction('importedSessions')
    .where({ importId })
    .whereRaw('session_id <> all(?)', [keptSessionIds])
    .delete();
  await transaction('workoutImports').where({ id: importId }).delete();
}

/** Returns the exercise mappings of the user's imports, oldest first. */
export async function listPastMappings(database, userId) {
  const rows = await database('workoutImports')
    .where({ userId })
    .select('exerciseMappings')
    .orderBy('createdAt');
  return rows.flatMap(({ exerciseMappings }) => exerciseMappings);
}

export async function listSourceKeys(database, userId) {
  const rows = await database('importedSessions').where({ userId }).select('sourceKey');
  return rows.map(({ sourceKey }) => sourceKey);
}

export async function insertImportedSessions(transaction, rows) {
  await transaction('importedSessions').insert(rows);
}

/** Returns `{ id, storedSetCount, isDeleted, isEdited }` for each session of `workoutImport`. */
export async function listImportedSessions(database, workoutImport) {
  return (await database.raw(IMPORTED_SESSIONS_SQL, workoutImport)).rows;
}

export function listSetIds(database, userId, sessionIds) {
  return database('setEntries')
    .where({ userId })
    .whereRaw('session_id = any(?)', [sessionIds])
    .pluck('id');
}

/** Returns the user's own exercises, except archived ones that have no history to continue. */
export function listCustomExercises(database, userId) {
  return database('customExercises')
    .where({ userId })
    .whereRaw(`(not is_archived or ${HAS_SETS_SQL})`)
    .select('id', 'name', 'loadType');
}

/** Returns the unedited exercises of `workoutImport` that no set or program refers to. */
export async function listUnusedExercises(database, workoutImport) {
  return (await database.raw(UNUSED_EXERCISES_SQL, workoutImport)).rows;
}
