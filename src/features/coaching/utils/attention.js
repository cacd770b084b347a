import { addDays, getWeekStart } from '../../../shared/utils/days';
import { formatCount } from '../../../shared/utils/numbers';

const WEEK_DAY_COUNT = 7;
const MIN_LOW_DAY_COUNT = 3;

/** From the most urgent down. */
export const REASON_TYPES = ['unreadMessage', 'newCheckIn', 'lowReadiness', 'missedSessions'];

function countLowDays({ recentScores }, today) {
  const weekAgo = addDays(today, -WEEK_DAY_COUNT);
  return recentScores.filter(({ date, band }) => date > weekAgo && band.name === 'low').length;
}

/** Compares the seven days before `today` with a program week. A session today makes up for one. */
function countMissedSessions({ program, recentSessionDates }, today) {
  const weekAgo = addDays(today, -WEEK_DAY_COUNT);
  if (!program || program.startDate > weekAgo) return 0;
  const doneCount = recentSessionDates.filter((date) => date >= weekAgo).length;
  return Math.min(program.daysPerWeek - doneCount, program.remainingDayCount);
}

/** Returns `{ type, label }` for each reason that `client` needs attention, most urgent first. */
export function listAttentionReasons(client, today) {
  const { unreadCount, unreadCheckInId } = client;
  const lowDayCount = countLowDays(client, today);
  const missedCount = countMissedSessions(client, today);
  const labelsByType = {
    unreadMessage: unreadCount > 0 && formatCount(unreadCount, 'unread message'),
    newCheckIn: Boolean(unreadCheckInId) && 'New check-in',
    lowReadiness: lowDayCount >= MIN_LOW_DAY_COUNT && `${lowDayCount} low-readiness days`,
    missedSessions: missedCount > 0 && formatCount(missedCount, 'missed session'),
  };
  return REASON_TYPES.map((type) => ({ type, label: labelsByType[type] })).filter(
    ({ label }) => label,
  );
}

/** Returns the sessions of the calendar week. Without a program, `plannedCount` is null. */
export function getWeekAdherence({ program, recentSessionDates }, today) {
  const weekStart = getWeekStart(today);
  return {
    doneCount: recentSessionDates.filter((date) => date >= weekStart).length,
    plannedCount: program?.daysPerWeek ?? null,
  };
}
