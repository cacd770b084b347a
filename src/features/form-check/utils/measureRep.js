import clamp from 'lodash/clamp';
import mapValues from 'lodash/mapValues';
import meanBy from 'lodash/meanBy';
import { roundTo } from '../../../shared/utils/numbers';
import { calculateMedian } from '../../../shared/utils/signalMath';
import { listRepStrokes } from './findCandidate';

const MIN_MEASURABLE_PRESENCE = 0.96;
const MIN_MEASURABLE_VISIBILITY = 0.6;
const MIN_SIDE_VIEW_ANGLE_DEG = 20;

/** Behind a plate the model still reports visible joints, but its `presence` wavers. */
function canMeasureRange(lift, candidate) {
  const samples = listRepStrokes(lift, candidate).flatMap(({ movingSamples }) => movingSamples);
  const getMedian = (field) => calculateMedian(samples.map((sample) => sample[field]));
  return (
    meanBy(samples, 'presence') >= MIN_MEASURABLE_PRESENCE &&
    getMedian('visibility') >= MIN_MEASURABLE_VISIBILITY &&
    (!lift.isSideViewRequired || getMedian('viewAngleDeg') >= MIN_SIDE_VIEW_ANGLE_DEG)
  );
}

/** Returns the share of the standard that the rep covered. Movement beyond it adds nothing. */
function measureRomPct(lift, candidate) {
  const values = listRepStrokes(lift, candidate).flatMap(({ progressValues }) => progressValues);
  return Math.round(100 * (clamp(Math.max(...values), 0, 1) - clamp(Math.min(...values), 0, 1)));
}

const measureLiftingSpeed = ({ lifting }) => roundTo(lifting.travelM / lifting.durationSec, 2);

/**
 * Returns the figures of a rep from the `candidates` of the signals that counted it. `liftingSpeeds`
 * has metres per second for each, because perspective gives the two signals different scales.
 */
export function measureRep(lift, candidates) {
  const { pose, motion } = candidates;
  const { lifting, lowering } = motion ?? pose;
  const hasRange = pose && canMeasureRange(lift, pose);
  return {
    romPct: hasRange ? measureRomPct(lift, pose) : null,
    loweringSec: lowering && roundTo(lowering.durationSec, 1),
    liftingSec: roundTo(lifting.durationSec, 1),
    liftingSpeeds: mapValues(candidates, measureLiftingSpeed),
  };
}
