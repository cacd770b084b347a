import { z } from 'zod';
import { emailSchema } from '../../../shared/utils/fieldSchemas';
import { LIMITS } from '../../../shared/utils/limits';

const { minLength, maxLength } = LIMITS.password;
const boundedPasswordSchema = z.string().max(maxLength, `Use at most ${maxLength} characters`);

export const currentPasswordSchema = boundedPasswordSchema.min(1, 'Enter your password');

export const newPasswordSchema = boundedPasswordSchema.min(
  minLength,
  `Use at least ${minLength} characters`,
);

/** Accepts a code pasted with spaces or punctuation. */
export const codeSchema = z
  .string()
  .overwrite((text) => text.replace(/\D/g, ''))
  .length(6, 'Enter the six digits from the e-mail');

export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export const codeFormSchema = z.object({ code: codeSchema });
