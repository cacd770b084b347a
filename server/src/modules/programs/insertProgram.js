import { saveRecord } from '../records/repository.js';
import { programs } from './collections.js';
import { fillDayDefaults } from './fillDayDefaults.js';
import { createProgramTimestamps } from './mergeProgram.js';

/**
 * Stores a new program without progress for a user who did not write it, and returns its record.
 *
 * @param origin `{ source, assignedById?, assignedByName? }`
 */
export async function insertProgram(transaction, userId, fields, origin) {
  await transaction('programOrigins').insert({ ...origin, userId, programId: fields.id });
  const createdAt = new Date().toISOString();
  const program = await saveRecord(transaction, programs, userId, {
    ...fields,
    ...origin,
    ...createProgramTimestamps(createdAt),
    days: fillDayDefaults(fields.days),
    skippedDayIds: [],
    createdAt,
  });
  await programs.updateRelatedRecords(transaction, userId, program);
  return program;
}
