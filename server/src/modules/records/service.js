import { createNotFoundError } from '../../http/HttpError.js';
import {
  deleteRecords,
  findOwnerId,
  findRecord,
  savePreparedRecord,
  saveRecord,
} from './repository.js';

async function assertWritable(transaction, collection, userId, id) {
  if (collection.hasNaturalKey) return;
  const ownerId = await findOwnerId(transaction, collection, id);
  if (ownerId && ownerId !== userId) throw createNotFoundError('id', id);
}

async function prepareAndSaveRecord(database, collection, userId, clientRecord) {
  const record = (await collection.prepareRecord?.(database, userId, clientRecord)) ?? clientRecord;
  const savedRecord = await saveRecord(database, collection, userId, record);
  if (!savedRecord) {
    await assertWritable(database, collection, userId, record.id);
    return findRecord(database, collection, userId, record.id);
  }

  await collection.updateRelatedRecords?.(database, userId, savedRecord);
  return savedRecord;
}

/** Applies a client's upsert. Returns the stored record, or null when a later deletion stands. */
export async function saveClientRecord(database, collection, userId, record) {
  const { isPreparedSql, prepareRecord, updateRelatedRecords } = collection;
  if (isPreparedSql) {
    const savedRecord = await savePreparedRecord(database, collection, userId, record);
    if (savedRecord) return savedRecord;
  }

  const applyUpsert = (connection) => prepareAndSaveRecord(connection, collection, userId, record);
  const hasHooks = prepareRecord || updateRelatedRecords;
  return hasHooks ? database.transaction(applyUpsert) : applyUpsert(database);
}

/** Applies a client's deletion. Returns null, or the stored record when a later write stands. */
export function deleteClientRecord(database, collection, userId, version) {
  return database.transaction(async (transaction) => {
    await assertWritable(transaction, collection, userId, version.id);
    await deleteRecords(transaction, collection, userId, [version]);
    return findRecord(transaction, collection, userId, version.id);
  });
}
