import { formatClock, formatHoursAndMinutes, MINUTE_MS } from '../../../shared/utils/durations';
import { isCountedInReps } from '../../../shared/utils/exerciseRules';
import { formatCount } from '../../../shared/utils/numbers';
import { formatQuantity } from '../../../shared/utils/units';

const WEIGHT_SIGNS = { added: '+', assistance: '−' };

/** Returns the profile's `units` with the weight unit of an exercise's `setting`, if it has one. */
export function getExerciseUnits(units, setting) {
  return setting?.weightUnit ? { ...units, weightUnit: setting.weightUnit } : units;
}

/** Carries and sled work cover metres, where cardio covers kilometres or miles. */
export function getDistanceUnit({ category, loadType }, units) {
  return category === 'cardio' && loadType !== 'total' ? units.distanceUnit : 'm';
}

export function formatDistance(distanceM, exercise, units) {
  return formatQuantity(distanceM, getDistanceUnit(exercise, units));
}

/** Returns "100 kg", "+10 kg" for added weight, or "−20 kg" for assistance. */
export function formatWeight(weightKg, { loadType }, { weightUnit }) {
  const sign = (weightKg > 0 && WEIGHT_SIGNS[loadType]) || '';
  return sign + formatQuantity(weightKg, weightUnit);
}

function formatAmount({ weightKg, reps, durationSec, distanceM }, exercise, units) {
  const measures = [
    distanceM > 0 && formatDistance(distanceM, exercise, units),
    durationSec > 0 && formatClock(durationSec),
  ].filter(Boolean);
  if (measures.length > 0 && !reps) return measures.join(' in ');
  if (!reps && !isCountedInReps(exercise)) return formatClock(0);
  return weightKg > 0 ? String(reps) : formatCount(reps, 'rep');
}

/** Returns "102.5 kg × 5 @ 8", "12 reps", "+10 kg × 0:45" or "5 km in 25:30". */
export function formatSet(set, exercise, units) {
  const weightText = set.weightKg > 0 ? `${formatWeight(set.weightKg, exercise, units)} × ` : '';
  const rpeText = set.rpe ? ` @ ${set.rpe}` : '';
  return weightText + formatAmount(set, exercise, units) + rpeText;
}

/** Returns "Form check: 5 reps · 96% range", or null for a set without a form check. */
export function formatFormCheck({ formReps, romPct }) {
  if (typeof formReps !== 'number') return null;
  const rangeText = typeof romPct === 'number' ? ` · ${Math.round(romPct)}% range` : '';
  return `Form check: ${formatCount(formReps, 'rep')}${rangeText}`;
}

/** Returns "52m", or null for a session without an end. */
export function formatSessionDuration({ startedAt, endedAt }) {
  if (!endedAt) return null;
  const durationMinutes = (Date.parse(endedAt) - Date.parse(startedAt)) / MINUTE_MS;
  return formatHoursAndMinutes(Math.max(1, durationMinutes));
}

/** Returns "52m · 18 sets · 6,420 kg", without a duration or volume that the session lacks. */
export function formatSessionTotals(session, { weightUnit }) {
  const { setCount, volumeKg } = session;
  const totals = [
    formatSessionDuration(session),
    formatCount(setCount, 'set'),
    volumeKg > 0 && formatQuantity(volumeKg, weightUnit, 0),
  ];
  return totals.filter(Boolean).join(' · ');
}
