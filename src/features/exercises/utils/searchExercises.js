import Fuse from 'fuse.js';
import once from 'lodash/once';
import sortBy from 'lodash/sortBy';
import xor from 'lodash/xor';
import { normalizeSearchText } from '../../../shared/utils/normalizeSearchText';

const SYNONYMS = new Map([
  ['bb', 'barbell'],
  ['bw', 'bodyweight'],
  ['db', 'dumbbell'],
  ['kb', 'kettlebell'],
  ['calves', 'calf'],
  ['flies', 'fly'],
  ['flye', 'fly'],
  ['flyes', 'fly'],
]);
const FUSE_OPTIONS = { threshold: 0.4, ignoreLocation: true, includeScore: true };
const MIN_FUZZY_TOKEN_LENGTH = 4;

function toSingular(word) {
  return word.replace(/(ch|sh|ss)es$/, '$1').replace(/(.[^s])s$/, '$1');
}

function tokenizeText(text) {
  const words = normalizeSearchText(text).match(/[^\s\-–_.,;:/()+&]+/g) ?? [];
  return words.map((word) => SYNONYMS.get(word) ?? toSingular(word));
}

/** Adds each adjacent pair as one token, so that "pullup" finds "Pull-Up". */
function addCompoundTokens(tokens) {
  return [...tokens, ...tokens.slice(1).map((token, index) => tokens[index] + token)];
}

function createIndexEntry(exercise) {
  const { name, aliases, category, primaryMuscles, equipment } = exercise;
  const phrases = [name, ...aliases].map(tokenizeText);
  const nameTokens = addCompoundTokens(phrases[0]);
  const aliasTokens = [...nameTokens, ...phrases.flat()];
  const attributeText = [category, ...primaryMuscles, ...equipment].join(' ');
  return {
    exercise,
    exactKeys: phrases.map((tokens) => tokens.join('')),
    // Each scope includes the previous one. A match in a narrower scope ranks higher.
    scopes: [nameTokens, aliasTokens, [...aliasTokens, ...tokenizeText(attributeText)]],
  };
}

function hasTokenWithPrefix(tokens, prefix) {
  return tokens.some((token) => token.startsWith(prefix));
}

/** Returns the exercises that have a word starting with each of `queryTokens`, best match first. */
function rankMatches(entries, queryTokens) {
  const exactKey = queryTokens.join('');
  const matches = entries.flatMap(({ exercise, exactKeys, scopes }) => {
    if (exactKeys.includes(exactKey)) return { exercise, rank: 0 };
    const scopeIndex = scopes.findIndex((tokens) =>
      queryTokens.every((queryToken) => hasTokenWithPrefix(tokens, queryToken)),
    );
    return scopeIndex < 0 ? [] : { exercise, rank: scopeIndex + 1 };
  });
  const sortKeys = ['rank', ({ exercise }) => -exercise.popularity, 'exercise.name.length'];
  return sortBy(matches, sortKeys).map(({ exercise }) => exercise);
}

/** Returns the indexed word closest to `queryToken`, or `queryToken` when none is close. */
function correctToken(queryToken, vocabularyIndex) {
  if (queryToken.length < MIN_FUZZY_TOKEN_LENGTH) return queryToken;
  // fuse.js scores two swapped letters like two wrong ones, so the letters used break a tie.
  const [closestResult] = sortBy(vocabularyIndex.search(queryToken), [
    'score',
    ({ item }) => xor([...item], [...queryToken]).length,
  ]);
  return closestResult?.item ?? queryToken;
}

/**
 * Returns `searchExercises(query)`. Words match by prefix in any order. When that finds nothing,
 * fuse.js corrects each word against the distinct words, a far smaller input than every name.
 */
export function createExerciseSearch(exercises) {
  const entries = exercises.map(createIndexEntry);
  const getVocabularyIndex = once(
    () => new Fuse([...new Set(entries.flatMap(({ scopes }) => scopes.at(-1)))], FUSE_OPTIONS),
  );

  return function searchExercises(query) {
    const queryTokens = tokenizeText(query);
    const matches = rankMatches(entries, queryTokens);
    if (matches.length > 0) return matches;

    const correctedTokens = queryTokens.map((token) =>
      entries.some(({ scopes }) => hasTokenWithPrefix(scopes.at(-1), token))
        ? token
        : correctToken(token, getVocabularyIndex()),
    );
    return rankMatches(entries, correctedTokens);
  };
}
