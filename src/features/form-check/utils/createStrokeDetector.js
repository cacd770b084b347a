const MIN_TRAVEL = 0.3;
const MIN_REVERSAL_FRACTION = 0.35;
const RETAINED_STROKE_COUNT = 3;

export function measureTravel({ from, to }) {
  return Math.abs(to.position - from.position);
}

/**
 * Returns a function that takes consecutive samples and returns the latest strokes, oldest first.
 * A stroke runs `from` one turning point `to` the next, and its `direction` is 1 away from the
 * start position and -1 back to it. The last stroke is extended in place until the motion reverses.
 */
export function createStrokeDetector() {
  let strokes = [];
  let minSample = null;
  let maxSample = null;

  function startStroke(stroke, minTravel) {
    if (measureTravel(stroke) < minTravel) return;
    const direction = Math.sign(stroke.to.position - stroke.from.position);
    strokes = [...strokes, { ...stroke, direction }].slice(-RETAINED_STROKE_COUNT);
  }

  function detectFirstStroke(sample) {
    if (!minSample || sample.position <= minSample.position) minSample = sample;
    if (!maxSample || sample.position >= maxSample.position) maxSample = sample;
    startStroke({ from: sample === maxSample ? minSample : maxSample, to: sample }, MIN_TRAVEL);
  }

  function continueStroke(stroke, sample) {
    if (stroke.direction * (sample.position - stroke.to.position) > 0) {
      stroke.to = sample;
      return;
    }
    const minTravel = Math.max(MIN_TRAVEL, MIN_REVERSAL_FRACTION * measureTravel(stroke));
    startStroke({ from: stroke.to, to: sample }, minTravel);
  }

  return function detectStrokes(sample) {
    if (strokes.length === 0) detectFirstStroke(sample);
    else continueStroke(strokes.at(-1), sample);
    return strokes;
  };
}
