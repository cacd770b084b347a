import fc from 'fast-check';
import {
  addPlateMotion,
  buildSetFrames,
  countFrames,
  getRamp,
  overrideBetween,
} from '../../../../test/poseFixtures';

const buildThreeReps = (liftId, fps) => buildSetFrames({ liftId, repRanges: [1, 1, 1], fps });

/** Freezes the pose, as the model reports it for a lifter behind a plate or at rest. */
function freezePose(frames, presence) {
  return overrideBetween(frames, 0, Infinity, { pose: frames[0].pose, presence });
}

test.each(['squat', 'deadlift', 'bench-press'])(
  'counts a %s that both signals see once',
  (liftId) => {
    const { reps } = countFrames(liftId, addPlateMotion(buildThreeReps(liftId)));

    const signalsByRep = reps.map(({ liftingSpeeds }) => Object.keys(liftingSpeeds).sort());
    expect(signalsByRep).toEqual(Array(3).fill(['motion', 'pose']));
  },
);

describe('when a plate hides the lifter', () => {
  const buildHiddenSet = (liftId, fps) =>
    freezePose(addPlateMotion(buildThreeReps(liftId, fps)), 0.6);

  test.each([
    ['squat', 8],
    ['squat', 30],
    ['bench-press', 15],
  ])('counts the %s from the plate at %i frames a second', (liftId, fps) => {
    expect(countFrames(liftId, buildHiddenSet(liftId, fps)).reps).toHaveLength(3);
  });

  test('counts a distant bench press whose plate moves little of the picture', () => {
    const frames = freezePose(addPlateMotion(buildThreeReps('bench-press'), 0.1), 0.6);

    expect(countFrames('bench-press', frames).reps).toHaveLength(3);
  });

  test('reports no range of motion', () => {
    expect(countFrames('squat', buildHiddenSet('squat')).reps[0].romPct).toBeNull();
  });

  test('reports no range of motion from an uncertain pose that follows the plate', () => {
    const frames = overrideBetween(addPlateMotion(buildThreeReps('squat')), 0, Infinity, {
      presence: 0.8,
    });

    expect(countFrames('squat', frames).reps[0].romPct).toBeNull();
  });

  test('keeps a rep in which the model loses the lifter for over a second', () => {
    const frames = overrideBetween(addPlateMotion(buildThreeReps('squat')), 3400, 4500, {
      pose: null,
    });

    expect(countFrames('squat', frames).reps).toHaveLength(3);
  });
});

test('keeps a bench press for most of which the tracker follows the spotter', () => {
  const [{ pose: standingPose }] = buildSetFrames({ liftId: 'curl' });
  const frames = overrideBetween(addPlateMotion(buildThreeReps('bench-press')), 3200, 4100, {
    pose: standingPose,
  });

  expect(countFrames('bench-press', frames).reps[1].liftingSpeeds).toHaveProperty('motion');
});

test('counts each squat once, whichever short spans of its pose are lost or uncertain', () => {
  const faults = fc.array(
    fc.record({
      startMs: fc.integer({ min: 500, max: 7500 }),
      overrides: fc.constantFrom({ pose: null, presence: 0 }, { presence: 0.6 }),
    }),
    { maxLength: 5 },
  );
  const squatFrames = addPlateMotion(buildThreeReps('squat'));

  fc.assert(
    fc.property(faults, (faultList) => {
      const frames = faultList.reduce(
        (result, { startMs, overrides }) =>
          overrideBetween(result, startMs, startMs + 200, overrides),
        squatFrames,
      );
      expect(countFrames('squat', frames).reps).toHaveLength(3);
    }),
    { seed: 1, numRuns: 50 },
  );
});

describe('a rise that repeats a counted rep', () => {
  const squatFrames = addPlateMotion(buildThreeReps('squat'));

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
    const frames = squatFrames.filter(({ timestampMs }) => timestampMs >= 1600);

    expect(countFrames('squat', frames).reps).toHaveLength(2);
  });
});

