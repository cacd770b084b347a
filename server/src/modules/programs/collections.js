import { enforceLimitOnRestore } from '../program-design/aiProgramLimit.js';
import { getNextTimestamp } from '../records/getNextTimestamp.js';
import { findRecord, saveRecords } from '../records/repository.js';
import { fillDayDefaults } from './fillDayDefaults.js';

export const programs = {
  name: 'programs',
  path: '/programs',

  /** The fields in `programOrigins` belong to the server, and outlive a deletion and its Undo. */
  async prepareRecord(transaction, userId, program) {
    const origin = await transaction('programOrigins')
      .where({ userId, programId: program.id })
      .first('source', 'assignedById', 'assignedByName');
    const storedProgram = await findRecord(transaction, programs, userId, program.id);
    return {
      createdAt: program.updatedAt,
      ...program,
      days: fillDayDefaults(program.days, storedProgram?.days),
      source: 'manual',
      assignedById: null,
      assignedByName: null,
      ...origin,
    };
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
      updatedAt: getNextTimestamp(other.updatedAt),
    }));
    await saveRecords(transaction, programs, userId, archivedPrograms);
  },
};
