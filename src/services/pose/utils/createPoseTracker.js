import maxBy from 'lodash/maxBy';
import partition from 'lodash/partition';
import { createPictureAnalyzer } from './createPictureAnalyzer';
import { createStableRegionFilter } from './createStableRegionFilter';
import { decodeDetections, DETECTOR_INPUT_SIZE_PX } from './decodeDetections';
import { decodeLandmarks, LANDMARK_INPUT_SIZE_PX } from './decodeLandmarks';
import { getCenteredRegion, isSamePerson } from './regions';

const MIN_RELIABLE_PRESENCE = 0.95;
const MAX_LYING_HIP_Y = 0.9;
const LYING_ROTATION = 1.4;
const LYING_REGION_SCALE = 1.2;
const REGION_TIMEOUT_MS = 500;
const RETRY_INTERVAL_MS = 120;
const SEARCH_INTERVAL_MS = 1000;
const SWITCH_SCORE_RATIO = 1.25;
const UNRELIABLE_SCORE_WEIGHT = 0.4;

/**
 * Follows one person through the frames that `readFrameRegion(region, sizePx)` supplies.
 * Until `target.isLocked()`, it moves to whoever is larger, nearer the centre and
 * `target.isInPosture(pose)`. `readLuminance()` supplies the whole frame as a LUMINANCE_GRID.
 */
export function createPoseTracker({ readFrameRegion, readLuminance, models, aspectRatio, target }) {
  const outerRegion = getCenteredRegion(aspectRatio, Math.max(aspectRatio, 1));
  const analyzePicture = createPictureAnalyzer({ readLuminance, aspectRatio });
  const filterRegion = createStableRegionFilter();
  let headSide = -1;
  let stableRegion = null;
  let trackedRegion = null;
  let trackedMs = -Infinity;
  let retryMs = -Infinity;
  let searchMs = -Infinity;

  async function estimatePose(region) {
    return decodeLandmarks(
      await models.runLandmarks(readFrameRegion(region, LANDMARK_INPUT_SIZE_PX)),
      region,
    );
  }

  async function detectPeople() {
    const outputs = await models.runDetector(readFrameRegion(outerRegion, DETECTOR_INPUT_SIZE_PX));
    return decodeDetections(outputs, outerRegion);
  }

  function estimateBestDetection(detections) {
    return detections.length > 0 ? estimatePose(maxBy(detections, 'scoreLogit').region) : null;
  }

  function isReliable(estimate) {
    return estimate?.presence >= MIN_RELIABLE_PRESENCE && target.isInPosture(estimate.pose);
  }

  function scoreEstimate(estimate) {
    const { x, size } = estimate.region;
    const centrality = 1 - Math.abs(x / aspectRatio - 0.5);
    return size * centrality * (isReliable(estimate) ? 1 : UNRELIABLE_SCORE_WEIGHT);
  }

  /** In an upright crop the model reads a lying person as seated. The head is on either side. */
  function guessLyingRegion() {
    headSide = -headSide;
    const size = LYING_REGION_SCALE * trackedRegion.size;
    return { ...trackedRegion, size, rotation: headSide * LYING_ROTATION };
  }

  /** A stationary torso is still in `stableRegion`, wherever wrong poses have moved the crop. */
  async function estimateTrackedPose() {
    const estimate = await estimatePose(trackedRegion);
    // A crop on its side would also turn the head and shoulders of someone at the phone into a body.
    const areHipsInFrame = trackedRegion.y <= MAX_LYING_HIP_Y;
    if (!target.isLying || !areHipsInFrame || isReliable(estimate)) return estimate;

    const fallbackEstimate = await estimatePose(stableRegion ?? guessLyingRegion());
    return isReliable(fallbackEstimate) ? fallbackEstimate : estimate;
  }

  /** A wrong pose yields a crop that confirms it, so an unreliable track is detected afresh. */
  async function improveEstimate(estimate) {
    const shouldRedetect = !isReliable(estimate);
    const canChangePerson = !target.isLocked();
    if (!shouldRedetect && !canChangePerson) return estimate;

    const [ownDetections, otherDetections] = partition(await detectPeople(), ({ region }) =>
      isSamePerson(region, trackedRegion),
    );
    const alternatives = [
      shouldRedetect && (await estimateBestDetection(ownDetections)),
      canChangePerson && (await estimateBestDetection(otherDetections)),
    ];
    const alternative = maxBy(alternatives.filter(Boolean), scoreEstimate);
    if (!estimate) return alternative;
    const shouldSwitch =
      isReliable(alternative) &&
      scoreEstimate(alternative) > SWITCH_SCORE_RATIO * scoreEstimate(estimate);
    return shouldSwitch ? alternative : estimate;
  }

  async function findPerson(timestampMs) {
    // A second crop or the detector doubles a frame's cost at least, so most frames get neither.
    if (timestampMs - retryMs < RETRY_INTERVAL_MS)
      return trackedRegion && estimatePose(trackedRegion);
    retryMs = timestampMs;
    if (!trackedRegion) return estimateBestDetection(await detectPeople());

    const estimate = await estimateTrackedPose();
    if (estimate && timestampMs - searchMs < SEARCH_INTERVAL_MS) return estimate;
    searchMs = timestampMs;
    return improveEstimate(estimate);
  }

  /** Returns the frame's pose and movement. Without a person, `pose` is null and `presence` is 0. */
  async function trackFrame(timestampMs) {
    const picture = analyzePicture(timestampMs);
    const estimate = await findPerson(timestampMs);
    if (estimate) {
      // The region is not smoothed: the model leans towards its crop, so any lag compounds.
      trackedRegion = estimate.region;
      trackedMs = timestampMs;
    } else if (timestampMs - trackedMs > REGION_TIMEOUT_MS) {
      trackedRegion = null;
    }
    if (target.isLying)
      stableRegion = filterRegion(isReliable(estimate) ? estimate.region : null, timestampMs);
    const { pose = null, presence = 0 } = estimate ?? {};
    return { ...picture, timestampMs, aspectRatio, pose, presence };
  }

  return { trackFrame };
}
