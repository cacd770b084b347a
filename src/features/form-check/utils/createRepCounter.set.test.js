import {
  addBlockMotion,
  addPlateMotion,
  buildSetFrames,
  countFrames,
  getRamp,
  getSetProgress,
  overrideBetween,
} from '../../../../test/poseFixtures';

const buildLoadedSet = (options) => addPlateMotion(buildSetFrames(options));

/** Returns the count at each of `timestampsMs`. */
function listCounts(liftId, frames, timestampsMs) {
  return timestampsMs.map((endMs) => {
    const earlierFrames = frames.filter(({ timestampMs }) => timestampMs < endMs);
    return countFrames(liftId, earlierFrames).reps.length;
  });
}

describe('a rise that repeats a counted rep', () => {
  const squatFrames = buildLoadedSet({ liftId: 'squat', repRanges: [1, 1, 1] });

  test.each([
    ['first', 1000],
    ['last', 5000],
  ])('is counted as the %s rep although its pose stands still', (_, startMs) => {
    const frames = overrideBetween(squatFrames, startMs, startMs + 2000, {
      pose: squatFrames[0].pose,
    });

    expect(countFrames('squat', frames).reps).toHaveLength(3);
  });

  test('is not counted without a descent before it', () => {
    const frames = squatFrames.filter(({ timestampMs }) => timestampMs >= 1650);

    expect(countFrames('squat', frames).reps).toHaveLength(2);
  });

  test('is not counted when it fails a quarter of the way up', () => {
    const getProgress = (ms) =>
      getSetProgress([1, 1], ms) +
      getRamp(ms, 5000, 6000) +
      0.25 * (getRamp(ms, 8000, 8500) - getRamp(ms, 6000, 7000));

    const frames = buildLoadedSet({ liftId: 'squat', getProgress, durationMs: 10_000 });

    expect(countFrames('squat', frames).reps).toHaveLength(2);
  });
});

describe('a rep that differs from the others', () => {
  const benchFrames = buildLoadedSet({ liftId: 'bench-press', repRanges: [1, 1, 1] });

  test('is withdrawn when only the later reps move a plate', () => {
    const frames = overrideBetween(benchFrames, 0, 2900, { movingBlocks: [] });

    expect(listCounts('bench-press', frames, [3000, 5000, 8000])).toEqual([1, 1, 2]);
  });

  test('is ignored when only the earlier reps move a plate', () => {
    const frames = overrideBetween(benchFrames, 4900, Infinity, { movingBlocks: [] });

    expect(listCounts('bench-press', frames, [3000, 5000, 8000])).toEqual([1, 2, 2]);
  });

  test.each(['squat', 'deadlift', 'bench-press'])('is kept when it is a short %s', (liftId) => {
    const frames = buildLoadedSet({ liftId, repRanges: [1, 1, 0.7, 1] });

    expect(countFrames(liftId, frames).reps).toHaveLength(4);
  });

  test('is kept when the phone was knocked before it', () => {
    const shiftBlock = (block) => ({ ...block, index: block.index + 3 });
    const frames = benchFrames.map((frame) =>
      frame.timestampMs < 4900
        ? frame
        : { ...frame, movingBlocks: frame.movingBlocks.map(shiftBlock) },
    );

    expect(countFrames('bench-press', frames).reps).toHaveLength(3);
  });
});

test.each(['squat', 'deadlift'])('a long set of the %s keeps each rep in its order', (liftId) => {
  const repRanges = [1, 0.6, 1, 1, 1, 1, 0.6, 1, 1, 1, 1, 1, 1, 0.6];

  const { reps } = countFrames(liftId, buildLoadedSet({ liftId, repRanges }));

  expect(reps.map(({ romPct }) => romPct === 100)).toEqual(repRanges.map((range) => range === 1));
});

describe('two rises from a deadlift', () => {
  /** The rises begin at 1 s and 5 s. `isLoaded(timestampMs)` tells when the plate moves too. */
  function buildTwoRises({ secondRiseMs = 2000, loweringStartMs = 9000, isLoaded = () => true }) {
    const getProgress = (ms) =>
      getRamp(ms, 1000, 3000) -
      getRamp(ms, 3500, 4500) +
      getRamp(ms, 5000, 5000 + secondRiseMs) -
      getRamp(ms, loweringStartMs, loweringStartMs + 1000);
    const frames = buildSetFrames({ liftId: 'deadlift', getProgress, durationMs: 9000 });
    const unloadedFrames = addBlockMotion(frames, ({ pose }) => pose.left.ear.y - 0.2);
    return addPlateMotion(unloadedFrames).map((frame, index) =>
      isLoaded(frame.timestampMs) ? frame : unloadedFrames[index],
    );
  }

  test('count twice with the plates', () => {
    expect(countFrames('deadlift', buildTwoRises({})).reps).toHaveLength(2);
  });

  test.each([
    ['first', (ms) => ms > 4800],
    ['second', (ms) => ms < 4800],
  ])('count once when the %s leaves the plates on the floor', (_, isLoaded) => {
    const frames = buildTwoRises({ isLoaded, loweringStartMs: 7500 });

    expect(countFrames('deadlift', frames).reps).toHaveLength(1);
  });

  test('count once while a much faster second rise is at the top', () => {
    expect(countFrames('deadlift', buildTwoRises({ secondRiseMs: 500 })).reps).toHaveLength(1);
  });

  test('count twice once a much faster second rise is lowered', () => {
    const frames = buildTwoRises({ secondRiseMs: 500, loweringStartMs: 7000 });

    expect(countFrames('deadlift', frames).reps).toHaveLength(2);
  });
});
