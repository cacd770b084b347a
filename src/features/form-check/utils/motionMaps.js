// A motion map tells where in the picture a stroke took place. It holds the weight-seconds for
// which each block moved with the stroke, row by row. Movement against the stroke is negative.
import { BLOCK_COUNT } from '../../../shared/utils/blockGrid';
import { selectStrokeSamples } from './selectSamples';

const NOISE_MOTION = 0.003;
const LOWER_PART_SHARE = 0.25;

export function buildMotionMap(stroke, motionHistory) {
  const map = new Float32Array(BLOCK_COUNT);
  for (const { blocks, elapsedSec } of selectStrokeSamples(motionHistory, stroke)) {
    const scale = stroke.direction * elapsedSec;
    for (const { index, speed, weight } of blocks) map[index] += scale * Math.sign(speed) * weight;
  }
  return map;
}

export function sumMotion(map) {
  return map.reduce((sum, motion) => sum + Math.max(0, motion), 0);
}

/** Returns the share of the two maps' movement that they have in common, from 0 to 1. */
export function measureOverlap(firstMap, secondMap) {
  let sharedMotion = 0;
  let totalMotion = NOISE_MOTION;
  for (let index = 0; index < BLOCK_COUNT; index += 1) {
    const first = firstMap[index];
    const second = secondMap[index];
    if (first === 0 && second === 0) continue;
    sharedMotion += Math.max(0, Math.min(first, second));
    totalMotion += Math.max(Math.abs(first), Math.abs(second));
  }
  return sharedMotion / totalMotion;
}

/** Returns the share of the lowest movement in `referenceMap` that `map` has too, from 0 to 1. */
export function measureLowerCoverage(map, referenceMap) {
  const lowerMotion = LOWER_PART_SHARE * sumMotion(referenceMap);
  let sharedMotion = 0;
  let referenceMotion = 0;
  for (let index = BLOCK_COUNT - 1; referenceMotion < lowerMotion; index -= 1) {
    sharedMotion += Math.max(0, Math.min(map[index], referenceMap[index]));
    referenceMotion += Math.max(0, referenceMap[index]);
  }
  return referenceMotion > NOISE_MOTION ? sharedMotion / referenceMotion : 1;
}
