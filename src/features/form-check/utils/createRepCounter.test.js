import fc from 'fast-check';
import {
  addPlateMotion,
  buildSetFrames,
  countFrames,
  getRamp,
  mapJoints,
  overrideBetween,
} from '../../../../test/poseFixtures';
import { createRepCounter } from './createRepCounter';
import { LIFTS } from './lifts';

const LIFT_IDS = Object.keys(LIFTS);

const buildThreeReps = (liftId) => buildSetFrames({ liftId, repRanges: [1, 1, 1] });

function changeJoints(frames, getChanges) {
  return frames.map((frame) => ({
    ...frame,
    pose: mapJoints(frame.pose, (joint, name) => getChanges({ ...frame, joint, name })),
  }));
}

describe('counting', () => {
  test.each(LIFT_IDS)('counts three reps of the %s', (liftId) => {
    expect(countFrames(liftId, buildThreeReps(liftId)).reps).toHaveLength(3);
  });

  test('counts any mix of full and short reps at 8 to 30 frames a second', () => {
    const sets = fc.record({
      liftId: fc.constantFrom(...LIFT_IDS),
      repRanges: fc.array(fc.double({ min: 0.7, max: 1.05, noNaN: true }), { maxLength: 4 }),
      fps: fc.integer({ min: 8, max: 30 }),
      yawDeg: fc.integer({ min: 0, max: 359 }),
    });

    fc.assert(
      fc.property(sets, (set) => {
        expect(countFrames(set.liftId, buildSetFrames(set)).reps).toHaveLength(
          set.repRanges.length,
        );
      }),
      { seed: 1, numRuns: 40 },
    );
  });

  test('counts a squat with a three-second pause at the bottom once', () => {
    const getProgress = (ms) => getRamp(ms, 1000, 2000) - getRamp(ms, 5000, 6000);

    const frames = buildSetFrames({ liftId: 'squat', getProgress, durationMs: 8000 });

    expect(countFrames('squat', frames).reps).toHaveLength(1);
  });

  test('counts a deadlift that stalls before the lockout once', () => {
    const getProgress = (ms) => 0.6 * getRamp(ms, 1000, 2000) + 0.4 * getRamp(ms, 4000, 5000);

    const frames = buildSetFrames({ liftId: 'deadlift', getProgress, durationMs: 6000 });

    expect(countFrames('deadlift', frames).reps).toMatchObject([{ romPct: 100 }]);
  });

  test.each(['squat', 'deadlift'])('a %s keeps its figures through a long rest', (liftId) => {
    const frames = buildSetFrames({ liftId, repRanges: [1], durationMs: 25_000 });

    expect(countFrames(liftId, frames).reps).toMatchObject([{ romPct: 100 }]);
  });

  test('rejects an unknown lift', () => {
    expect(() => createRepCounter('plank')).toThrow('received plank');
  });
});

describe('movements that are not reps', () => {
  test('ignores a dip of the knees', () => {
    const frames = buildSetFrames({ liftId: 'squat', repRanges: [0.3, 0.3] });

    expect(countFrames('squat', frames).reps).toEqual([]);
  });

  test('ignores a squat that never comes back up', () => {
    const getProgress = (ms) => getRamp(ms, 1000, 2000);

    const frames = buildSetFrames({ liftId: 'squat', getProgress, durationMs: 5000 });

    expect(countFrames('squat', frames).reps).toEqual([]);
  });

  test('ignores getting under the bar, bracing and unracking it', () => {
    const getProgress = (ms) => 0.58 * (getRamp(ms, 1000, 2000) - getRamp(ms, 5000, 5600));

    const frames = buildSetFrames({ liftId: 'squat', getProgress, durationMs: 7000 });

    expect(countFrames('squat', frames).reps).toEqual([]);
  });

  test('ignores legs that bend while the shoulders keep their place in the picture', () => {
    const frames = changeJoints(buildThreeReps('squat'), ({ name }) =>
      name === 'shoulder' ? { y: 0.4 } : {},
    );

    expect(countFrames('squat', frames).reps).toEqual([]);
  });

  test('ignores squatting while the feet travel', () => {
    const frames = changeJoints(buildThreeReps('squat'), ({ timestampMs, joint }) => ({
      x: joint.x - 0.3 + (timestampMs % 2000) / 3300,
    }));

    expect(countFrames('squat', frames).reps).toEqual([]);
  });

  test.each([
    ['bench-press', 'overhead-press'],
    ['pull-up', 'overhead-press'],
    ['overhead-press', 'bench-press'],
    ['squat', 'romanian-deadlift'],
    ['deadlift', 'squat'],
    ['push-up', 'bench-press'],
  ])('counts no %s during a set of the %s', (liftId, performedLiftId) => {
    expect(countFrames(liftId, buildThreeReps(performedLiftId)).reps).toEqual([]);
  });

  test('takes back the rise of a deadlifter who leaves the bar and walks off', () => {
    const getProgress = (ms) =>
      getRamp(ms, 1000, 2000) - getRamp(ms, 2500, 3500) + getRamp(ms, 4500, 5500);
    const frames = changeJoints(
      buildSetFrames({ liftId: 'deadlift', getProgress, durationMs: 7500 }),
      ({ timestampMs, joint }) => ({ x: joint.x + 0.3 * getRamp(timestampMs, 6000, 7500) }),
    );

    expect(countFrames('deadlift', frames).reps).toHaveLength(1);
  });
});

