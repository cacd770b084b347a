import { toSnakeCaseKeys } from '../../database/identifierCase.js';
import { getSaveStatements, SAVE_TOMBSTONES_SQL } from './statements.js';

export function toRecord({ userId: _userId, ...record }) {
  return record;
}

function createBindings(collection, userId, records) {
  return {
    userId,
    collection: collection.name,
    hasNaturalKey: collection.hasNaturalKey ?? false,
    count: records.length,
    rows: JSON.stringify(records.map((record) => toSnakeCaseKeys({ ...record, userId }))),
  };
}

/**
 * Stores each of `records` whose `updatedAt` is later than the stored version's, in one statement.
 * An absent field is stored as null. This module is the only writer of a collection's table.
 */
export async function saveRecords(database, collection, userId, records) {
  const { saveSql } = await getSaveStatements(database, collection);
  await database.raw(saveSql, createBindings(collection, userId, records));
}

/** Like `saveRecords`. Returns the stored record, or undefined when it was not accepted. */
export async function saveRecord(database, collection, userId, record) {
  const { saveAndReturnSql } = await getSaveStatements(database, collection);
  // The name makes it a prepared statement. Planning it costs more than running it.
  const { rows } = await database
    .raw(saveAndReturnSql, createBindings(collection, userId, [record]))
    .options({ name: `save_${collection.name}` });
  return rows.map(toRecord)[0];
}

/** Leaves a tombstone for each `{ id, updatedAt }` that is later than the stored version. */
export async function deleteRecords(transaction, collection, userId, versions) {
  const { rows } = await transaction.raw(
    SAVE_TOMBSTONES_SQL,
    createBindings(collection, userId, versions),
  );
  // A second statement also sees a row that was committed while the first waited for its lock.
  await transaction(collection.name)
    .where({ userId })
    .whereRaw('id = any(?)', [rows.map(({ id }) => id)])
    .delete();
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
