import clamp from 'lodash/clamp';
import { roundTo } from '../../../shared/utils/numbers';
import { measureTravel } from './createStrokeDetector';
import { calculateMedian } from '../../../shared/utils/signalMath';

const MIN_MEASURABLE_VISIBILITY = 0.6;
const MIN_SIDE_VIEW_ANGLE_DEG = 20;

function canMeasureRange(lift, samples) {
  const getMedian = (field) => calculateMedian(samples.map((sample) => sample[field]));
  return (
    getMedian('visibility') >= MIN_MEASURABLE_VISIBILITY &&
    (!lift.isSideViewRequired || getMedian('viewAngleDeg') >= MIN_SIDE_VIEW_ANGLE_DEG)
  );
}

/** Returns the share of the standard that the rep covered. Movement beyond it adds nothing. */
function measureRomPct(lift, { lifting, lowering }) {
  const turningPoints = [lifting.from, lifting.to];
  if (lift.startPosition === 'top') turningPoints.push(lowering.from);
  const values = turningPoints.map(({ progress }) => clamp(progress, 0, 1));
  return Math.round(100 * (Math.max(...values) - Math.min(...values)));
}

/** Returns the figures of a rep. `liftingSpeed` is in standard ranges per second. */
export function measureRep(lift, candidate) {
  const { lifting, lowering } = candidate;
  return {
    romPct: canMeasureRange(lift, lifting.samples) ? measureRomPct(lift, candidate) : null,
    loweringSec: lowering && roundTo(lowering.durationSec, 1),
    liftingSec: roundTo(lifting.durationSec, 1),
    liftingSpeed: roundTo(measureTravel(lifting) / lifting.durationSec, 2),
  };
}
