import sum from 'lodash/sum';
import { roundTo } from '../../../shared/utils/numbers';

export const PLATE_SIZES = {
  kg: [25, 20, 15, 10, 5, 2.5, 1.25, 0.5, 0.25],
  lb: [55, 45, 35, 25, 10, 5, 2.5, 1.25],
};

// Every plate size is a whole number of quarters.
const QUARTERS_PER_UNIT = 4;

/** Returns the fewest plates for each total in quarters, or undefined where none adds up to it. */
function listPlateCombinations(maxQuarters, plates) {
  const descendingPlates = [...plates].sort((first, second) => second - first);
  const combinations = [[]];
  for (let quarters = 1; quarters <= maxQuarters; quarters += 1) {
    for (const plate of descendingPlates) {
      const others = combinations[quarters - plate * QUARTERS_PER_UNIT];
      const bestCount = combinations[quarters]?.length ?? Infinity;
      if (others && others.length + 1 < bestCount) combinations[quarters] = [plate, ...others];
    }
  }
  return combinations;
}

/**
 * Returns the fewest `platesPerSide`, heaviest first, that come closest to `weight` from below, and
 * the `remainder` that they leave. The remainder is negative for a weight below the bar.
 */
export function calculatePlates(weight, { barWeight, plates }) {
  const sideQuarters = Math.floor(roundTo(((weight - barWeight) / 2) * QUARTERS_PER_UNIT, 3));
  const platesPerSide = listPlateCombinations(sideQuarters, plates).at(-1);
  return { platesPerSide, remainder: roundTo(weight - barWeight - 2 * sum(platesPerSide), 2) };
}
