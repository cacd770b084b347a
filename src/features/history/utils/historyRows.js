import groupBy from 'lodash/groupBy';
import { getMonth } from '../../../shared/utils/days';

/**
 * Returns list rows for `sessions`, newest first, with a heading before each month. An unfinished
 * session is listed once it has a set, so that sets from a lost phone stay reachable.
 */
export function buildHistoryRows(sessions) {
  const listedSessions = sessions.filter(
    ({ status, setCount }) => status === 'completed' || setCount > 0,
  );
  return Object.entries(groupBy(listedSessions, ({ date }) => getMonth(date))).flatMap(
    ([month, monthSessions]) => [
      { key: month, type: 'month', firstDay: `${month}-01`, sessionCount: monthSessions.length },
      ...monthSessions.map((session) => ({ key: session.id, type: 'session', session })),
    ],
  );
}
