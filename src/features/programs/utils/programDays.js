import sortBy from 'lodash/sortBy';
import { moveElement } from './moveElement';

// Sessions refer to a day by its id, so no edit here changes the id of a day that remains.

export function sortDays(days) {
  return sortBy(days, ['week', 'day']);
}

export function listWeekDays(days, week) {
  return sortDays(days.filter((day) => day.week === week));
}

export function isDeloadWeek(days, week) {
  return days.some((day) => day.week === week && day.isDeload);
}

/** Replaces the days of `week` with `weekDays`, numbered in their order. */
function replaceWeek(days, week, weekDays) {
  return sortDays([
    ...days.filter((day) => day.week !== week),
    ...weekDays.map((day, index) => ({ ...day, week, day: index + 1 })),
  ]);
}

export function addDay(days, week, id) {
  const day = { id, title: '', isDeload: isDeloadWeek(days, week), items: [] };
  return replaceWeek(days, week, [...listWeekDays(days, week), day]);
}

export function updateDay(days, { id }, changes) {
  return days.map((day) => (day.id === id ? { ...day, ...changes } : day));
}

export function removeDay(days, { id, week }) {
  return replaceWeek(
    days,
    week,
    listWeekDays(days, week).filter((day) => day.id !== id),
  );
}

/** Moves a day by `offset` positions within its week. */
export function moveDay(days, { id, week }, offset) {
  const weekDays = listWeekDays(days, week);
  const index = weekDays.findIndex((day) => day.id === id);
  return replaceWeek(days, week, moveElement(weekDays, index, offset));
}

export function setDeloadWeek(days, week, isDeload) {
  return days.map((day) => (day.week === week ? { ...day, isDeload } : day));
}

/** Gives each of `targetWeeks` the content of `sourceWeek`. A locked day stays as it is. */
export function copyWeek(days, { sourceWeek, targetWeeks, lockedDayIds = [], createId }) {
  const sourceDays = listWeekDays(days, sourceWeek);
  const isLocked = (day) => lockedDayIds.includes(day?.id);

  return targetWeeks.reduce((nextDays, week) => {
    const targetDays = listWeekDays(days, week);
    const copiedDays = sourceDays.map((sourceDay, index) => {
      const targetDay = targetDays[index];
      return isLocked(targetDay) ? targetDay : { ...sourceDay, id: targetDay?.id ?? createId() };
    });
    const extraLockedDays = targetDays.slice(sourceDays.length).filter(isLocked);
    return replaceWeek(nextDays, week, [...copiedDays, ...extraLockedDays]);
  }, days);
}

/** Returns the unlocked days that have the number of `sourceDay` in a later week. */
export function listLaterOccurrences(days, sourceDay, lockedDayIds) {
  return days.filter(
    ({ id, week, day }) =>
      week > sourceDay.week && day === sourceDay.day && !lockedDayIds.includes(id),
  );
}

export function copyDayToLaterWeeks(days, sourceDay, lockedDayIds) {
  const { title, items } = sourceDay;
  const targetDays = listLaterOccurrences(days, sourceDay, lockedDayIds);
  return days.map((day) => (targetDays.includes(day) ? { ...day, title, items } : day));
}

/** Returns the nearest earlier week that has days, which an empty `week` repeats, or undefined. */
export function findRepeatedWeek(days, week) {
  return sortDays(days).findLast((day) => day.week < week)?.week;
}
