import { randomUUID } from 'node:crypto';

/**
 * Gives each of `days` a title and a unique id. A day without an id inherits that of the day of
 * `storedDays` with the same week and number, so that it stays done after an edit.
 */
export function fillDayDefaults(days, storedDays = []) {
  const sentIds = new Set(days.map(({ id }) => id));
  const usedIds = new Set();

  function findStoredId({ week, day }) {
    return storedDays.find(
      (stored) => stored.week === week && stored.day === day && !sentIds.has(stored.id),
    )?.id;
  }

  return days.map((day) => {
    const candidateId = day.id ?? findStoredId(day);
    const id = candidateId && !usedIds.has(candidateId) ? candidateId : randomUUID();
    usedIds.add(id);
    return { ...day, id, title: day.title?.trim() || `Day ${day.day}` };
  });
}
