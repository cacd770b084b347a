import { useEffect } from 'react';
import { useServices } from '../../shared/hooks/useServices';
import { useToday } from '../../shared/hooks/useToday';
import { useReminderTime } from './hooks/useReminderTime';
import { useScoredCheckIns } from './hooks/useScoredCheckIns';
import { listCheckInReminders } from './utils/listCheckInReminders';

/** Keeps the rolling window of check-in reminders current. */
export function BackgroundTasks() {
  const { notifications, crashReporter } = useServices();
  const today = useToday();
  const { value: time, isPending } = useReminderTime();
  const hasCheckedInToday = useScoredCheckIns(today).data?.some(({ date }) => date === today);

  useEffect(() => {
    if (isPending || hasCheckedInToday === undefined) return;
    const reminders = time
      ? listCheckInReminders({ time, nowMs: Date.now(), hasCheckedInToday })
      : [];
    notifications.replaceReminders('checkIn', reminders).catch(crashReporter.reportError);
  }, [notifications, crashReporter, today, time, isPending, hasCheckedInToday]);

  return null;
}
