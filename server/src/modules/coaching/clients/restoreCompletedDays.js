import { differenceBy, groupBy, sortBy } from 'lodash-es';
import { HttpError } from '../../../http/HttpError.js';

const MAX_DAYS_PER_WEEK = 7;

function numberWeekDays(weekDays) {
  if (weekDays.length > MAX_DAYS_PER_WEEK) {
    const detail = `a week must have at most ${MAX_DAYS_PER_WEEK} days, received ${weekDays.length}`;
    throw new HttpError(400, 'invalid_request', detail);
  }
  return sortBy(weekDays, 'day').map((day, index) => ({ ...day, day: index + 1 }));
}

/**
 * Returns `editedDays` with each of `completedDays` present and unchanged, apart from its position
 * in the week. The client can complete a day while the coach's editor is open.
 */
export function restoreCompletedDays(editedDays, completedDays) {
  const removedDays = differenceBy(completedDays, editedDays, 'id');
  const keptDays = editedDays.map((editedDay) => ({
    ...(completedDays.find(({ id }) => id === editedDay.id) ?? editedDay),
    day: editedDay.day,
  }));
  return Object.values(groupBy([...removedDays, ...keptDays], 'week')).flatMap(numberWeekDays);
}
