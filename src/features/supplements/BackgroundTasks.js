import { useEffect } from 'react';
import { useServices } from '../../shared/hooks/useServices';
import { useToday } from '../../shared/hooks/useToday';
import { useReminderSettings } from './hooks/useReminderSettings';
import { useSupplementPlan } from './hooks/useSupplementPlan';
import { listSupplementReminders } from './utils/listSupplementReminders';

/** Keeps the rolling window of supplement reminders current. */
export function BackgroundTasks() {
  const { notifications, crashReporter } = useServices();
  const today = useToday();
  const { data: plan } = useSupplementPlan(today);
  const {
    value: { isEnabled, clockTimes },
    isPending,
  } = useReminderSettings();

  useEffect(() => {
    if (isPending || !plan) return;
    const reminders = isEnabled
      ? listSupplementReminders(plan, { clockTimes, nowMs: Date.now() })
      : [];
    notifications.replaceReminders('supplements', reminders).catch(crashReporter.reportError);
  }, [notifications, crashReporter, plan, isEnabled, clockTimes, isPending]);

  return null;
}
