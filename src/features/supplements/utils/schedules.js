const MAX_PAST_SCHEDULE_COUNT = 1000;

function toSchedule({ dose, unit, times, isStopped, startDate }) {
  return { dose, unit, times, isStopped, startDate };
}

/** Returns the schedule that `item` had on `day`, or undefined before its first. */
export function findSchedule(item, day) {
  return [...item.pastSchedules, item].findLast(({ startDate }) => startDate <= day);
}

/** Returns `item` with `changes` that apply from `today`. Earlier days keep their schedules. */
export function applyItemChanges(item, changes, today) {
  const pastSchedules = [...item.pastSchedules, toSchedule(item)]
    .filter(({ startDate }) => startDate < today)
    .slice(-MAX_PAST_SCHEDULE_COUNT);
  return { ...item, ...changes, startDate: today, pastSchedules };
}
