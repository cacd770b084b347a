import clamp from 'lodash/clamp';
import { roundTo } from '../../../shared/utils/numbers';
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
  const strokes = lift.startPosition === 'top' ? [lowering, lifting] : [lifting];
  const values = strokes.flatMap(({ progressValues }) => progressValues);
  return Math.round(100 * (clamp(Math.max(...values), 0, 1) - clamp(Math.min(...values), 0, 1)));
}

/** Returns the figures of a rep. `liftingSpeed` is in metres per second. */
export function measureRep(lift, candidate) {
  const { lifting, lowering } = candidate;
  return {
    romPct: canMeasureRange(lift, lifting.movingSamples) ? measureRomPct(lift, candidate) : null,
    loweringSec: lowering && roundTo(lowering.durationSec, 1),
    liftingSec: roundTo(lifting.durationSec, 1),
    liftingSpeed: roundTo(lifting.travelM / lifting.durationSec, 2),
  };
}
