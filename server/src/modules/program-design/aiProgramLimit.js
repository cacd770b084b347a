import { HttpError } from '../../http/HttpError.js';
import { lockUser } from '../users/repository.js';

/** Makes `programId` a Starter's one AI program, or throws a 403 when they hold another. */
export async function enforceAiProgramLimit(transaction, userId, programId) {
  const { tier } = await lockUser(transaction, userId);
  if (tier === 'pro') return;

  const otherProgram = await transaction('programs')
    .where({ userId, source: 'ai' })
    .whereNot({ id: programId })
    .first('id');
  if (otherProgram) {
    throw new HttpError(403, 'pro_required', `tier ${tier} allows one program with source ai`);
  }
  await transaction('programOrigins')
    .where({ userId, source: 'ai' })
    .whereNot({ programId })
    .update({ isReplaced: true });
}

/**
 * Applies the limit to a write that restores a deleted AI program which another has replaced. Any
 * other write passes, so a former Pro can edit, delete and restore all of their programs.
 */
export async function enforceLimitOnRestore(transaction, userId, programId) {
  const restoredCount = await transaction('programOrigins')
    .where({ userId, programId, isReplaced: true })
    .update({ isReplaced: false });
  if (restoredCount > 0) await enforceAiProgramLimit(transaction, userId, programId);
}
