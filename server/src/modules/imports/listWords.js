import { deburr } from 'lodash-es';

/** Returns the lower-case words and numbers of `text`, without accents or punctuation. */
export function listWords(text) {
  return (
    deburr(text.normalize('NFKC'))
      .toLowerCase()
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? []
  );
}
