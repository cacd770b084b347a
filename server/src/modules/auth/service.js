import { HttpError } from '../../http/HttpError.js';
import { endAllCoachLinks } from '../coaching/endAllCoachLinks.js';
import { findUserByEmail, insertUser, updateUser } from '../users/repository.js';
import { hashPassword, verifyPassword } from './passwords.js';
import { consumeSignInCode } from './signInCodes.js';
import { issueTokenPair, revokeAllTokens } from './tokenPairs.js';

export async function signUpWithPassword(dependencies, email, password) {
  const passwordHash = await hashPassword(password);
  const user = await insertUser(dependencies.database, { email, passwordHash });
  if (!user) throw new HttpError(409, 'email_taken', 'email already belongs to an account');
  return issueTokenPair(dependencies, user);
}

export async function signInWithPassword(dependencies, email, password) {
  const user = await findUserByEmail(dependencies.database, email);
  await verifyPassword(dependencies.database, user ?? { email }, password);
  return issueTokenPair(dependencies, user);
}

/** Whoever registered an unverified address may not own it, so all access they set up ends. */
async function reclaimAccount(transaction, userId) {
  await updateUser(transaction, userId, { isEmailVerified: true, passwordHash: null });
  await endAllCoachLinks(transaction, userId);
  return revokeAllTokens(transaction, userId);
}

/** Signs in the owner of `email`, creating the account if there is none. */
export async function signInWithCode(dependencies, email, code) {
  const { database } = dependencies;
  await consumeSignInCode(dependencies, email, code);
  await insertUser(database, { email, isEmailVerified: true });

  const storedUser = await findUserByEmail(database, email);
  const isPasswordRevoked = !storedUser.isEmailVerified;
  const user = isPasswordRevoked
    ? await database.transaction((transaction) => reclaimAccount(transaction, storedUser.id))
    : storedUser;
  const tokenPair = await issueTokenPair(dependencies, user, { isCodeVerified: true });
  return { ...tokenPair, isPasswordRevoked };
}
