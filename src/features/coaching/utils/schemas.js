import { z } from 'zod';
import {
  createNumberSchema,
  createTextSchema,
  emailSchema,
} from '../../../shared/utils/fieldSchemas';
import { LIMITS } from '../../../shared/utils/limits';

const INVITE_CODE_LENGTH = 10;

/** Accepts a code with spaces or punctuation, and the whole link of the invite mail. */
function extractInviteCode(text) {
  return text
    .normalize('NFKC')
    .replace(/^.*\/invites?\//is, '')
    .replace(/[^0-9a-z]/gi, '')
    .toUpperCase();
}

export const inviteSchema = z.object({ email: emailSchema });

export const inviteCodeSchema = z.object({
  inviteCode: z
    .string()
    .overwrite(extractInviteCode)
    .length(
      INVITE_CODE_LENGTH,
      `Enter the ${INVITE_CODE_LENGTH} letters and digits from the e-mail`,
    ),
});

export const feedbackSchema = z.object({
  body: createTextSchema(LIMITS.notes, { requiredMessage: 'Write your feedback first' }),
});

export function createCheckInSchema(weightUnit) {
  return z.object({
    weightKg: createNumberSchema(LIMITS.bodyWeightKg, { unit: weightUnit }),
    adherence: z.number('Choose from 1 to 5'),
    notes: createTextSchema(LIMITS.notes),
    photoUri: z.string().nullable(),
  });
}
