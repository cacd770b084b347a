import { formatNumber } from '../../../shared/utils/numbers';

export const TIME_LABELS = {
  morning: 'Morning',
  midday: 'Midday',
  evening: 'Evening',
  bedtime: 'Bedtime',
};
export const TIMES_OF_DAY = Object.keys(TIME_LABELS);

const COUNTABLE_UNITS = ['capsule', 'tablet', 'scoop', 'drop'];
export const DOSE_UNITS = ['g', 'mg', 'mcg', 'IU', 'ml', ...COUNTABLE_UNITS];

/** Returns "5 g", "2,000 IU" or "2 capsules". */
export function formatDose({ dose, unit }) {
  const suffix = dose !== 1 && COUNTABLE_UNITS.includes(unit) ? 's' : '';
  return `${formatNumber(dose, 2)} ${unit}${suffix}`;
}
