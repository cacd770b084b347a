import range from 'lodash/range';
import { buildSetFrames, mapJoints } from '../../../../test/poseFixtures';
import { createFakePoseModels } from '../../../../test/createFakePoseModels';
import { createPoseTracker } from './createPoseTracker';
import { decodeDetections } from './decodeDetections';

/** Returns a person whose left hip is at `hipX`. */
function buildPerson({ hipX, scale = 1, liftId = 'squat' }) {
  const [{ pose }] = buildSetFrames({ liftId });
  const { hip } = pose.left;
  return mapJoints(pose, ({ x, y }) => ({
    x: hipX + scale * (x - hip.x),
    y: 0.5 + scale * (y - hip.y),
  }));
}

const LIFTER = buildPerson({ hipX: 0.75 });
const BYSTANDER = buildPerson({ hipX: 0.2, scale: 0.7 });

const hasHandsUp = ({ left }) => left.wrist.y < left.shoulder.y - 0.1;

function setUpTracker(target) {
  const { setPoses, ...scene } = createFakePoseModels();
  const runDetector = jest.spyOn(scene.models, 'runDetector');
  const readFrameRegion = jest.spyOn(scene, 'readFrameRegion');
  const tracker = createPoseTracker({
    ...scene,
    aspectRatio: 1.5,
    target: { isLocked: () => true, isInPosture: () => true, ...target },
  });

  async function trackPoses(poses, timestampMs) {
    setPoses(poses);
    return (await tracker.trackFrame(timestampMs)).pose;
  }

  return { trackPoses, runDetector, readFrameRegion };
}

test('reports no pose in an empty room', async () => {
  expect(await setUpTracker().trackPoses([], 0)).toBeNull();
});

test('undoes the rotation of the crop for a lying person', async () => {
  const person = buildPerson({ hipX: 0.75, liftId: 'bench-press' });

  const pose = await setUpTracker().trackPoses([person], 0);

  expect(pose.left.wrist).toMatchObject({
    x: expect.closeTo(0.635),
    y: expect.closeTo(0.37),
    world: { x: expect.closeTo(-0.51), y: expect.closeTo(-0.57) },
  });
});

test('runs the detector once while it follows a locked person', async () => {
  const { trackPoses, runDetector } = setUpTracker();

  for (const timestampMs of [0, 1000, 2000]) await trackPoses([LIFTER], timestampMs);

  expect(runDetector).toHaveBeenCalledTimes(1);
});

test('runs the detector on every fourth frame of an empty room', async () => {
  const { trackPoses, runDetector } = setUpTracker();

  for (const timestampMs of range(0, 400, 1000 / 30)) await trackPoses([], timestampMs);

  expect(runDetector).toHaveBeenCalledTimes(3);
});

test('moves from a bystander to a lifter who enters before the first rep', async () => {
  const { trackPoses } = setUpTracker({ isLocked: () => false });
  await trackPoses([BYSTANDER], 0);

  const pose = await trackPoses([BYSTANDER, LIFTER], 1000);

  expect(pose.left.hip.x).toBeCloseTo(0.75);
});

test('moves from a spotter to the person in the posture of the lift', async () => {
  const { trackPoses } = setUpTracker({ isLocked: () => false, isInPosture: hasHandsUp });
  const people = [LIFTER, buildPerson({ hipX: 1.1, liftId: 'bench-press' })];
  await trackPoses(people, 0);

  const pose = await trackPoses(people, 1000);

  expect(pose.left.hip.x).toBeCloseTo(1.1);
});

test('stays with a locked lifter when a larger person walks past', async () => {
  const { trackPoses } = setUpTracker();
  await trackPoses([LIFTER], 0);

  const pose = await trackPoses([buildPerson({ hipX: 0.3, scale: 2 }), LIFTER], 1000);

  expect(pose.left.hip.x).toBeCloseTo(0.75);
});

test('does not take a bystander for a locked lifter who is briefly hidden', async () => {
  const { trackPoses } = setUpTracker();
  await trackPoses([LIFTER], 0);

  expect(await trackPoses([BYSTANDER], 300)).toBeNull();
});

describe('while the pose is not that of a bench press', () => {
  async function listLyingRotations(person, timestampsMs = [0, 150, 300]) {
    const { trackPoses, readFrameRegion } = setUpTracker({
      isLying: true,
      isInPosture: hasHandsUp,
    });
    for (const timestampMs of timestampsMs) await trackPoses([person], timestampMs);
    const rotations = readFrameRegion.mock.calls.map(([{ rotation }]) => rotation);
    return rotations.filter((rotation) => Math.abs(rotation) > 1);
  }

  test('tries a crop lying on each side', async () => {
    expect(await listLyingRotations(LIFTER)).toEqual([1.4, -1.4]);
  });

  test('tries a lying crop on every fourth frame', async () => {
    expect(await listLyingRotations(LIFTER, range(0, 420, 1000 / 30))).toHaveLength(3);
  });

  test('tries no lying crop for someone whose hips are below the frame', async () => {
    const closePerson = mapJoints(LIFTER, ({ y }) => ({ y: y + 0.6 }));

    expect(await listLyingRotations(closePerson)).toEqual([]);
  });
});

describe('after wrong poses have moved the crop off the lifter', () => {
  const lifter = buildPerson({ hipX: 0.75, liftId: 'bench-press' });

  async function setUpDriftedTracker(target) {
    const { trackPoses } = setUpTracker({ isInPosture: hasHandsUp, ...target });
    for (const timestampMs of [0, 1000, 2000]) await trackPoses([lifter], timestampMs);
    await trackPoses([buildPerson({ hipX: 0.83 })], 2150);
    await trackPoses([buildPerson({ hipX: 0.91 })], 2300);
    return trackPoses;
  }

  test('finds a stationary torso in its earlier crop', async () => {
    const trackPoses = await setUpDriftedTracker({ isLying: true });

    const pose = await trackPoses([lifter], 2450);

    expect(pose.left.hip.x).toBeCloseTo(0.75);
  });

  test('does not reuse the earlier crop of a torso that moves', async () => {
    const trackPoses = await setUpDriftedTracker({ isLying: false });

    expect(await trackPoses([lifter], 2450)).toBeNull();
  });
});

test.each([
  [0, 0.5 / 28, 0.5 / 28],
  [1567, 27.5 / 28, 27.5 / 28],
  [1570, 1.5 / 14, 0.5 / 14],
  [2002, 0.5 / 7, 1.5 / 7],
])('anchor %i is at (%f, %f)', (anchorIndex, x, y) => {
  const scoreLogits = new Float32Array(2254).fill(-5);
  scoreLogits[anchorIndex] = 5;
  const frameRegion = { x: 0.5, y: 0.5, size: 1, rotation: 0 };

  const detections = decodeDetections([new Float32Array(2254 * 12), scoreLogits], frameRegion);

  expect(detections).toMatchObject([{ region: { x: expect.closeTo(x), y: expect.closeTo(y) } }]);
});
