import { groupBy, orderBy } from 'lodash-es';
import {
  convertWeight,
  formatDay,
  formatDistance,
  formatTitle,
  formatWeight,
} from './formatting.js';

const MAX_TOP_SET_COUNT = 8;
const MAX_RECORD_COUNT = 12;
const UNKNOWN_EXERCISE = { name: 'Unknown exercise', loadType: 'total' };
const WEIGHT_SUFFIXES = { per_dumbbell: ' each', added: ' added', assistance: ' assistance' };

function getExercise({ exerciseId }, { exercisesById }) {
  return exercisesById.get(exerciseId) ?? UNKNOWN_EXERCISE;
}

const isAssisted = (set, athlete) => getExercise(set, athlete).loadType === 'assistance';

/** Returns "Back Squat 100 kg x 5 @8", "Pull-Up 12 reps" or "Running 5 km 1500 s". */
function describeSet(set, athlete) {
  const { name, loadType } = getExercise(set, athlete);
  const { weightKg, reps, rpe, distanceM, durationSec } = set;
  return [
    formatTitle(name, athlete),
    weightKg && `${formatWeight(weightKg, athlete)}${WEIGHT_SUFFIXES[loadType] ?? ''} x`,
    reps && (weightKg ? reps : `${reps} reps`),
    distanceM && formatDistance(distanceM, athlete),
    durationSec && `${durationSec} s`,
    rpe && `@${rpe}`,
  ]
    .filter(Boolean)
    .join(' ');
}

function findTopSet(sets, athlete) {
  const weightOrder = isAssisted(sets[0], athlete) ? 'asc' : 'desc';
  const fields = ['weightKg', 'reps', 'distanceM', 'durationSec'];
  const getters = fields.map((field) => (set) => set[field] ?? 0);
  return orderBy(sets, getters, [weightOrder, 'desc', 'desc', 'desc'])[0];
}

function describeSession({ id, date, title, volumeKg }, athlete) {
  const sets = athlete.sets.filter(
    ({ sessionId, reps, distanceM, durationSec }) =>
      sessionId === id && (reps || distanceM || durationSec),
  );
  return {
    date: formatDay(date, athlete),
    title: formatTitle(title, athlete),
    volume: convertWeight(volumeKg, athlete, 0),
    topSets: Object.values(groupBy(sets, 'exerciseId'))
      .slice(0, MAX_TOP_SET_COUNT)
      .map((exerciseSets) => describeSet(findTopSet(exerciseSets, athlete), athlete)),
  };
}

function describeWeek({ sessionCount, setCount, volumeKg }, athlete) {
  return {
    sessionCount,
    setCount: setCount ?? 0,
    volume: convertWeight(volumeKg ?? 0, athlete, 0),
  };
}

function describeProgram({ title, weeks, daysPerWeek, remainingDays: [nextDay] }, athlete) {
  return {
    title: formatTitle(title, athlete),
    weeks,
    daysPerWeek,
    nextWorkout: nextDay
      ? {
          title: formatTitle(nextDay.title, athlete),
          week: nextDay.week,
          isDeload: nextDay.isDeload,
        }
      : null,
  };
}

/** Returns the training part of the prompt's input. Each list has its most useful entries first. */
export function describeTraining(athlete) {
  const { program, thisWeek, lastWeek, sessions, heaviestSets, programExercises } = athlete;
  return {
    program: program && describeProgram(program, athlete),
    thisWeek: { since: formatDay(athlete.weekStart, athlete), ...describeWeek(thisWeek, athlete) },
    lastWeek: describeWeek(lastWeek, athlete),
    recentSessions: sessions.map((session) => describeSession(session, athlete)),
    personalRecords: heaviestSets
      .filter((set) => !isAssisted(set, athlete))
      .slice(0, MAX_RECORD_COUNT)
      .map(
        (set) =>
          `${describeSet({ ...set, rpe: null }, athlete)} on ${formatDay(set.date, athlete)}`,
      ),
    programExercises,
  };
}
