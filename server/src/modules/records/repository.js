import { toSnakeCaseKeys } from '../../database/identifierCase.js';

// Updating `users` locks the owner's row until commit, so revisions become visible in order.
const UPSERT_VERSIONS_SQL = `
  with owner as (
    update users set revision = revision + :count where id = :userId
    returning id, revision - :count as previous_revision
  )
  insert into record_versions as stored (user_id, collection, id, revision, updated_at)
  select owner.id, :collection, incoming.id, previous_revision + position, incoming.updated_at
  from owner, unnest(:ids ::text[], :timestamps ::timestamptz[])
    with ordinality as incoming (id, updated_at, position)
  on conflict (id, collection, user_id) do update
    set revision = excluded.revision, updated_at = excluded.updated_at, is_edit = true
    where stored.updated_at < excluded.updated_at
  returning id, is_edit`;

const INSERT_ROWS_SQL =
  'insert into :table: select * from jsonb_populate_recordset(null:: :table:, :rows)';

export function toRecord({ userId: _userId, ...record }) {
  return record;
}

/**
 * Gives a new revision to each of `versions` that is later than the stored one, and removes the
 * rows they supersede. Returns the set of accepted ids. A version without a row is a tombstone.
 */
async function replaceVersions(transaction, collection, userId, versions) {
  const { rows } = await transaction.raw(UPSERT_VERSIONS_SQL, {
    userId,
    collection: collection.name,
    count: versions.length,
    ids: versions.map(({ id }) => id),
    timestamps: versions.map(({ updatedAt }) => updatedAt),
  });
  const supersededIds = rows.filter(({ isEdit }) => isEdit).map(({ id }) => id);
  if (supersededIds.length > 0) {
    await transaction(collection.name)
      .where({ userId })
      .whereRaw('id = any(?)', [supersededIds])
      .delete();
  }
  return new Set(rows.map(({ id }) => id));
}

async function insertLaterRecords(transaction, collection, userId, records, insertSql) {
  const acceptedIds = await replaceVersions(transaction, collection, userId, records);
  const acceptedRows = records
    .filter(({ id }) => acceptedIds.has(id))
    .map((record) => toSnakeCaseKeys({ ...record, userId }));
  const { rows } = await transaction.raw(insertSql, {
    table: collection.name,
    rows: JSON.stringify(acceptedRows),
  });
  return rows;
}

/**
 * Stores each of `records` whose `updatedAt` is later than the stored version's. An absent field
 * is stored as null. This module is the only writer of a collection's table.
 */
export async function saveRecords(transaction, collection, userId, records) {
  await insertLaterRecords(transaction, collection, userId, records, INSERT_ROWS_SQL);
}

/** Like `saveRecords`. Returns the stored record, or undefined when a later version stands. */
export async function saveRecord(transaction, collection, userId, record) {
  const insertSql = `${INSERT_ROWS_SQL} returning *`;
  const [row] = await insertLaterRecords(transaction, collection, userId, [record], insertSql);
  return row && toRecord(row);
}

/** Leaves a tombstone for each `{ id, updatedAt }` that is later than the stored version. */
export async function deleteRecords(transaction, collection, userId, versions) {
  await replaceVersions(transaction, collection, userId, versions);
}

export async function findRecords(database, collection, userId, ids) {
  const rows = await database(collection.name).where({ userId }).whereRaw('id = any(?)', [ids]);
  return rows.map(toRecord);
}

export async function findRecord(database, collection, userId, id) {
  const [record = null] = await findRecords(database, collection, userId, [id]);
  return record;
}

/** Returns the id of the user who owns the record or its tombstone, or undefined. */
export async function findOwnerId(database, collection, id) {
  const version = await database('recordVersions')
    .where({ id, collection: collection.name })
    .first('userId');
  return version?.userId;
}
