import { createHmac, randomInt } from 'node:crypto';
import { HttpError } from '../../http/HttpError.js';
import { consumeRateLimit } from '../../http/rateLimit.js';

const CODE_LENGTH = 6;
const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;
const CODE_REQUEST_LIMITS = [
  { name: 'codeRequest', maxCount: 5, windowSec: 15 * 60 },
  { name: 'dailyCodeRequest', maxCount: 20, windowSec: 24 * 60 * 60 },
];

// Keyed, because an unkeyed hash of six digits is reversed by enumeration.
function hashCode({ jwtSecret }, email, code) {
  return createHmac('sha256', jwtSecret).update(`${email}:${code}`).digest('hex');
}

/** Mails a new code to `email`. The mail bypasses the job queue, so the code is never stored. */
export async function sendSignInCode({ config, database, mailer }, email) {
  for (const limit of CODE_REQUEST_LIMITS) await consumeRateLimit(database, limit, email);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const expiresAt = new Date(Date.now() + CODE_LIFETIME_MINUTES * 60_000);
  await database('signInCodes')
    .insert({ email, codeHash: hashCode(config, email, code), attemptCount: 0, expiresAt })
    .onConflict('email')
    .merge();

  try {
    await mailer.sendMail({
      to: email,
      subject: 'Your Tercet code',
      text: `Your Tercet code is ${code}.\n\nIt works once and expires in ${CODE_LIFETIME_MINUTES} minutes. If you didn't ask for it, you can ignore this message.`,
    });
  } catch (error) {
    throw new HttpError(503, 'mail_unavailable', `SMTP delivery failed with code ${error.code}`);
  }
}

/** Accepts `code` once, or throws a 401. Each call uses one of the code's attempts. */
export async function consumeSignInCode({ config, database }, email, code) {
  const codeHash = hashCode(config, email, code);
  const [attempt] = await database('signInCodes')
    .where({ email })
    .where('attemptCount', '<', MAX_ATTEMPT_COUNT)
    .where('expiresAt', '>', new Date())
    .increment('attemptCount')
    .returning('codeHash');

  const isConsumed =
    attempt && (await database('signInCodes').where({ email, codeHash }).delete()) === 1;
  if (!isConsumed) throw new HttpError(401, 'invalid_code', 'code is incorrect, used or expired');
}
