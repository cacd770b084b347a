import { DAY_MS } from '../../../shared/utils/durations';
import { formatCount } from '../../../shared/utils/numbers';

/** They describe the adherence ratings 1 to 5. */
export const ADHERENCE_LABELS = [
  'Off plan',
  'Partly on plan',
  'Half on plan',
  'Mostly on plan',
  'Fully on plan',
];

/** Returns the first character of the first and the last word of `name`. */
export function getInitials(name) {
  const [firstWord, ...otherWords] = name.trim().split(/\s+/);
  return [firstWord, ...otherWords.slice(-1)]
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function formatWeekAdherence({ doneCount, plannedCount }) {
  const countText =
    plannedCount > 0 && doneCount <= plannedCount
      ? `${doneCount} of ${plannedCount}`
      : formatCount(doneCount, 'workout');
  return `${countText} this week`;
}

/** Returns "Expires in 3 days", or null after `expiresAt`. */
export function formatExpiry(expiresAt, nowMs = Date.now()) {
  const remainingMs = Date.parse(expiresAt) - nowMs;
  if (remainingMs <= 0) return null;
  const dayCount = Math.round(remainingMs / DAY_MS);
  return dayCount === 0 ? 'Expires soon' : `Expires in ${formatCount(dayCount, 'day')}`;
}
