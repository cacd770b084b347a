import { getCalendars } from 'expo-localization';
import moment from 'moment';

/** Returns "17:12" or "5:12 PM", as the phone's clock shows `instant`. */
export function formatTimeOfDay(instant) {
  const [{ uses24hourClock }] = getCalendars();
  return moment(instant).format(uses24hourClock === false ? 'h:mm A' : 'HH:mm');
}
