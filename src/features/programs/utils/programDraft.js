import countBy from 'lodash/countBy';
import range from 'lodash/range';
import { cleanText } from '../../../shared/utils/fieldSchemas';
import { addDay, copyWeek, findRepeatedWeek, listWeekDays, sortDays } from './programDays';

const DEFAULT_WEEK_COUNT = 4;

export function createEmptyProgram(createId) {
  return { title: '', weeks: DEFAULT_WEEK_COUNT, days: addDay([], 1, createId()) };
}

/** Returns the first reason that `draft` cannot be saved, `{ message, field?, week? }`, or null. */
export function findDraftError({ title, weeks, days }) {
  if (cleanText(title) === '') return { field: 'title', message: 'Enter a name for the program' };
  if (listWeekDays(days, 1).length === 0) return { message: 'Add a day to week 1', week: 1 };

  const emptyDay = sortDays(days).find(({ week, items }) => week <= weeks && items.length === 0);
  if (!emptyDay) return null;
  const { week, day } = emptyDay;
  return { message: `Add an exercise to day ${day} of week ${week}, or remove that day`, week };
}

/** Returns the program to store: empty weeks are filled, and weeks past the end are dropped. */
export function finalizeDraft(draft, createId) {
  const keptDays = draft.days.filter(({ week }) => week <= draft.weeks);
  const emptyWeeks = range(1, draft.weeks + 1).filter(
    (week) => listWeekDays(keptDays, week).length === 0,
  );
  const days = emptyWeeks.reduce(
    (nextDays, week) =>
      copyWeek(nextDays, {
        sourceWeek: findRepeatedWeek(keptDays, week),
        targetWeeks: [week],
        createId,
      }),
    keptDays,
  );
  return {
    ...draft,
    title: cleanText(draft.title),
    daysPerWeek: Math.max(...Object.values(countBy(days, 'week'))),
    days: days.map((day) => ({ ...day, title: cleanText(day.title) || `Day ${day.day}` })),
    skippedDayIds: days.map(({ id }) => id).filter((id) => draft.skippedDayIds?.includes(id)),
  };
}
