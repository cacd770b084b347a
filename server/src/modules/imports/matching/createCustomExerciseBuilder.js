import { randomUUID } from 'node:crypto';
import { maxBy, sumBy } from 'lodash-es';
import { listWords } from '../listWords.js';
import { getNameKey, listCatalogNames, parseExerciseName } from './exerciseNames.js';

const DEFAULT_REST_SEC = 90;
// The first is the category of a name that shares no word with the catalog.
const GUESSED_CATEGORIES = [
  'core',
  'chest',
  'back',
  'legs',
  'shoulders',
  'arms',
  'cardio',
  'mobility',
];

const listBaseWords = (name) => listWords(parseExerciseName(name).baseName).map(getNameKey);

/** Returns, for each word in the names of `catalog`, its count in `total` and in each category. */
function countWords(catalog) {
  const countsByWord = new Map();
  for (const exercise of catalog) {
    const { category } = exercise;
    for (const word of listCatalogNames(exercise).flatMap(listBaseWords)) {
      const counts = countsByWord.get(word) ?? { total: 0 };
      counts.total += 1;
      counts[category] = (counts[category] ?? 0) + 1;
      countsByWord.set(word, counts);
    }
  }
  return countsByWord;
}

function inferTracking({ name, hasWeights, hasReps, hasDurations, hasDistances }, equipment) {
  const weightLoadType = equipment === 'dumbbell' ? 'per_dumbbell' : 'total';
  if (!hasReps && (hasDistances || hasDurations)) {
    return {
      trackingType: hasDistances ? 'distance' : 'duration',
      loadType: hasWeights ? weightLoadType : 'none',
    };
  }
  if (/\bass?ist(ed|id[ao])\b/i.test(name))
    return { trackingType: 'bodyweight_reps', loadType: 'assistance' };
  if (!hasWeights || /\bweighted\b/i.test(name))
    return { trackingType: 'bodyweight_reps', loadType: 'added' };
  return { trackingType: 'weight_reps', loadType: weightLoadType };
}

/** Returns a function from a file's exercise to a new `customExercises` record. */
export function createCustomExerciseBuilder(catalog) {
  const countsByWord = countWords(catalog);

  function guessCategory(name) {
    const wordCounts = listBaseWords(name).flatMap((word) => countsByWord.get(word) ?? []);
    return maxBy(GUESSED_CATEGORIES, (category) =>
      sumBy(wordCounts, (counts) => (counts[category] ?? 0) / counts.total),
    );
  }

  return function buildCustomExercise(fileExercise) {
    const { name, hasDistances } = fileExercise;
    const { equipment } = parseExerciseName(name);
    return {
      id: randomUUID(),
      name,
      category: hasDistances ? 'cardio' : guessCategory(name),
      equipment: equipment ? [equipment] : [],
      primaryMuscles: [],
      secondaryMuscles: [],
      ...inferTracking(fileExercise, equipment),
      instructions: '',
      defaultRestSec: DEFAULT_REST_SEC,
      isArchived: false,
    };
  };
}
