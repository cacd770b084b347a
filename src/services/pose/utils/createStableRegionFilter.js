import mapValues from 'lodash/mapValues';
import { calculateMedian } from '../../../shared/utils/signalMath';
import { isSamePerson } from './regions';

const MIN_STABLE_DURATION_MS = 2000;
const STABLE_REGION_TIMEOUT_MS = 3000;

function calculateMedianRegion(regions) {
  return mapValues(regions[0], (_, key) => calculateMedian(regions.map((region) => region[key])));
}

/**
 * Returns a function that takes each frame's `region`, which is null when tracking was unreliable.
 * It returns the median region of the same person's latest uninterrupted run of frames, or null.
 */
export function createStableRegionFilter() {
  let run = null;
  let stableRegion = null;
  let lastReliableMs = -Infinity;

  function extendRun(region, timestampMs) {
    run ??= { startMs: timestampMs, regions: [] };
    run.regions.push(region);
    if (timestampMs - run.startMs < MIN_STABLE_DURATION_MS) return;
    stableRegion = calculateMedianRegion(run.regions);
    run = null;
  }

  return function filterRegion(region, timestampMs) {
    if (region) {
      lastReliableMs = timestampMs;
      extendRun(region, timestampMs);
      if (stableRegion && !isSamePerson(region, stableRegion)) stableRegion = null;
    } else {
      run = null;
      if (timestampMs - lastReliableMs > STABLE_REGION_TIMEOUT_MS) stableRegion = null;
    }
    return stableRegion;
  };
}
