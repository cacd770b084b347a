import { randomInt } from 'node:crypto';
import { times } from 'lodash-es';

// Crockford's Base32, which omits the letters that look like digits. Ten characters are 50 bits.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 10;

export function createInviteCode() {
  return times(CODE_LENGTH, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}

/** Returns the stored form of a typed or pasted code. It has only digits and capital letters. */
export function normalizeInviteCode(text) {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}
