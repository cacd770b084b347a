import { sumBy, uniq } from 'lodash-es';
import { MAX_WEEKLY_SETS, MIN_LIFT_COUNT } from './allocateSets.js';
import { estimateDurationMinutes } from './estimateDuration.js';
import { COMPOUND_PATTERNS, isLift } from './prescribeLift.js';
import { hasEquipmentFor } from './selectExercises.js';

const DURATION_TOLERANCE = 0.15;
// A revision may favour a muscle that the athlete asks for.
const VOLUME_TOLERANCE = 0.25;

function listItemErrors({ day, items }, { equipment }) {
  return items.flatMap(({ exerciseId, exercise }, index) => {
    if (!exercise) return `${exerciseId} is not in the catalog`;
    if (!hasEquipmentFor(exercise, equipment)) return `${exerciseId} needs unavailable equipment`;
    const isRepeated = items.findIndex((item) => item.exerciseId === exerciseId) < index;
    return isRepeated ? `day ${day} has ${exerciseId} twice` : [];
  });
}

function listLengthErrors({ day, items }, { sessionMinutes }) {
  if (items.length < MIN_LIFT_COUNT) return [`day ${day} needs ${MIN_LIFT_COUNT} exercises`];
  const minutes = estimateDurationMinutes(items);
  const isWithinTolerance =
    Math.abs(minutes - sessionMinutes) <= sessionMinutes * DURATION_TOLERANCE;
  return isWithinTolerance ? [] : [`day ${day} takes ${minutes} minutes, not ${sessionMinutes}`];
}

function listBalanceErrors(lifts) {
  const patterns = lifts.map(({ exercise }) => exercise.movementPattern);
  return Object.entries(COMPOUND_PATTERNS)
    .filter(([, groupPatterns]) => !groupPatterns.some((pattern) => patterns.includes(pattern)))
    .map(([group]) => `the week has no compound ${group} exercise`);
}

function listVolumeErrors(lifts, { experience }) {
  const maxSetCount = Math.floor(MAX_WEEKLY_SETS[experience] * (1 + VOLUME_TOLERANCE));
  const countSets = (muscle) =>
    sumBy(lifts, ({ exercise, sets }) => (exercise.primaryMuscles.includes(muscle) ? sets : 0));
  return uniq(lifts.flatMap(({ exercise }) => exercise.primaryMuscles))
    .filter((muscle) => countSets(muscle) > maxSetCount)
    .map((muscle) => `${muscle} has ${countSets(muscle)} weekly sets, above ${maxSetCount}`);
}

/** Returns a message for each rule that `weekTemplate` breaks; none when it is valid. */
export function validateWeekTemplate(weekTemplate, request, catalog) {
  const exercisesById = new Map(catalog.map((exercise) => [exercise.id, exercise]));
  const days = weekTemplate.map(({ day, items }) => ({
    day,
    items: items.map((item) => ({ ...item, exercise: exercisesById.get(item.exerciseId) })),
  }));
  const lifts = days.flatMap(({ items }) => items).filter((item) => isLift(item) && item.exercise);
  return [
    ...days.flatMap((day) => [...listItemErrors(day, request), ...listLengthErrors(day, request)]),
    ...listBalanceErrors(lifts),
    ...listVolumeErrors(lifts, request),
  ];
}
