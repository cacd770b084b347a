import { randomUUID } from 'node:crypto';
import { keyBy, range, sumBy } from 'lodash-es';
import { listExercises } from '../../src/modules/exercises/repository.js';
import { programs } from '../../src/modules/programs/collections.js';
import { createProgramTimestamps } from '../../src/modules/programs/mergeProgram.js';
import { sessions, setEntries } from '../../src/modules/training/collections.js';
import { HISTORY_DAY_COUNT } from './createDemoContext.js';
import { FULL_BODY_PROGRAM, UPPER_LOWER_PROGRAM } from './demoPrograms.js';

const MINUTE_MS = 60_000;
const FORM_CHECKED_IDS = ['back-squat', 'bench-press'];

function buildProgramDay(template, week, dayIndex, exercisesById) {
  const { title, lifts, supersetIds = [] } = template.days[dayIndex];
  const isDeload = template.deloadWeeks.includes(week);
  const rpeTarget = isDeload ? 6 : 8;
  const items = lifts.map(([exerciseId, sets, repsTarget]) => ({
    exerciseId,
    sets: isDeload ? 2 : sets,
    repsTarget,
    rpeTarget: exercisesById[exerciseId].trackingType === 'duration' ? null : rpeTarget,
    restSec: exercisesById[exerciseId].defaultRestSec,
    supersetGroup: supersetIds.includes(exerciseId) ? 1 : null,
  }));
  return { id: randomUUID(), week, day: dayIndex + 1, title, isDeload, items };
}

/** Double progression: an odd week has a new weight, and the next reaches the top of the range. */
function buildSetValues([, , repsTarget, firstWeightKg, increaseKg], week, index) {
  const bounds = repsTarget.match(/\d+/g).map(Number);
  if (repsTarget.endsWith('s')) return { weightKg: 0, reps: 0, durationSec: bounds[0] + week - 1 };

  const isNewWeight = week % 2 === 1;
  const missedReps = isNewWeight ? 1 + Math.floor(index / 2) : 0;
  return {
    weightKg: firstWeightKg + increaseKg * Math.floor((week - 1) / 2),
    reps: Math.max(bounds[0], bounds.at(-1) - missedReps),
    rpe: Math.min(7.5 + index / 2, isNewWeight ? 8.5 : 8),
  };
}

function buildSets({ getRandomNumber }, { day, lifts, daysAgo }) {
  const romPct = Math.round(97 - (12 * daysAgo) / HISTORY_DAY_COUNT + getRandomNumber(-2, 2));
  return day.items.flatMap(({ exerciseId, sets, supersetGroup }, exerciseIndex) =>
    range(sets).map((index) => {
      const values = buildSetValues(lifts[exerciseIndex], day.week, index);
      const hasFormCheck = index === 0 && FORM_CHECKED_IDS.includes(exerciseId);
      return {
        exerciseId,
        exerciseIndex,
        index,
        type: 'working',
        supersetGroup,
        notes: '',
        ...values,
        ...(hasFormCheck && { formReps: values.reps, romPct }),
      };
    }),
  );
}

function buildWorkout(context, scheduledDay, exercisesById) {
  const { programId, day, daysAgo } = scheduledDay;
  const id = randomUUID();
  const date = context.getDay(daysAgo);
  const sets = buildSets(context, scheduledDay).map((set) => ({ ...set, sessionId: id, date }));
  const startMs = Date.parse(`${date}T17:00`) + context.getRandomNumber(0, 90) * MINUTE_MS;
  const getDumbbellCount = (exerciseId) =>
    exercisesById[exerciseId].loadType === 'per_dumbbell' ? 2 : 1;
  const session = {
    id,
    date,
    title: day.title,
    programId,
    programDayId: day.id,
    startedAt: new Date(startMs).toISOString(),
    endedAt: new Date(startMs + context.getRandomNumber(48, 62) * MINUTE_MS).toISOString(),
    notes: '',
    status: 'completed',
    isReducedLoad: false,
    volumeKg: sumBy(sets, (set) => set.weightKg * set.reps * getDumbbellCount(set.exerciseId)),
    setCount: sets.length,
  };
  return { session, sets };
}

async function seedProgram(context, template, exercisesById) {
  const { title, status, weeks, startDaysAgo } = template;
  const programId = randomUUID();
  const schedule = range(1, weeks + 1).flatMap((week) =>
    template.days.map(({ lifts, dayOffset }, dayIndex) => ({
      programId,
      day: buildProgramDay(template, week, dayIndex, exercisesById),
      lifts,
      daysAgo: startDaysAgo - (week - 1) * 7 - dayOffset,
    })),
  );
  const workouts = schedule
    .filter(({ daysAgo }) => daysAgo > 0)
    .map((scheduledDay) => buildWorkout(context, scheduledDay, exercisesById));

  const createdAt = new Date(context.getDay(startDaysAgo)).toISOString();
  await context.saveRecords(programs, [
    {
      id: programId,
      source: 'manual',
      title,
      status,
      weeks,
      daysPerWeek: template.days.length,
      days: schedule.map(({ day }) => day),
      skippedDayIds: [],
      createdAt,
      ...createProgramTimestamps(createdAt),
    },
  ]);
  await context.saveRecords(
    sessions,
    workouts.map(({ session }) => session),
  );
  await context.saveRecords(
    setEntries,
    workouts.flatMap(({ sets }) => sets),
  );
}

/** Writes a finished full-body program, then an upper/lower program with a day due today. */
export async function seedTraining(context) {
  const exercisesById = keyBy(await listExercises(context.dependencies.database), 'id');
  await seedProgram(context, FULL_BODY_PROGRAM, exercisesById);
  await seedProgram(context, UPPER_LOWER_PROGRAM, exercisesById);
}
