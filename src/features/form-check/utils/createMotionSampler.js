import sumBy from 'lodash/sumBy';
import { calculateWeightedMedian } from '../../../shared/utils/signalMath';
import { createMedianFilter } from './filters';
import { findFrameProblem } from './framing';

const LIFTER_WINDOW_MS = 4000;
// The pose's scale fails just when this signal is needed, so heights assume a typical framing.
const NOMINAL_FRAME_HEIGHT_M = 2.2;
const MAX_LOAD_DISTANCE_M = 1.3;
const MIN_CERTAIN_PRESENCE = 0.95;
const MIN_TRACKED_VISIBILITY = 0.7;
// The load is still unless the moving blocks outweigh this.
const STILL_WEIGHT = 0.01;

const sumRisingWeight = (blocks) => sumBy(blocks, ({ speed, weight }) => Math.sign(speed) * weight);

function measureLoadSpeed(blocks) {
  const entries = blocks.map(({ speed, weight }) => ({ value: speed, weight }));
  return calculateWeightedMedian([{ value: 0, weight: STILL_WEIGHT }, ...entries]);
}

function describePose(lift, frame, measurement) {
  const isPresent = frame.presence >= MIN_CERTAIN_PRESENCE;
  return {
    isPresent,
    isTracked: isPresent && measurement?.visibility >= MIN_TRACKED_VISIBILITY,
    isUsable: !findFrameProblem(lift, frame, measurement),
    progress: measurement?.progress,
    poseHeightM: measurement?.heightM,
  };
}

/**
 * Returns a function that follows the load's height by the blocks that move around the lifter.
 * `measurement` is null in a frame without a pose. The first frame must have one.
 */
export function createMotionSampler(lift) {
  const filterShoulderX = createMedianFilter(LIFTER_WINDOW_MS);
  const filterFrameHeightM = createMedianFilter(LIFTER_WINDOW_MS);
  let lifter = null;
  let previousMs = null;
  let heightM = 0;

  return function createSample(frame, measurement) {
    const { timestampMs } = frame;
    if (measurement) {
      lifter = {
        x: filterShoulderX(measurement.joints.shoulder.x, timestampMs),
        frameHeightM: filterFrameHeightM(measurement.frameHeightM, timestampMs),
      };
    }
    const blocks = frame.movingBlocks.filter(
      ({ x }) => Math.abs(x - lifter.x) * lifter.frameHeightM <= MAX_LOAD_DISTANCE_M,
    );
    const elapsedSec = (timestampMs - (previousMs ?? timestampMs)) / 1000;
    const riseM = measureLoadSpeed(blocks) * elapsedSec * NOMINAL_FRAME_HEIGHT_M;
    heightM += riseM;
    previousMs = timestampMs;

    return {
      timestampMs,
      elapsedSec,
      blocks,
      heightM,
      riseM,
      totalWeight: sumBy(blocks, 'weight'),
      risingWeight: sumRisingWeight(blocks),
      ...describePose(lift, frame, measurement),
    };
  };
}
