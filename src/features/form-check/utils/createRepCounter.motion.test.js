import fc from 'fast-check';
import {
  addPlateMotion,
  buildSetFrames,
  countFrames,
  getRamp,
  getSetProgress,
  mapJoints,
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
    ['row', 15],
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

describe('when the tracker follows a standing person whose hands go with the plate', () => {
  function countBenchPresses({ standingFromMs }) {
    const standingFrames = buildSetFrames({
      liftId: 'curl',
      repRanges: [1, 1, 1],
      getProgress: (ms) => 1 - getSetProgress([1, 1, 1], ms),
    });
    const frames = addPlateMotion(buildThreeReps('bench-press')).map((frame, index) =>
      frame.timestampMs < standingFromMs ? frame : { ...frame, pose: standingFrames[index].pose },
    );
    return countFrames('bench-press', frames).reps.length;
  }

  test('counts the bench presses of a lifter who was seen lying down', () => {
    expect(countBenchPresses({ standingFromMs: 500 })).toBe(3);
  });

  test('counts no bench press before anyone has lain down', () => {
    expect(countBenchPresses({ standingFromMs: 0 })).toBe(0);
  });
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

describe('movements that are not reps', () => {
  const squatFrames = addPlateMotion(buildThreeReps('squat'));

  test("ignores someone else's plate beside a lifter who is seen to stand still", () => {
    expect(countFrames('squat', freezePose(squatFrames, 1)).reps).toEqual([]);
  });

  test('ignores the gestures of someone who stands still with the knees out of view', () => {
    const pose = mapJoints(squatFrames[0].pose, (_, name) => ({
      visibility: name === 'knee' ? 0.2 : 1,
    }));

    const frames = overrideBetween(squatFrames, 0, Infinity, { pose });

    expect(countFrames('squat', frames).reps).toEqual([]);
  });

  test.each([{ pose: null }, { brightness: 0.02 }])(
    'ignores a moving plate once frames have %j',
    (overrides) => {
      const frames = overrideBetween(squatFrames, 500, Infinity, overrides);

      expect(countFrames('squat', frames).reps).toEqual([]);
    },
  );

  test('ignores a certain pose that jumps to the chest and back in a still picture', () => {
    const [{ pose }] = buildSetFrames({ liftId: 'bench-press', getProgress: () => 1 });
    const restFrames = buildSetFrames({ liftId: 'bench-press', durationMs: 4000 });

    const frames = overrideBetween(restFrames, 1000, 2000, { pose });

    expect(countFrames('bench-press', frames).reps).toEqual([]);
  });

  test('ignores a descent in one part of the picture and a rise in another', () => {
    const frames = freezePose(squatFrames, 0.6).map((frame) => ({
      ...frame,
      movingBlocks: frame.movingBlocks.map((block) =>
        block.speed > 0 ? { ...block, index: block.index + 1 } : block,
      ),
    }));

    expect(countFrames('squat', frames).reps).toEqual([]);
  });

  test('ignores lying down and sitting up five seconds later', () => {
    const getProgress = (ms) => getRamp(ms, 1000, 2000) - getRamp(ms, 7000, 8000);
    const frames = buildSetFrames({ liftId: 'bench-press', getProgress, durationMs: 9000 });

    expect(countFrames('bench-press', freezePose(addPlateMotion(frames), 0.6)).reps).toEqual([]);
  });

  test('ignores an uncertain pose that moves in a still picture', () => {
    const frames = overrideBetween(buildThreeReps('squat'), 0, Infinity, { presence: 0.6 });

    expect(countFrames('squat', frames).reps).toEqual([]);
  });
});