test('keeps a deadlift whose plates come down while a wrong pose drifts away', () => {
  const getProgress = (ms) => getRamp(ms, 1000, 2000) - getRamp(ms, 3000, 4000);
  const frames = addPlateMotion(
    buildSetFrames({ liftId: 'deadlift', getProgress, durationMs: 6000 }),
  );
  const { pose: lockoutPose } = frames.find(({ timestampMs }) => timestampMs >= 2500);
  const driftingFrames = changeJoints(
    overrideBetween(frames, 2500, Infinity, { pose: lockoutPose }),
    ({ timestampMs, joint }) => ({ x: joint.x + 0.3 * getRamp(timestampMs, 4500, 6000) }),
  );

  expect(countFrames('deadlift', driftingFrames).reps).toHaveLength(1);
});

describe('framing', () => {
  test.each([
    ['dark', { brightness: 0.02 }],
    ['outOfFrame', { pose: null }],
  ])('reports %s and counts nothing for frames with %j', (status, overrides) => {
    const frames = overrideBetween(buildThreeReps('squat'), 0, Infinity, overrides);

    expect(countFrames('squat', frames)).toMatchObject({ status, reps: [] });
  });

  test('reports outOfFrame when the knees are below the frame', () => {
    const frames = changeJoints(buildThreeReps('squat'), ({ joint }) => ({ y: joint.y + 0.5 }));

    expect(countFrames('squat', frames).status).toBe('outOfFrame');
  });

  test('reports outOfPosition for a bench presser who is still standing', () => {
    const frames = buildSetFrames({ liftId: 'curl' });

    expect(countFrames('bench-press', frames).status).toBe('outOfPosition');
  });

  test('waits for the tracking of a person who walks in to settle', () => {
    const frames = buildSetFrames({ liftId: 'squat', durationMs: 2300 });

    const { status } = countFrames('squat', overrideBetween(frames, 0, 2000, { pose: null }));

    expect(status).toBe('outOfFrame');
  });

  test.each(['squat', 'deadlift'])(
    'does not start a %s for a briefly visible pose at the edge',
    (liftId) => {
      const frames = changeJoints(
        buildSetFrames({ liftId, repRanges: [1] }),
        ({ timestampMs, joint }) => ({
          y: joint.y + 0.25,
          visibility: timestampMs < 200 ? 1 : 0.3,
        }),
      );

      expect(countFrames(liftId, frames).status).toBe('outOfFrame');
    },
  );

  test('counts a deadlift that begins in the first frame', () => {
    const getProgress = (ms) => getRamp(ms, 0, 800);
    const frames = buildSetFrames({ liftId: 'deadlift', getProgress, durationMs: 2000 });

    expect(countFrames('deadlift', frames).reps).toHaveLength(1);
  });

  test('counts fast push-ups that never rest at the top', () => {
    const getProgress = (ms) => Math.sin((Math.PI * ms) / 750) ** 2;
    const frames = buildSetFrames({ liftId: 'push-up', getProgress, durationMs: 3250 });

    expect(countFrames('push-up', frames).reps).toHaveLength(4);
  });

  test('drops an interrupted rep and keeps the count', () => {
    const frames = overrideBetween(buildThreeReps('squat'), 3900, 4900, { pose: null });

    expect(countFrames('squat', frames).reps).toHaveLength(2);
  });

  test('keeps a rep through a few lost frames', () => {
    const frames = overrideBetween(addPlateMotion(buildThreeReps('squat')), 3900, 4200, {
      pose: null,
    });

    expect(countFrames('squat', frames).reps).toHaveLength(3);
  });
});
