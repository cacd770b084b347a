import { toSnakeCase } from '../../database/identifierCase.js';

// Gives a new revision to each incoming row that is later than its stored version and whose id is
// not another user's. Updating `users` locks the owner until commit, so revisions appear in order.
const ACCEPT_VERSIONS_SQL = `
  with owner as (
    update users set revision = revision + :count where id = :userId
    returning id, revision - :count as previous_revision
  ), incoming as (
    select * from jsonb_populate_recordset(null:: :collection:, :rows)
  ), accepted as (
    insert into record_versions as stored (user_id, collection, id, revision, updated_at)
    select owner.id, :collection, incoming.id::text, previous_revision + row_number() over (),
      incoming.updated_at
    from owner, incoming
    where :hasNaturalKey or owner.id = all (
      select user_id from record_versions where id = incoming.id::text and collection = :collection
    )
    on conflict (id, collection, user_id) do update
      set revision = excluded.revision, updated_at = excluded.updated_at, is_edit = true
      where stored.updated_at < excluded.updated_at
    returning id
  )`;

/** A version without a row in its collection's table is a tombstone. */
export const SAVE_TOMBSTONES_SQL = `${ACCEPT_VERSIONS_SQL} select id from accepted`;

const statementsByCollection = new Map();

async function buildSaveStatements(database, collection) {
  const fields = Object.keys(await database(collection.name).columnInfo());
  const columns = fields.map((field) => `"${toSnakeCase(field)}"`).sort();
  const assignments = columns.map((column) => `${column} = excluded.${column}`);
  const saveSql = `${ACCEPT_VERSIONS_SQL}
    insert into :collection: select * from incoming where id::text in (select id from accepted)
    on conflict (user_id, id) do update set ${assignments.join(', ')}`;
  // A prepared statement with `returning *` would fail once a migration adds a column.
  return { saveSql, saveAndReturnSql: `${saveSql} returning ${columns.join(', ')}` };
}

export async function getSaveStatements(database, collection) {
  if (!statementsByCollection.has(collection.name)) {
    statementsByCollection.set(collection.name, await buildSaveStatements(database, collection));
  }
  return statementsByCollection.get(collection.name);
}
