import sortBy from 'lodash/sortBy';
import { addDays, getLocalDay, getLocalTimeMs, listDays } from '../../../shared/utils/days';
import { formatList } from '../../../shared/utils/formatList';
import { groupDosesByTime, listDoses } from './doses';

// iOS keeps 64 pending notifications, which check-ins and the rest timer share.
const MAX_REMINDER_COUNT = 44;
const REMINDER_DAY_COUNT = 21;

/** Returns a reminder for each coming time of day with untaken doses. `clockTimes` are HH:mm. */
export function listSupplementReminders(plan, { clockTimes, nowMs }) {
  const today = getLocalDay(nowMs);
  const reminders = listDays(today, addDays(today, REMINDER_DAY_COUNT - 1)).flatMap((day) => {
    const untakenDoses = listDoses(plan, day).filter(({ isTaken }) => !isTaken);
    return groupDosesByTime(untakenDoses).map(({ time, label, doses }) => ({
      title: `${label} supplements`,
      body: formatList(doses.map(({ name }) => name)),
      timeMs: getLocalTimeMs(day, clockTimes[time]),
    }));
  });
  return sortBy(reminders, 'timeMs')
    .filter(({ timeMs }) => timeMs > nowMs)
    .slice(0, MAX_REMINDER_COUNT);
}
