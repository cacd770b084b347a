import { without } from 'lodash-es';
import { toSnakeCase } from '../../database/identifierCase.js';

// Only a collection's definition and its column names are interpolated. Values are bound.

/**
 * Gives a new revision to each incoming row that meets `conditionSql`, is later than its stored
 * version, and whose id is not another user's. Updating `users` locks the owner until commit, so
 * revisions appear in order.
 */
function buildAcceptVersionsSql({ name, hasNaturalKey }, conditionSql = 'true') {
  const isOwnIdSql = `owner.id = all (
    select user_id from record_versions where id = incoming.id::text and collection = '${name}'
  )`;
  return `
    with owner as (
      update users set revision = revision + :count where id = :userId
      returning id, revision - :count as previous_revision
    ), incoming as (
      select * from jsonb_populate_recordset(null::${toSnakeCase(name)}, :rows)
    ), accepted as (
      insert into record_versions as stored (user_id, collection, id, revision, updated_at)
      select owner.id, '${name}', incoming.id::text, previous_revision + row_number() over (),
        incoming.updated_at
      from owner, incoming
      where ${hasNaturalKey ? 'true' : isOwnIdSql} and (${conditionSql})
      on conflict (id, collection, user_id) do update
        set revision = excluded.revision, updated_at = excluded.updated_at, is_edit = true
        where stored.updated_at < excluded.updated_at
      returning id
    )`;
}

function buildUpsertSql({ name }, columns) {
  const assignments = columns.map((column) => `${column} = excluded.${column}`);
  return `
    insert into ${toSnakeCase(name)} (user_id, ${columns.join(', ')})
    select :userId, ${columns.join(', ')} from incoming where id::text in (select id from accepted)
    on conflict (user_id, id) do update set ${assignments.join(', ')}`;
}

function buildInsertSql({ name }, columns) {
  return `
    with inserted as (
      insert into ${toSnakeCase(name)} (user_id, ${columns.join(', ')})
      select :userId, ${columns.join(', ')}
      from jsonb_populate_recordset(null::${toSnakeCase(name)}, :rows)
      returning user_id, id, updated_at
    )
    insert into record_versions (user_id, collection, id, revision, updated_at)
    select user_id, '${name}', id::text, :previousRevision + row_number() over (), updated_at
    from inserted`;
}

async function buildStatements(database, collection) {
  const fields = without(Object.keys(await database(collection.name).columnInfo()), 'userId');
  const columns = fields.map((field) => `"${toSnakeCase(field)}"`).sort();
  const acceptSql = buildAcceptVersionsSql(collection);
  const acceptPreparedSql = buildAcceptVersionsSql(collection, collection.isPreparedSql);
  const upsertSql = buildUpsertSql(collection, columns);
  // A named statement with `returning *` would fail once a migration adds a column.
  const returningSql = `returning ${columns.join(', ')}`;
  return {
    insertRecords: buildInsertSql(collection, columns),
    saveRecords: `${acceptSql} ${upsertSql}`,
    saveRecord: `${acceptSql} ${upsertSql} ${returningSql}`,
    savePreparedRecord: `${acceptPreparedSql} ${upsertSql} ${returningSql}`,
    // A version without a row in its collection's table is a tombstone.
    saveTombstones: `${acceptSql} select id from accepted`,
  };
}

const statementsByCollection = new Map();

export async function getStatements(database, collection) {
  if (!statementsByCollection.has(collection.name)) {
    statementsByCollection.set(collection.name, await buildStatements(database, collection));
  }
  return statementsByCollection.get(collection.name);
}
