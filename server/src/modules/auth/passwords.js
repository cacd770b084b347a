import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { once } from 'lodash-es';
import { HttpError } from '../../http/HttpError.js';
import { consumeRateLimit, resetRateLimit } from '../../http/rateLimit.js';

const PASSWORD_ATTEMPT_LIMIT = { name: 'passwordAttempt', maxCount: 10, windowSec: 15 * 60 };

/** Returns an Argon2id hash. Keyboards compose accents differently, so the text is normalized. */
export function hashPassword(password) {
  return hash(password.normalize('NFKC'));
}

const getPlaceholderHash = once(() => hashPassword(randomUUID()));

/** Throws a 401 unless `password` matches. A missing `passwordHash` takes the same time. */
export async function verifyPassword(database, { email, passwordHash }, password) {
  await consumeRateLimit(database, PASSWORD_ATTEMPT_LIMIT, email);
  const isMatch = await verify(
    passwordHash ?? (await getPlaceholderHash()),
    password.normalize('NFKC'),
  );
  if (!isMatch) throw new HttpError(401, 'invalid_credentials', 'email or password is incorrect');
  await resetRateLimit(database, PASSWORD_ATTEMPT_LIMIT, email);
}
