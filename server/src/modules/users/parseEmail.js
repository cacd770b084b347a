import { z } from 'zod';
import { HttpError } from '../../http/HttpError.js';

const emailSchema = z.string().trim().toLowerCase().pipe(z.email());

/** Returns the trimmed, lower-case address, or throws a 400. */
export function parseEmail(text) {
  const result = emailSchema.safeParse(text);
  if (!result.success) throw new HttpError(400, 'invalid_email', 'email must be an e-mail address');
  return result.data;
}
