import { randomUUID } from 'node:crypto';
import { createNotFoundError } from '../../http/HttpError.js';
import { programs } from '../programs/collections.js';
import { insertProgram } from '../programs/insertProgram.js';
import { findOwnerId, findRecord } from '../records/repository.js';
import { lockUser } from '../users/repository.js';
import { enforceAiProgramLimit } from './aiProgramLimit.js';

/** Stores a DesignedProgram and resolves to its record. A repeated `id` stores nothing more. */
export function saveDesignedProgram(database, userId, { id = randomUUID(), ...fields }) {
  return database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const storedProgram = await findRecord(transaction, programs, userId, id);
    if (storedProgram) return storedProgram;
    if (await findOwnerId(transaction, programs, id)) throw createNotFoundError('id', id);

    await enforceAiProgramLimit(transaction, userId, id);
    return insertProgram(transaction, userId, { ...fields, id }, { source: 'ai' });
  });
}
