import { randomUUID } from 'node:crypto';
import { createNotFoundError } from '../../http/HttpError.js';
import { programs } from '../programs/collections.js';
import { fillDayDefaults } from '../programs/fillDayDefaults.js';
import { findOwnerId, findRecord, saveRecord } from '../records/repository.js';
import { lockUser } from '../users/repository.js';
import { enforceAiProgramLimit } from './aiProgramLimit.js';

/** Stores a DesignedProgram and resolves to its record. A repeated `id` stores nothing more. */
export function saveDesignedProgram(database, userId, { id = randomUUID(), days, ...fields }) {
  return database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const storedProgram = await findRecord(transaction, programs, userId, id);
    if (storedProgram) return storedProgram;
    if (await findOwnerId(transaction, programs, id)) throw createNotFoundError('id', id);

    await enforceAiProgramLimit(transaction, userId, id);
    await transaction('programOrigins').insert({ userId, programId: id, source: 'ai' });
    const createdAt = new Date().toISOString();
    const record = {
      ...fields,
      id,
      source: 'ai',
      days: fillDayDefaults(days),
      skippedDayIds: [],
      createdAt,
      updatedAt: createdAt,
    };
    const program = await saveRecord(transaction, programs, userId, record);
    await programs.updateRelatedRecords(transaction, userId, program);
    return program;
  });
}