describe('movements that are not reps', () => {
  const squatFrames = addPlateMotion(buildThreeReps('squat'));

  test("ignores someone else's plate beside a lifter who is seen to stand still", () => {
    expect(countFrames('squat', freezePose(squatFrames, 1)).reps).toEqual([]);
  });

  test.each([{ pose: null }, { brightness: 0.02 }])(
    'ignores a moving plate once frames have %j',
    (overrides) => {
      const frames = overrideBetween(squatFrames, 500, Infinity, overrides);

      expect(countFrames('squat', frames).reps).toEqual([]);
    },
  );

  test('ignores a certain pose that moves without the plate of the earlier reps', () => {
    const frames = overrideBetween(squatFrames, 4900, Infinity, { movingBlocks: [] });

    expect(countFrames('squat', frames).reps).toHaveLength(2);
  });

  test('ignores a certain lying pose that rises while the picture moves down', () => {
    const movingBlocks = [{ x: 0.4, y: 0.5, speed: -0.3, weight: 1 }];
    const frames = overrideBetween(buildThreeReps('bench-press'), 0, Infinity, { movingBlocks });

    expect(countFrames('bench-press', frames).reps).toEqual([]);
  });

  test('ignores a descent far shorter than the previous rep, as into the rack', () => {
    const getProgress = (ms) =>
      2 * (getRamp(ms, 1000, 2000) - getRamp(ms, 2000, 3000)) +
      0.8 * (getRamp(ms, 4000, 4500) - getRamp(ms, 5000, 5500));
    const frames = buildSetFrames({ liftId: 'bench-press', durationMs: 7000 }).map((frame) => {
      const speed = 10 * (getProgress(frame.timestampMs - 10) - getProgress(frame.timestampMs));
      return { ...frame, presence: 0.6, movingBlocks: [{ x: 0.3, y: 0.5, speed, weight: 1 }] };
    });

    expect(countFrames('bench-press', frames).reps).toHaveLength(1);
  });

  test('ignores an uncertain pose that moves in a still picture', () => {
    const frames = overrideBetween(buildThreeReps('squat'), 0, Infinity, { presence: 0.6 });

    expect(countFrames('squat', frames).reps).toEqual([]);
  });
});

describe('after a deadlift', () => {
  function buildTwoRises({ secondRiseMs, loweringStartMs = 9000 }) {
    const getProgress = (ms) =>
      getRamp(ms, 1000, 3000) -
      getRamp(ms, 3500, 4500) +
      getRamp(ms, 5000, 5000 + secondRiseMs) -
      getRamp(ms, loweringStartMs, loweringStartMs + 1000);
    return addPlateMotion(buildSetFrames({ liftId: 'deadlift', getProgress, durationMs: 9000 }));
  }

  test('ignores standing up without the plates', () => {
    const frames = overrideBetween(buildTwoRises({ secondRiseMs: 2000 }), 4800, Infinity, {
      movingBlocks: [],
    });

    expect(countFrames('deadlift', frames).reps).toHaveLength(1);
  });

  test('ignores a rise that moves a third as much below the hands', () => {
    const loadedFrames = buildTwoRises({ secondRiseMs: 2000 });
    const frames = addPlateMotion(loadedFrames, 0.3).map((frame, index) =>
      frame.timestampMs < 4800 ? loadedFrames[index] : frame,
    );

    expect(countFrames('deadlift', frames).reps).toHaveLength(1);
  });

  test('does not count a much faster rise at the top', () => {
    expect(countFrames('deadlift', buildTwoRises({ secondRiseMs: 600 })).reps).toHaveLength(1);
  });

  test('counts a much faster rise once the plates come down', () => {
    const frames = buildTwoRises({ secondRiseMs: 600, loweringStartMs: 7000 });

    expect(countFrames('deadlift', frames).reps).toHaveLength(2);
  });
});
