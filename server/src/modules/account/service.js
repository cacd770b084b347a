import { HttpError } from '../../http/HttpError.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { hashPassword, verifyPassword } from '../auth/passwords.js';
import { consumeSignInCode } from '../auth/signInCodes.js';
import { issueTokenPair, revokeAllTokens } from '../auth/tokenPairs.js';
import { endAllCoachLinks } from '../coaching/endAllCoachLinks.js';
import { updateUser } from '../users/repository.js';

export function toAccount({ id, email, isEmailVerified, passwordHash, role, tier, createdAt }) {
  return {
    userId: id,
    email,
    isEmailVerified,
    hasPassword: passwordHash !== null,
    role,
    tier,
    createdAt,
  };
}

export async function verifyEmail(dependencies, user, code) {
  await consumeSignInCode(dependencies, user.email, code);
  return updateUser(dependencies.database, user.id, { isEmailVerified: true });
}

async function verifyIdentity(dependencies, user, { currentPassword, code }) {
  if (currentPassword) {
    await verifyPassword(dependencies.database, user, currentPassword);
  } else if (code) {
    await consumeSignInCode(dependencies, user.email, code);
  } else if (!user.isCodeVerified) {
    throw new HttpError(403, 'verification_required', 'currentPassword or code is required');
  }
}

/** Sets the password, signs out every device, and returns new tokens for the caller. */
export async function changePassword(dependencies, user, { newPassword, ...credentials }) {
  await verifyIdentity(dependencies, user, credentials);
  const passwordHash = await hashPassword(newPassword);
  const updatedUser = await dependencies.database.transaction(async (transaction) => {
    await updateUser(transaction, user.id, { passwordHash });
    return revokeAllTokens(transaction, user.id);
  });
  return issueTokenPair(dependencies, updatedUser);
}

/** Ends all access and releases the address at once. A queued job removes the data. */
export function deleteAccount({ database }, userId) {
  return database.transaction(async (transaction) => {
    await updateUser(transaction, userId, {
      email: null,
      passwordHash: null,
      deletedAt: new Date(),
    });
    await revokeAllTokens(transaction, userId);
    await endAllCoachLinks(transaction, userId);
    await enqueueJob(transaction, 'purgeAccount', { userId });
  });
}
