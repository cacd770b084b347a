import { LANDMARK_INDEXES } from '../src/services/pose/utils/decodeLandmarks';
import { drawLuminanceGrid } from './drawLuminanceGrid';

const ANCHOR_COUNT = 2254;
const LANDMARK_COUNT = 39;
const HEAD_TOP_TORSO_LENGTHS = 1.7;
const MAX_HIP_OFFSET = 0.2;
const CERTAIN_LOGIT = 8;

function getAlignmentPoints({ left: { hip, shoulder } }) {
  const extend = (axis) => hip[axis] + HEAD_TOP_TORSO_LENGTHS * (shoulder[axis] - hip[axis]);
  return [hip, { x: extend('x'), y: extend('y') }];
}

/**
 * Stands in for the camera and BlazePose. The models answer with the tensors that encode the people
 * given to `setPoses`, as seen in the region that was read last. The first scores highest.
 */
export function createFakePoseModels() {
  let poses = [];
  let region = null;
  const inputsBySize = {};

  function projectToRegion({ x, y }) {
    const deltaX = (x - region.x) / region.size;
    const deltaY = (y - region.y) / region.size;
    const [cosine, sine] = [Math.cos(region.rotation), Math.sin(region.rotation)];
    return [0.5 + deltaX * cosine + deltaY * sine, 0.5 - deltaX * sine + deltaY * cosine];
  }

  function readFrameRegion(nextRegion, sizePx) {
    region = nextRegion;
    inputsBySize[sizePx] ??= new Uint8Array(4 * sizePx ** 2);
    return inputsBySize[sizePx];
  }

  async function runDetector() {
    const boxes = new Float32Array(12 * ANCHOR_COUNT);
    const scoreLogits = new Float32Array(ANCHOR_COUNT).fill(-CERTAIN_LOGIT);
    poses.forEach((pose, index) => {
      // The last six anchors are at the centre of the last cell of the 7×7 grid.
      const anchorIndex = ANCHOR_COUNT - 1 - index;
      const keypoints = getAlignmentPoints(pose).flatMap(projectToRegion);
      boxes.set(
        keypoints.map((value) => 224 * (value - 6.5 / 7)),
        12 * anchorIndex + 4,
      );
      scoreLogits[anchorIndex] = CERTAIN_LOGIT - index;
    });
    return [boxes, scoreLogits];
  }

  async function runLandmarks() {
    const landmarks = new Float32Array(5 * LANDMARK_COUNT);
    const worldLandmarks = new Float32Array(3 * LANDMARK_COUNT);
    const pose = poses.find(({ left }) =>
      projectToRegion(left.hip).every((value) => Math.abs(value - 0.5) < MAX_HIP_OFFSET),
    );
    if (!pose) return [landmarks, [0], worldLandmarks];

    function encodePoint(point, index) {
      const [x, y] = projectToRegion(point);
      landmarks.set([256 * x, 256 * y, 0, CERTAIN_LOGIT], 5 * index);
    }

    const [cosine, sine] = [Math.cos(region.rotation), Math.sin(region.rotation)];
    for (const [side, indexes] of Object.entries(LANDMARK_INDEXES)) {
      for (const [name, index] of Object.entries(indexes)) {
        const { x, y, z } = pose[side][name].world;
        encodePoint(pose[side][name], index);
        worldLandmarks.set([x * cosine + y * sine, y * cosine - x * sine, z], 3 * index);
      }
    }
    getAlignmentPoints(pose).forEach((point, index) => encodePoint(point, 33 + index));
    return [landmarks, [1], worldLandmarks];
  }

  function setPoses(nextPoses) {
    poses = nextPoses;
  }

  function readLuminance() {
    return drawLuminanceGrid({ plateY: poses[0]?.left.shoulder.y });
  }

  return { readFrameRegion, readLuminance, models: { runDetector, runLandmarks }, setPoses };
}
