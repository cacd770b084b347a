import clamp from 'lodash/clamp';

const MIN_REVERSAL_FRACTION = 0.3;
// Getting into position can be a far longer stroke than the reps that follow it.
const MAX_REVERSAL_RATIO = 2;
const RETAINED_STROKE_COUNT = 3;

export function measureTravelM({ from, to }) {
  return Math.abs(to.heightM - from.heightM);
}

/**
 * Returns a function that takes consecutive samples and returns the latest strokes, oldest first.
 * A stroke is `{ from, to, isRising }` between two turning points of the load's height. The last
 * stroke is extended in place until the movement reverses by at least `minTravelM`.
 */
export function createStrokeDetector(minTravelM) {
  let strokes = [];
  let lowestSample = null;
  let highestSample = null;

  function startStroke(from, to, requiredTravelM) {
    const stroke = { from, to, isRising: to.heightM > from.heightM };
    if (measureTravelM(stroke) >= requiredTravelM)
      strokes = [...strokes, stroke].slice(-RETAINED_STROKE_COUNT);
  }

  function detectFirstStroke(sample) {
    if (!lowestSample || sample.heightM <= lowestSample.heightM) lowestSample = sample;
    if (!highestSample || sample.heightM >= highestSample.heightM) highestSample = sample;
    startStroke(sample === highestSample ? lowestSample : highestSample, sample, minTravelM);
  }

  function continueStroke(stroke, sample) {
    const riseM = sample.heightM - stroke.to.heightM;
    const reversalM = clamp(
      MIN_REVERSAL_FRACTION * measureTravelM(stroke),
      minTravelM,
      MAX_REVERSAL_RATIO * minTravelM,
    );
    if (stroke.isRising ? riseM > 0 : riseM < 0) stroke.to = sample;
    else startStroke(stroke.to, sample, reversalM);
  }

  return function detectStrokes(sample) {
    if (strokes.length === 0) detectFirstStroke(sample);
    else continueStroke(strokes.at(-1), sample);
    return strokes;
  };
}
