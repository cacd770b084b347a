import { formatTimeOfDay } from '../../shared/formatTimeOfDay';
import { formatRelativeDay, getLocalDay } from '../../shared/utils/days';

/** Returns "Today, 09:30" or "Fri 8 Jan, 09:30". */
export function formatTakenAt({ takenAt }, today) {
  return `${formatRelativeDay(getLocalDay(takenAt), today)}, ${formatTimeOfDay(takenAt)}`;
}
