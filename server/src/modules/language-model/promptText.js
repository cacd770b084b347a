import { escapeRegExp } from 'lodash-es';
import { z } from 'zod';

const EMAIL_PATTERN = /[\p{L}\d._%+-]+@[\p{L}\d-]+(?:\.[\p{L}\d-]+)*\.\p{L}{2,}/gu;
const NAME_WORD_PATTERN = /\p{L}{2,}/gu;

/** PostgreSQL cannot store some of these characters, and JSON takes six bytes for each. */
function replaceControlCharacters(text) {
  return text.replace(/(?!\n)[\p{Cc}\p{Cs}]/gu, ' ').trim();
}

/** Prepares a user's `text` for a prompt: removes e-mail addresses and the words of `userName`. */
export function sanitizeUserText(text, userName = '') {
  const cleanText = replaceControlCharacters(text).replace(EMAIL_PATTERN, '[email]');
  const nameWords = userName.match(NAME_WORD_PATTERN);
  if (!nameWords) return cleanText;
  // Letter case counts, so that an athlete called Max can still ask about a one-rep max.
  const namePattern = `(?<!\\p{L})(?:${nameWords.map(escapeRegExp).join('|')})(?!\\p{L})`;
  return cleanText.replace(new RegExp(namePattern, 'gu'), '[name]');
}

/** Returns the schema of a text that the model writes for the user. */
export function createReplyTextSchema(maxLength) {
  return z.string().overwrite(replaceControlCharacters).min(1).max(maxLength);
}
