import deburr from 'lodash/deburr';

/** Returns `text` in lower case, without accents or apostrophes. Phone keyboards type curly ones. */
export function normalizeSearchText(text) {
  return deburr(text).toLowerCase().replace(/['’]/g, '');
}
