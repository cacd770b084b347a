import { formatClock } from '../../../shared/utils/durations';
import { formatCount, roundTo } from '../../../shared/utils/numbers';
import { toMetric } from '../../../shared/utils/units';
import { parseRepsTarget } from '../../sessions';
import { isDeloadWeek } from './programDays';

const MIN_DURATION_IN_MINUTES_SEC = 120;
const MAX_DISTANCE_IN_METRES_M = 1000;

function selectTargetUnit({ field, min, max }, distanceUnit) {
  if (field === 'reps') return { suffix: '', factor: 1 };
  if (field === 'distanceM') {
    return max <= MAX_DISTANCE_IN_METRES_M
      ? { suffix: 'm', factor: 1 }
      : { suffix: ` ${distanceUnit}`, factor: toMetric(1, distanceUnit) };
  }
  const isInMinutes = min >= MIN_DURATION_IN_MINUTES_SEC && min % 60 === 0 && max % 60 === 0;
  return isInMinutes ? { suffix: ' min', factor: 60 } : { suffix: 's', factor: 1 };
}

/** Returns "8–12", "45s", "20 min" or "2 km". Free text, such as "AMRAP", is returned as it is. */
export function formatRepsTarget(repsTarget, { distanceUnit }) {
  const target = parseRepsTarget(repsTarget);
  if (!target) return repsTarget;
  const { suffix, factor } = selectTargetUnit(target, distanceUnit);
  const bounds = new Set([target.min, target.max].map((bound) => roundTo(bound / factor, 2)));
  return [...bounds].join('–') + suffix;
}

/** Returns "4 × 4–6 @ 8 · rest 3:00". */
export function formatItemTargets({ sets, repsTarget, rpeTarget, restSec }, units) {
  const rpeText = rpeTarget ? ` @ ${rpeTarget}` : '';
  const restText = restSec && sets > 1 ? ` · rest\u00a0${formatClock(restSec)}` : '';
  return `${sets} × ${formatRepsTarget(repsTarget, units)}${rpeText}${restText}`;
}

/** Returns "Week 3 of 8", or "Week 4 of 8 · deload". */
export function formatWeekLabel({ weeks, days }, week) {
  return `Week ${week} of ${weeks}${isDeloadWeek(days, week) ? ' · deload' : ''}`;
}

/** Returns "8 weeks × 4 days". */
export function formatSchedule({ weeks, daysPerWeek }) {
  return `${formatCount(weeks, 'week')} × ${formatCount(daysPerWeek, 'day')}`;
}

export function formatOrigin({ source, assignedByName }) {
  if (source === 'coach') return `From ${assignedByName || 'your coach'}`;
  return source === 'ai' ? 'Designed for you' : 'Built by you';
}
