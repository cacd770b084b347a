import { enforceLimitOnRestore } from '../program-design/aiProgramLimit.js';
import { getNextTimestamp } from '../records/getNextTimestamp.js';
import { findRecord, saveRecords } from '../records/repository.js';
import { lockUser } from '../users/repository.js';
import { fillDayDefaults } from './fillDayDefaults.js';
import { createProgramTimestamps, mergeProgram } from './mergeProgram.js';

const MANUAL_ORIGIN = { source: 'manual', assignedById: null, assignedByName: null };

/** The fields in `programOrigins` belong to the server, and outlive a deletion and its Undo. */
async function getOrigin(transaction, userId, programId) {
  const origin = await transaction('programOrigins')
    .where({ userId, programId })
    .first('source', 'assignedById', 'assignedByName');
  return origin ?? MANUAL_ORIGIN;
}

export const programs = {
  name: 'programs',
  path: '/programs',

  async prepareRecord(transaction, userId, program) {
    await lockUser(transaction, userId);
    const storedProgram = await findRecord(transaction, programs, userId, program.id);
    const incomingProgram = {
      createdAt: storedProgram?.createdAt ?? program.updatedAt,
      ...createProgramTimestamps(program.updatedAt),
      ...program,
      ...(await getOrigin(transaction, userId, program.id)),
      days: fillDayDefaults(program.days, storedProgram?.days),
    };
    return storedProgram ? mergeProgram(storedProgram, incomingProgram) : incomingProgram;
  },

  /** Activating a program archives the owner's others. */
  async updateRelatedRecords(transaction, userId, program) {
    await enforceLimitOnRestore(transaction, userId, program.id);
    if (program.status !== 'active') return;
    const otherPrograms = await transaction('programs')
      .where({ userId, status: 'active' })
      .whereNot({ id: program.id });
    const archivedPrograms = otherPrograms.map((other) => ({
      ...other,
      status: 'archived',
      statusUpdatedAt: getNextTimestamp(other.statusUpdatedAt),
      updatedAt: getNextTimestamp(other.updatedAt),
    }));
    await saveRecords(transaction, programs, userId, archivedPrograms);
  },
};
