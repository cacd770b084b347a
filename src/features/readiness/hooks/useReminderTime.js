import { useLocalValue } from '../../../storage';

/** The time of the daily check-in reminder on this phone as HH:mm, or null when it is off. */
export function useReminderTime() {
  return useLocalValue('checkInReminderTime');
}
