import { deburr } from 'lodash-es';

/** Returns the lower-case words of `text`, without accents or apostrophes. */
export function splitWords(text) {
  const plainText = deburr(text.normalize('NFKC')).toLowerCase().replace(/['’]/g, '');
  return plainText.match(/[\p{L}\p{M}]+|\p{N}+/gu) ?? [];
}
