import { randomUUID } from 'node:crypto';
import { getLocalDay } from '../../src/shared/utils/days';

const HOUR_MS = 3_600_000;

/**
 * Stores a completed session on the server. Each of `exercises` is
 * `{ exerciseId, setCount, …SetEntry fields }`.
 */
export async function saveSession(account, { daysAgo, title = 'Lower Strength', exercises }) {
  const sessionId = randomUUID();
  const startedAtMs = Date.now() - daysAgo * 24 * HOUR_MS;
  const sets = exercises.flatMap(({ setCount = 1, ...fields }, exerciseIndex) =>
    Array.from({ length: setCount }, (_, index) => ({
      sessionId,
      exerciseIndex,
      index,
      ...fields,
    })),
  );
  await account.saveServerRecord('/sessions', {
    id: sessionId,
    title,
    date: getLocalDay(startedAtMs),
    startedAt: new Date(startedAtMs).toISOString(),
    endedAt: new Date(startedAtMs + HOUR_MS).toISOString(),
    status: 'completed',
    volumeKg: sets.reduce((total, { weightKg, reps }) => total + weightKg * reps, 0),
    setCount: sets.length,
  });
  await Promise.all(sets.map((set) => account.saveServerRecord('/set-entries', set)));
}

/** Stores an active program whose only day, "Lower Strength", has the program `items`. */
export function saveOneDayProgram(account, items) {
  return account.saveServerRecord('/programs', {
    title: 'Strength',
    weeks: 1,
    daysPerWeek: 1,
    status: 'active',
    days: [{ id: randomUUID(), week: 1, day: 1, title: 'Lower Strength', items }],
  });
}

export async function openHistory(phone) {
  await phone.openTab('Train');
  await phone.press('History', 'radio');
}

export async function completeSetAndSkipRest(phone) {
  await phone.press('Done');
  await phone.press('Skip rest');
}

/** Stores a check-in for today with a readiness of 20. */
export function saveLowCheckIn(account) {
  const answers = { sleepQuality: 1, energy: 2, soreness: 4, stress: 4, mood: 2 };
  return account.saveServerRecord('/check-ins', {
    id: getLocalDay(Date.now()),
    ...answers,
    readiness: 20,
  });
}
