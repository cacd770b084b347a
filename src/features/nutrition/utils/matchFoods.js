import Fuse from 'fuse.js';
import sortBy from 'lodash/sortBy';
import { normalizeSearchText } from '../../../shared/utils/normalizeSearchText';

const FUZZY_OPTIONS = { keys: ['name', 'aliases'], threshold: 0.3, ignoreLocation: true };
const MIN_FUZZY_QUERY_LENGTH = 4;
const WORD_SEPARATOR_PATTERN = /[\s,.()/&%-]+/;

function splitWords(text) {
  return normalizeSearchText(text).split(WORD_SEPARATOR_PATTERN).filter(Boolean);
}

/** Gives a singular and its plural the same form: "berry" and "berries" become "berri". */
function stemWord(word) {
  return word
    .replace(/([^s])s$/, '$1')
    .replace(/(..)e$/, '$1')
    .replace(/(..)y$/, '$1i');
}

function hasAllWords({ name, aliases }, queryWords) {
  const words = splitWords(`${name} ${aliases ?? ''}`);
  return queryWords.every((queryWord) =>
    words.some((word) => word.startsWith(queryWord) || stemWord(word) === stemWord(queryWord)),
  );
}

/** Returns 0 when the query names the whole title, 1 when it names its last word, otherwise 2. */
function getMatchRank({ name }, queryWords) {
  const queryStems = queryWords.map(stemWord);
  const titleMatches = splitWords(name.split(/[,(]/)[0]).map((word) =>
    queryStems.includes(stemWord(word)),
  );
  if (titleMatches.every(Boolean)) return 0;
  return titleMatches.at(-1) ? 1 : 2;
}

/**
 * Returns the `foods` that match `query`, plain foods first and otherwise in their given order.
 * Spelling is forgiven only when nothing matches as typed.
 */
export function matchFoods(foods, query) {
  const queryWords = splitWords(query);
  const matches = foods.filter((food) => hasAllWords(food, queryWords));
  if (matches.length > 0 || query.length < MIN_FUZZY_QUERY_LENGTH) {
    return sortBy(matches, (food) => getMatchRank(food, queryWords));
  }
  return new Fuse(foods, FUZZY_OPTIONS).search(queryWords.join(' ')).map(({ item }) => item);
}
