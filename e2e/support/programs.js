import { randomUUID } from 'node:crypto';

/** Stores an active program of `weeks` weeks, with one day a week for each of `dayTitles`. */
export function saveProgram(account, { weeks = 1, dayTitles = ['Legs', 'Push'], ...fields } = {}) {
  const days = Array.from({ length: weeks }, (_, weekIndex) =>
    dayTitles.map((title, dayIndex) => ({
      id: randomUUID(),
      week: weekIndex + 1,
      day: dayIndex + 1,
      title,
      items: [{ exerciseId: 'back-squat', sets: 3, repsTarget: '5', restSec: 120 }],
    })),
  ).flat();
  return account.saveServerRecord('/programs', {
    title: 'Basics',
    status: 'active',
    weeks,
    daysPerWeek: dayTitles.length,
    days,
    ...fields,
  });
}

/** Stores a session that completed the program `day` on the phone's current day. */
export async function completeDay(phone, account, day) {
  return account.saveServerRecord('/sessions', {
    // The Swedish locale formats dates as YYYY-MM-DD.
    date: await phone.page.evaluate(() => new Date().toLocaleDateString('sv')),
    title: day.title,
    programDayId: day.id,
    startedAt: new Date(Date.now() - 52 * 60_000).toISOString(),
    endedAt: new Date().toISOString(),
    status: 'completed',
    setCount: 16,
    volumeKg: 8420,
  });
}
