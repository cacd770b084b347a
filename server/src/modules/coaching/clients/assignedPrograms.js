import { randomUUID } from 'node:crypto';
import { max } from 'lodash-es';
import { createNotFoundError } from '../../../http/HttpError.js';
import { alignDayIds } from '../../programs/alignDayIds.js';
import { programs } from '../../programs/collections.js';
import { fillDayDefaults } from '../../programs/fillDayDefaults.js';
import { insertProgram } from '../../programs/insertProgram.js';
import { getNextTimestamp } from '../../records/getNextTimestamp.js';
import { findRecord, saveRecord } from '../../records/repository.js';
import { lockUser } from '../../users/repository.js';
import { getDisplayName } from '../getDisplayName.js';
import { copyCustomExercises } from './copyCustomExercises.js';
import { listProgramSessions } from './repository.js';
import { restoreCompletedDays } from './restoreCompletedDays.js';

/** Gives the client of `link` an active copy of the coach's program, and returns that copy. */
export function assignProgram(database, link, coach, programId) {
  return database.transaction(async (transaction) => {
    const original = await findRecord(transaction, programs, coach.id, programId);
    if (!original) throw createNotFoundError('programId', programId);
    await lockUser(transaction, link.clientId);

    const days = original.days.map((day) => ({ ...day, id: randomUUID() }));
    const copy = {
      ...original,
      id: randomUUID(),
      status: 'active',
      days: await copyCustomExercises(transaction, link, days),
    };
    return insertProgram(transaction, link.clientId, copy, {
      source: 'coach',
      assignedById: coach.id,
      assignedByName: await getDisplayName(transaction, coach),
    });
  });
}

async function listCompletedDays(transaction, clientId, program) {
  const sessions = await listProgramSessions(transaction, clientId, program);
  return program.days.filter(({ id }) => sessions.some(({ programDayId }) => programDayId === id));
}

/**
 * Replaces the plan of a program that the coach of `link` assigned. Its progress stays.
 *
 * @param edit `{ title, days, createdAt? }`, where `createdAt` is that of the edited version.
 */
export function editAssignedProgram(database, link, programId, edit) {
  return database.transaction(async (transaction) => {
    await lockUser(transaction, link.clientId);
    const program = await findRecord(transaction, programs, link.clientId, programId);
    if (program?.assignedById !== link.coachId) throw createNotFoundError('programId', programId);

    const editedDays = alignDayIds({ createdAt: program.createdAt, ...edit }, program);
    const days = restoreCompletedDays(
      fillDayDefaults(editedDays, program.days),
      await listCompletedDays(transaction, link.clientId, program),
    );
    // The stored version can come from a phone whose clock is ahead.
    const updatedAt = max([new Date().toISOString(), getNextTimestamp(program.updatedAt)]);

    return saveRecord(transaction, programs, link.clientId, {
      ...program,
      title: edit.title,
      weeks: max(days.map(({ week }) => week)),
      daysPerWeek: max(days.map(({ day }) => day)),
      days: await copyCustomExercises(transaction, link, days),
      skippedDayIds: program.skippedDayIds.filter((dayId) => days.some(({ id }) => id === dayId)),
      planUpdatedAt: updatedAt,
      updatedAt,
    });
  });
}
