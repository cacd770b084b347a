import sortBy from 'lodash/sortBy';
import { getWeekStart } from '../../../shared/utils/days';
import { useRecords } from '../../../storage';

function selectCompletedSessions(sessions) {
  return sortBy(sessions, ['date', 'startedAt']).filter(({ status }) => status === 'completed');
}

/** Queries the completed sessions from Monday to `today`, oldest first. */
export function useWeekSessions(today) {
  const dayRange = { from: getWeekStart(today), to: today };
  return useRecords('sessions', dayRange, { select: selectCompletedSessions });
}
