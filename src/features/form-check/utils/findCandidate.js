import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { calculateMedian, interpolate } from '../../../shared/utils/signalMath';
import { measureTravelM } from './createStrokeDetector';
import { selectSamples } from './selectSamples';

// Pauses blur both ends of a stroke, so only the middle 80% of its travel is timed. That takes
// 59% of a sinusoidal movement's time and 80% of a uniform one's.
const TIMED_FRACTIONS = range(1, 10).map((tenths) => tenths / 10);
const TIMED_DURATION_SHARE = 0.7;
const MAX_INTERVAL_RATIO = 3;

/** Returns the strokes that complete a rep, in order. */
export function listRepStrokes({ startPosition }, { lifting, lowering }) {
  return startPosition === 'top' ? [lowering, lifting] : [lifting];
}

/** Returns the share of the descent that the rise has made up. It stays low in a failed rep. */
export function measureReturnedShare({ lifting, lowering }) {
  return lifting.travelM / lowering.travelM;
}

function getFraction({ from, to }, { heightM }) {
  return (heightM - from.heightM) / (to.heightM - from.heightM);
}

function findCrossing(stroke, samples, fraction) {
  const index = samples.findIndex((sample) => getFraction(stroke, sample) >= fraction);
  const [before, after] = [samples[index - 1], samples[index]];
  const heightM = interpolate(stroke.from.heightM, stroke.to.heightM, fraction);
  const weight = getFraction({ from: before, to: after }, { heightM });
  return { index, timestampMs: interpolate(before.timestampMs, after.timestampMs, weight) };
}

/** An interval far above the median is a pause, such as in a split stance, and is capped. */
function measureDurationSec(crossings) {
  const intervalsMs = crossings
    .slice(1)
    .map(({ timestampMs }, index) => timestampMs - crossings[index].timestampMs);
  const maxIntervalMs = MAX_INTERVAL_RATIO * calculateMedian(intervalsMs);
  const timedMs = sumBy(intervalsMs, (intervalMs) => Math.min(intervalMs, maxIntervalMs));
  return timedMs / 1000 / TIMED_DURATION_SHARE;
}

/** Returns null when the stroke began to move before the oldest sample of `history`. */
function measureStroke(stroke, history) {
  const { from, to } = stroke;
  const samples = selectSamples(history, from.timestampMs, to.timestampMs);
  const startIndex = samples.findLastIndex(
    (sample) => getFraction(stroke, sample) < TIMED_FRACTIONS[0],
  );
  if (startIndex === -1) return null;

  const laterSamples = samples.slice(startIndex);
  const crossings = TIMED_FRACTIONS.map((fraction) => findCrossing(stroke, laterSamples, fraction));
  return {
    from,
    to,
    direction: stroke.isRising ? 1 : -1,
    progressValues: [from, ...samples].map(({ progress }) => progress),
    movingSamples: laterSamples.slice(0, crossings.at(-1).index + 1),
    travelM: measureTravelM(stroke),
    startMs: crossings[0].timestampMs,
    endMs: crossings.at(-1).timestampMs,
    durationSec: measureDurationSec(crossings),
  };
}

/**
 * Returns the `{ lifting, lowering }` strokes of the latest movement that may be a rep, or null. In
 * a lift that starts at the bottom, `lowering` is null until it begins.
 */
export function findCandidate(lift, strokes, history) {
  const measureAt = (index) => (strokes[index] ? measureStroke(strokes[index], history) : null);
  const liftingIndex = strokes.findLastIndex(({ isRising }) => isRising);
  const lifting = measureAt(liftingIndex);
  if (!lifting) return null;
  if (lift.startPosition === 'bottom') return { lifting, lowering: measureAt(liftingIndex + 1) };

  const lowering = measureAt(liftingIndex - 1);
  return lowering && { lifting, lowering };
}
