import { colors } from '../../../shared/theme';

const MIN_NORMAL_SCORE = 40;
const MIN_HIGH_SCORE = 70;

const BANDS = {
  low: { name: 'low', label: 'Run down', color: colors.amber, advice: 'Consider going lighter.' },
  normal: { name: 'normal', label: 'Steady', color: colors.teal, advice: 'Train as planned.' },
  high: { name: 'high', label: 'Primed', color: colors.green, advice: 'A good day to push.' },
};

export function getReadinessBand(score) {
  if (score < MIN_NORMAL_SCORE) return BANDS.low;
  return score < MIN_HIGH_SCORE ? BANDS.normal : BANDS.high;
}

export function getPointsColor(points) {
  if (points === 0) return BANDS.normal.color;
  return points < 0 ? BANDS.low.color : BANDS.high.color;
}
