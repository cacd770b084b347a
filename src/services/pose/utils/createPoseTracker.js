import maxBy from 'lodash/maxBy';
import mean from 'lodash/mean';
import { decodeDetections, DETECTOR_INPUT } from './decodeDetections';
import { decodeLandmarks, LANDMARK_INPUT } from './decodeLandmarks';
import { getCenteredRegion, isSamePerson } from './regions';

const BRIGHTNESS_INPUT = { sizePx: 16, normalizationMin: 0 };
const CONFIDENT_PRESENCE = 0.95;
const REGION_TIMEOUT_MS = 500;
const SEARCH_INTERVAL_MS = 1000;
const SWITCH_SCORE_RATIO = 1.25;
const OUT_OF_POSTURE_WEIGHT = 0.4;

/**
 * Follows one person through the frames that `readFrameRegion(region, sizePx, normalizationMin)`
 * supplies. Until `target.isLocked()`, it moves to whoever is larger, nearer the centre and
 * `target.isInPosture(pose)`.
 */
export function createPoseTracker({ readFrameRegion, models, aspectRatio, target }) {
  const outerRegion = getCenteredRegion(aspectRatio, Math.max(aspectRatio, 1));
  const innerRegion = getCenteredRegion(aspectRatio, Math.min(aspectRatio, 1));
  let trackedRegion = null;
  let trackedMs = -Infinity;
  let searchMs = -Infinity;

  function readInput(region, { sizePx, normalizationMin }) {
    return readFrameRegion(region, sizePx, normalizationMin);
  }

  async function estimatePose(region) {
    return decodeLandmarks(await models.runLandmarks(readInput(region, LANDMARK_INPUT)), region);
  }

  async function detectPose(isRegionAllowed) {
    const outputs = await models.runDetector(readInput(outerRegion, DETECTOR_INPUT));
    const detection = maxBy(
      decodeDetections(outputs, outerRegion).filter(({ region }) => isRegionAllowed(region)),
      'scoreLogit',
    );
    return detection ? estimatePose(detection.region) : null;
  }

  function scoreEstimate({ pose, region }) {
    const centrality = 1 - Math.abs(region.x / aspectRatio - 0.5);
    return region.size * centrality * (target.isInPosture(pose) ? 1 : OUT_OF_POSTURE_WEIGHT);
  }

  async function selectBestPerson(estimate) {
    const other = await detectPose((region) => !isSamePerson(region, estimate.region));
    const isOtherBetter =
      other?.presence >= CONFIDENT_PRESENCE &&
      scoreEstimate(other) > SWITCH_SCORE_RATIO * scoreEstimate(estimate);
    return isOtherBetter ? other : estimate;
  }

  async function findPerson(timestampMs) {
    if (!trackedRegion) return detectPose(() => true);

    const estimate = await estimatePose(trackedRegion);
    if (!estimate)
      return detectPose((region) => !target.isLocked() || isSamePerson(region, trackedRegion));
    if (target.isLocked() || timestampMs - searchMs < SEARCH_INTERVAL_MS) return estimate;

    searchMs = timestampMs;
    return selectBestPerson(estimate);
  }

  /** Returns `{ timestampMs, aspectRatio, brightness, pose }`. `pose` is null without a person. */
  async function trackFrame(timestampMs) {
    const brightness = mean(readInput(innerRegion, BRIGHTNESS_INPUT));
    const estimate = await findPerson(timestampMs);
    if (estimate) {
      // The region is not smoothed: the model leans towards its crop, so any lag compounds.
      trackedRegion = estimate.region;
      trackedMs = timestampMs;
    } else if (timestampMs - trackedMs > REGION_TIMEOUT_MS) {
      trackedRegion = null;
    }
    return { timestampMs, aspectRatio, brightness, pose: estimate?.pose ?? null };
  }

  return { trackFrame };
}
