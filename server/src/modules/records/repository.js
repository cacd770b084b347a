import { Readable } from 'node:stream';
import { toSnakeCaseKeys } from '../../database/identifierCase.js';
import { lockUser, updateUser } from '../users/repository.js';
import { getStatements } from './statements.js';

export function toRecord({ userId: _userId, ...record }) {
  return record;
}

function createBindings(userId, records) {
  return {
    userId,
    count: records.length,
    rows: JSON.stringify(records.map(toSnakeCaseKeys)),
  };
}

/**
 * Stores each of `records` whose `updatedAt` is later than the stored version's, in one statement.
 * An absent field is stored as null. This module is the only writer of a collection's table.
 */
export async function saveRecords(database, collection, userId, records) {
  const statements = await getStatements(database, collection);
  await database.raw(statements.saveRecords, createBindings(userId, records));
}

/**
 * Stores the async iterable `batches` of records whose ids the server has just generated, which
 * spares the checks of `saveRecords`. The next batch is built while PostgreSQL stores this one.
 */
export async function insertRecordBatches(transaction, collection, userId, batches) {
  const statements = await getStatements(transaction, collection);
  let { revision } = await lockUser(transaction, userId);

  async function* generateBindings() {
    for await (const records of batches) yield createBindings(userId, records);
  }

  for await (const bindings of Readable.from(generateBindings(), { highWaterMark: 1 })) {
    await transaction.raw(statements.insertRecords, { ...bindings, previousRevision: revision });
    revision += bindings.count;
  }
  await updateUser(transaction, userId, { revision });
}

async function runSaveStatement(statementName, database, collection, userId, record) {
  const statements = await getStatements(database, collection);
  // PostgreSQL keeps the plan of a named statement. Planning costs more than running it.
  const { rows } = await database
    .raw(statements[statementName], createBindings(userId, [record]))
    .options({ name: `${statementName}_${collection.name}` });
  return rows[0];
}

/** Like `saveRecords`. Returns the stored record, or undefined when it was not accepted. */
export function saveRecord(database, collection, userId, record) {
  return runSaveStatement('saveRecord', database, collection, userId, record);
}

/** Like `saveRecord`, but accepts `record` only when `collection.isPreparedSql` holds. */
export function savePreparedRecord(database, collection, userId, record) {
  return runSaveStatement('savePreparedRecord', database, collection, userId, record);
}

/** Leaves a tombstone for each `{ id, updatedAt }` that is later than the stored version. */
export async function deleteRecords(transaction, collection, userId, versions) {
  const statements = await getStatements(transaction, collection);
  const { rows } = await transaction.raw(
    statements.saveTombstones,
    createBindings(userId, versions),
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
