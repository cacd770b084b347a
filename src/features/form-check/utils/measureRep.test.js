import clamp from 'lodash/clamp';
import { buildSetFrames, countFrames } from '../../../../test/poseFixtures';
import { LIFTS } from './lifts';

// The synthetic lifter's thigh is then 60° from vertical, so the hips are half-way down to the knees.
const HALF_SQUAT_RANGE = 60 / 92;

function measureReps(options) {
  return countFrames(options.liftId, buildSetFrames(options)).reps;
}

function getEasedRamp(timestampMs, startMs, endMs) {
  return Math.sin((Math.PI / 2) * clamp((timestampMs - startMs) / (endMs - startMs), 0, 1)) ** 2;
}

test.each(Object.keys(LIFTS))('a full %s reads 100%%', (liftId) => {
  expect(measureReps({ liftId, repRanges: [1] })).toMatchObject([{ romPct: 100 }]);
});

test('a set of half squats reads as half', () => {
  const reps = measureReps({ liftId: 'squat', repRanges: [HALF_SQUAT_RANGE, HALF_SQUAT_RANGE] });

  expect(reps).toMatchObject([
    { romPct: expect.closeTo(50, -1) },
    { romPct: expect.closeTo(50, -1) },
  ]);
});

test('a squat below parallel reads 100%', () => {
  expect(measureReps({ liftId: 'squat', repRanges: [1.25] })).toMatchObject([{ romPct: 100 }]);
});

test('a pull-up that starts with bent arms is short', () => {
  const getProgress = (ms) => 0.5 + 0.5 * getEasedRamp(ms, 1000, 2000);

  const [rep] = measureReps({ liftId: 'pull-up', getProgress, durationMs: 3000 });

  expect(rep.romPct).toBe(53);
});

test('a squat filmed head-on is counted without a depth', () => {
  const reps = measureReps({ liftId: 'squat', repRanges: [1], yawDeg: 90 });

  expect(reps).toMatchObject([{ romPct: null }]);
});

test('an overhead press filmed head-on has a range', () => {
  const reps = measureReps({ liftId: 'overhead-press', repRanges: [1], yawDeg: 90 });

  expect(reps).toMatchObject([{ romPct: 100 }]);
});

test('times the lowering and the lifting without the pause between them', () => {
  const getProgress = (ms) => clamp((ms - 1000) / 3000, 0, 1) - clamp((ms - 6000) / 1000, 0, 1);

  const reps = measureReps({ liftId: 'squat', getProgress, durationMs: 8000 });

  expect(reps).toMatchObject([
    { loweringSec: expect.closeTo(3, 0), liftingSec: expect.closeTo(1, 0) },
  ]);
});

test('a deadlift that ends at the lockout has no lowering time', () => {
  const getProgress = (ms) => getEasedRamp(ms, 1000, 2000);

  const reps = measureReps({ liftId: 'deadlift', getProgress, durationMs: 3000 });

  expect(reps).toMatchObject([{ loweringSec: null }]);
});
