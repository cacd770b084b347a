import { createStableRegionFilter } from './createStableRegionFilter';

const REGION = { x: 0.7, y: 0.6, size: 0.8, rotation: 1.3 };

/** Returns the filter's output after `regions`, which are one second apart. */
function filterRegions(regions) {
  const filterRegion = createStableRegionFilter();
  return regions.map((region, index) => filterRegion(region, 1000 * index)).at(-1);
}

test('returns the median region after two seconds of reliable frames', () => {
  const outlier = { ...REGION, size: 0.4, rotation: -1.8 };

  expect(filterRegions([REGION, REGION, outlier])).toEqual(REGION);
});

test('returns null while unreliable frames interrupt every run', () => {
  expect(filterRegions([REGION, REGION, null, REGION, REGION])).toBeNull();
});

test('keeps the region through three seconds of unreliable frames', () => {
  expect(filterRegions([REGION, REGION, REGION, null, null, null])).toEqual(REGION);
});

test('discards the region after more than three seconds of unreliable frames', () => {
  expect(filterRegions([REGION, REGION, REGION, null, null, null, null])).toBeNull();
});

test('discards the region when the tracker moves to another person', () => {
  expect(filterRegions([REGION, REGION, REGION, { ...REGION, x: 1.4 }])).toBeNull();
});
