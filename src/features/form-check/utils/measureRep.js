import clamp from 'lodash/clamp';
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

/** Returns the figures of the strokes that `signal` found. Only the pose gives a range of motion. */
export function measureCandidate(lift, signal, candidate) {
  const { lifting, lowering } = candidate;
  const hasRange = signal === 'pose' && canMeasureRange(lift, candidate);
  return {
    romPct: hasRange ? measureRomPct(lift, candidate) : null,
    loweringSec: lowering && roundTo(lowering.durationSec, 1),
    liftingSec: roundTo(lifting.durationSec, 1),
    liftingSpeeds: { [signal]: roundTo(lifting.travelM / lifting.durationSec, 2) },
  };
}

/**
 * Returns the figures of a rep from those of the signals that counted it. `liftingSpeeds` has metres
 * per second for each, because perspective gives the two signals different scales.
 */
export function mergeFigures({ pose, motion }) {
  return {
    ...(motion ?? pose).figures,
    romPct: pose?.figures.romPct ?? null,
    liftingSpeeds: { ...pose?.figures.liftingSpeeds, ...motion?.figures.liftingSpeeds },
  };
}
