import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { TIME_LABELS, TIMES_OF_DAY } from './options';
import { findSchedule } from './schedules';

export function createPlan(items, logs) {
  return {
    items: sortBy(items, ({ name }) => name.toLowerCase()),
    takenLogIds: new Set(logs.filter(({ taken }) => taken).map(({ id }) => id)),
  };
}

/**
 * Returns the doses of `day` in order of time. A dose that was taken stays listed when its item is
 * changed or stopped later that day. A dose's `id` is the id of its log.
 */
export function listDoses({ items, takenLogIds }, day) {
  return TIMES_OF_DAY.flatMap((time) =>
    items.flatMap((item) => {
      const schedule = findSchedule(item, day);
      if (!schedule) return [];

      const { dose, unit, times, isStopped } = schedule;
      const id = `${item.id}_${day}_${time}`;
      const isTaken = takenLogIds.has(id);
      if (!isTaken && (isStopped || !times.includes(time))) return [];
      return { id, itemId: item.id, name: item.name, date: day, time, dose, unit, isTaken };
    }),
  );
}

/** Returns `{ time, label, doses }` for each time of day among `doses`. */
export function groupDosesByTime(doses) {
  return Object.entries(groupBy(doses, 'time')).map(([time, group]) => ({
    time,
    label: TIME_LABELS[time],
    doses: group,
  }));
}

export function countTakenDoses(doses) {
  return doses.filter(({ isTaken }) => isTaken).length;
}

/** Returns the taken percentage of `doses`, or null. A dose of `today` counts only once taken. */
export function calculateAdherencePct(doses, today) {
  const dueDoses = doses.filter(({ date, isTaken }) => isTaken || date < today);
  return dueDoses.length > 0
    ? Math.round((countTakenDoses(dueDoses) / dueDoses.length) * 100)
    : null;
}
