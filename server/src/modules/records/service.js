import { createNotFoundError } from '../../http/HttpError.js';
import { deleteRecords, findOwnerId, findRecord, saveRecord } from './repository.js';

async function assertWritable(transaction, collection, userId, id) {
  if (collection.hasNaturalKey) return;
  const ownerId = await findOwnerId(transaction, collection, id);
  if (ownerId && ownerId !== userId) throw createNotFoundError('id', id);
}

/** Applies a client's upsert. Returns the stored record, or null when a later deletion stands. */
export function saveClientRecord(database, collection, userId, clientRecord) {
  return database.transaction(async (transaction) => {
    await assertWritable(transaction, collection, userId, clientRecord.id);
    const record =
      (await collection.prepareRecord?.(transaction, userId, clientRecord)) ?? clientRecord;

    const savedRecord = await saveRecord(transaction, collection, userId, record);
    if (!savedRecord) return findRecord(transaction, collection, userId, record.id);

    await collection.updateRelatedRecords?.(transaction, userId, savedRecord);
    return savedRecord;
  });
}

/** Applies a client's deletion. Returns null, or the stored record when a later write stands. */
export function deleteClientRecord(database, collection, userId, version) {
  return database.transaction(async (transaction) => {
    await assertWritable(transaction, collection, userId, version.id);
    await deleteRecords(transaction, collection, userId, [version]);
    return findRecord(transaction, collection, userId, version.id);
  });
}
