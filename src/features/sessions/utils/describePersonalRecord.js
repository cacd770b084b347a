import { formatClock } from '../../../shared/utils/durations';
import { formatCount } from '../../../shared/utils/numbers';
import { formatQuantity } from '../../../shared/utils/units';
import { formatDistance, formatWeight } from './formatting';

const LABELS = {
  weight: 'Heaviest yet',
  oneRepMax: 'Best estimated 1RM',
  reps: 'Most reps',
  duration: 'Longest time',
  distance: 'Longest distance',
};

const VALUE_FORMATTERS = {
  weight: (value, _exercise, units) => formatQuantity(Math.abs(value), units.weightUnit),
  oneRepMax: (value, _exercise, units) => formatQuantity(value, units.weightUnit, 1),
  reps: (value) => formatCount(value, 'rep'),
  duration: formatClock,
  distance: formatDistance,
};

function getLabel({ type, exercise, set }, units) {
  if (type === 'weight' && exercise.loadType === 'assistance') return 'Least assistance';
  if (type === 'reps' && set.weightKg > 0) {
    return `Most reps at ${formatWeight(set.weightKg, exercise, units)}`;
  }
  return LABELS[type];
}

/** Returns the `label`, `valueText` and, for a record that beat another, `gainText`. */
export function describePersonalRecord(record, units) {
  const { type, exercise, value, previousValue } = record;
  const formatValue = (amount) => VALUE_FORMATTERS[type](amount, exercise, units);
  return {
    label: getLabel(record, units),
    valueText: formatValue(value),
    gainText: previousValue === undefined ? null : `+${formatValue(value - previousValue)}`,
  };
}
