import { addDays, getLocalDay, getLocalTimeMs, listDays } from '../../../shared/utils/days';

// iOS keeps 64 pending notifications, which supplements and the rest timer share.
const REMINDER_DAY_COUNT = 14;

/** Returns one reminder at `time` (HH:mm) for each coming day, without today's once it is done. */
export function listCheckInReminders({ time, nowMs, hasCheckedInToday }) {
  const today = getLocalDay(nowMs);
  return listDays(
    hasCheckedInToday ? addDays(today, 1) : today,
    addDays(today, REMINDER_DAY_COUNT - 1),
  )
    .map((day) => ({
      title: 'How do you feel today?',
      body: 'Five quick answers give you your readiness.',
      timeMs: getLocalTimeMs(day, time),
    }))
    .filter(({ timeMs }) => timeMs > nowMs);
}
