import { useLocalValue } from '../../../storage';

const DEFAULT_SETTINGS = {
  isEnabled: false,
  clockTimes: { morning: '08:00', midday: '12:30', evening: '19:00', bedtime: '22:00' },
};

/** Whether this phone shows supplement reminders, and the HH:mm of each time of day. */
export function useReminderSettings() {
  return useLocalValue('supplementReminders', DEFAULT_SETTINGS);
}
