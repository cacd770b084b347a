import { createNotFoundError } from '../../http/HttpError.js';
import { deleteRecords, findOwnerId, findRecord, saveRecord } from './repository.js';

async function assertWritable(transaction, collection, userId, id) {
  if (collection.hasNaturalKey) return;
  const ownerId = await findOwnerId(transaction, collection, id);
  if (ownerId && ownerId !== userId) throw createNotFoundError('id', id);
}

/** Applies a client's upsert. Returns the stored record, or null when a later deletion stands. */
export function saveClientRecord(database, collection, userId, clientRecord) {
  const { prepareRecord, hasReadOnlyPreparation, updateRelatedRecords } = collection;

  async function applyUpsert(connection) {
    const record = (await prepareRecord?.(connection, userId, clientRecord)) ?? clientRecord;
    const savedRecord = await saveRecord(connection, collection, userId, record);
    if (!savedRecord) {
      await assertWritable(connection, collection, userId, record.id);
      return findRecord(connection, collection, userId, record.id);
    }

    await updateRelatedRecords?.(connection, userId, savedRecord);
    return savedRecord;
  }

  // The save is one atomic statement, and a transaction would add two round trips to it.
  const isTransactional = updateRelatedRecords || (prepareRecord && !hasReadOnlyPreparation);
  return isTransactional ? database.transaction(applyUpsert) : applyUpsert(database);
}

/** Applies a client's deletion. Returns null, or the stored record when a later write stands. */
export function deleteClientRecord(database, collection, userId, version) {
  return database.transaction(async (transaction) => {
    await assertWritable(transaction, collection, userId, version.id);
    await deleteRecords(transaction, collection, userId, [version]);
    return findRecord(transaction, collection, userId, version.id);
  });
}
