import { orderBy, sortBy, takeWhile } from 'lodash-es';
import { MAIN_SLOTS, SLOTS } from './slots.js';

const LEVELS = ['beginner', 'intermediate', 'advanced'];
const MAX_POPULARITY = 5;
const MAX_VARIATION_COUNT = 3;

export const isWeighted = ({ trackingType }) => trackingType === 'weight_reps';

export function hasEquipmentFor(exercise, equipment) {
  return exercise.equipment.every((item) => equipment.includes(item));
}

/** The basic barbell lifts suit every level, because they can start with an empty bar. */
function isWithinLevel({ difficulty, popularity, equipment }, experience) {
  const isBasicBarbellLift = popularity === MAX_POPULARITY && equipment.includes('barbell');
  return isBasicBarbellLift || LEVELS.indexOf(difficulty) <= LEVELS.indexOf(experience);
}

/** Returns the exercises that `equipment` and `experience` allow, most popular first. */
export function listSuitableExercises(catalog, { equipment, experience }) {
  const exercises = catalog.filter(
    (exercise) => hasEquipmentFor(exercise, equipment) && isWithinLevel(exercise, experience),
  );
  return orderBy(exercises, ['popularity', isWeighted], ['desc', 'desc']);
}

/** A beginner starts on dumbbells and machines, unless the goal is barbell strength. */
function rankCandidates(candidates, { experience, goal }) {
  if (experience !== 'beginner' || goal === 'strength') return candidates;
  const leadingCandidates = takeWhile(candidates, isWeighted);
  return [
    ...sortBy(leadingCandidates, ({ difficulty }) => LEVELS.indexOf(difficulty)),
    ...candidates.slice(leadingCandidates.length),
  ];
}

/** Rotates among the best candidates, leaving out any that is easier and takes no weight. */
function selectVariation(candidates, variationIndex) {
  const [best] = candidates;
  const isAsHard = ({ difficulty }) => !isWeighted(best) && difficulty === best.difficulty;
  const variations = candidates
    .slice(0, MAX_VARIATION_COUNT)
    .filter((exercise) => isWeighted(exercise) || isAsHard(exercise));
  return variations[variationIndex % variations.length];
}

/** Returns `{ exercise, isMainSlot }` for each of a day's `slots` that can be filled. */
export function selectExercises(slots, request, suitableExercisesById) {
  const selections = [];
  for (const slot of slots) {
    const candidates = SLOTS[slot]
      .flatMap((id) => suitableExercisesById[id] ?? [])
      .filter((candidate) => !selections.some(({ exercise }) => exercise === candidate));
    if (candidates.length === 0) continue;

    const isMainSlot = MAIN_SLOTS.includes(slot);
    const variationIndex = isMainSlot ? 0 : request.variationIndex;
    const exercise = selectVariation(rankCandidates(candidates, request), variationIndex);
    selections.push({ exercise, isMainSlot });
  }
  return selections;
}
