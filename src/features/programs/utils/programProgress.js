import keyBy from 'lodash/keyBy';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import { sortDays } from './programDays';

/**
 * @typedef {object} ProgramProgress
 * @property {object} program
 * @property {object | null} nextDay The first day that is neither done nor skipped.
 * @property {Record<string, 'done' | 'skipped' | 'next' | 'upcoming'>} statusByDayId
 * @property {Record<string, object>} sessionsByDayId The latest session of each done day.
 * @property {number} doneCount
 */

/** @returns {ProgramProgress} */
export function calculateProgramProgress(program, sessions) {
  const days = sortDays(program.days);
  const completedSessions = sortBy(sessions, 'startedAt').filter(
    ({ status }) => status === 'completed',
  );
  const sessionsByDayId = pick(
    keyBy(completedSessions, 'programDayId'),
    days.map(({ id }) => id),
  );
  const isSkipped = ({ id }) => program.skippedDayIds.includes(id);
  const nextDay = days.find((day) => !sessionsByDayId[day.id] && !isSkipped(day)) ?? null;

  function getStatus(day) {
    if (sessionsByDayId[day.id]) return 'done';
    if (isSkipped(day)) return 'skipped';
    return day === nextDay && program.status === 'active' ? 'next' : 'upcoming';
  }

  return {
    program,
    nextDay,
    statusByDayId: Object.fromEntries(days.map((day) => [day.id, getStatus(day)])),
    sessionsByDayId,
    doneCount: Object.keys(sessionsByDayId).length,
  };
}

/** Whether one of `weekSessions` belongs to the program week before a week not yet begun. */
function hasJustCompletedWeek({ program, nextDay }, weekSessions) {
  const isFirstOfWeek = !program.days.some(
    ({ week, day }) => week === nextDay.week && day < nextDay.day,
  );
  const isDoneThisWeek = ({ id }) => weekSessions.some(({ programDayId }) => programDayId === id);
  return (
    isFirstOfWeek &&
    program.days.some((day) => day.week === nextDay.week - 1 && isDoneThisWeek(day))
  );
}

/**
 * Selects the state of Today's training card. A completed week is shown until the next Monday.
 *
 * @param {ProgramProgress | null} progress
 * @param weekSessions The completed sessions of the calendar week of `today`.
 * @returns {'no_program' | 'program_complete' | 'week_complete' | 'trained_today' | 'ready'}
 */
export function getTrainingState(progress, weekSessions, today) {
  if (!progress || progress.program.days.length === 0) return 'no_program';
  if (!progress.nextDay) return 'program_complete';
  if (hasJustCompletedWeek(progress, weekSessions)) return 'week_complete';
  return weekSessions.some(({ date }) => date === today) ? 'trained_today' : 'ready';
}
