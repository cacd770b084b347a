import { randomUUID } from 'node:crypto';
import { chunk, range, round, times } from 'lodash-es';
import { bodyEntries } from '../../src/modules/body/collections.js';
import { meals } from '../../src/modules/nutrition/collections.js';
import { checkIns } from '../../src/modules/readiness/collections.js';
import { sessions, setEntries } from '../../src/modules/training/collections.js';

const BATCH_SIZE = 5000;
const COUNTS_PER_THREE_YEARS = { sessions: 600, meals: 4400, bodyEntries: 1000, checkIns: 1000 };
const SETS_PER_EXERCISE = 4;
const WORKOUTS = [
  {
    title: 'Lower',
    exerciseIds: [
      'back-squat',
      'romanian-deadlift',
      'front-squat',
      'walking-lunge',
      'seated-leg-curl',
    ],
  },
  {
    title: 'Upper',
    exerciseIds: ['bench-press', 'barbell-row', 'overhead-press', 'lat-pulldown', 'dumbbell-curl'],
  },
];
const SLOTS = ['breakfast', 'lunch', 'dinner', 'snack'];

function buildSession(date, index) {
  return {
    id: randomUUID(),
    date,
    title: WORKOUTS[index % 2].title,
    startedAt: `${date}T11:00:00.000Z`,
    endedAt: `${date}T12:00:00.000Z`,
    notes: '',
    status: 'completed',
    isReducedLoad: false,
    volumeKg: 9000,
    setCount: 20,
  };
}

function buildSets(session, getRandomNumber) {
  const { exerciseIds } = WORKOUTS.find(({ title }) => title === session.title);
  return exerciseIds.flatMap((exerciseId, exerciseIndex) =>
    range(SETS_PER_EXERCISE).map((index) => ({
      sessionId: session.id,
      date: session.date,
      exerciseId,
      exerciseIndex,
      index,
      type: 'working',
      weightKg: 2.5 * Math.round(getRandomNumber(16, 44)),
      reps: Math.round(getRandomNumber(4, 12)),
      rpe: 8,
      notes: '',
    })),
  );
}

function buildMeal(date, index) {
  return {
    date,
    slot: SLOTS[index % SLOTS.length],
    name: `Dish ${index % 37}`,
    grams: 350,
    kcal: 620,
    proteinG: 35,
    carbsG: 80,
    fatG: 18,
    source: 'manual',
    aiEstimated: false,
  };
}

function buildCheckIn(date, index) {
  const energy = 1 + (index % 5);
  return {
    id: date,
    date,
    sleepQuality: 3,
    energy,
    soreness: 3,
    stress: 3,
    mood: 3,
    readiness: 35 + 5 * energy,
  };
}

/** Writes `yearCount` years of evenly spaced records up to yesterday, for the benchmarks. */
export async function seedLongHistory({ getDay, getRandomNumber, saveRecords }, yearCount) {
  function buildRecords(collection, buildRecord) {
    const count = Math.round((COUNTS_PER_THREE_YEARS[collection.name] * yearCount) / 3);
    return times(count, (index) =>
      buildRecord(getDay(Math.ceil((1 - index / count) * yearCount * 365)), index),
    );
  }

  async function saveInBatches(collection, records) {
    for (const batch of chunk(records, BATCH_SIZE)) await saveRecords(collection, batch);
  }

  const sessionRecords = buildRecords(sessions, buildSession);
  await saveInBatches(sessions, sessionRecords);
  await saveInBatches(
    setEntries,
    sessionRecords.flatMap((session) => buildSets(session, getRandomNumber)),
  );
  await saveInBatches(meals, buildRecords(meals, buildMeal));
  await saveInBatches(checkIns, buildRecords(checkIns, buildCheckIn));
  await saveInBatches(
    bodyEntries,
    buildRecords(bodyEntries, (date) => ({ date, weightKg: round(getRandomNumber(79, 82), 1) })),
  );
}
