import { buildSetFrames, mapJoints } from '../../../../test/poseFixtures';
import { buildSkeletonPaths, projectPoseToView } from './skeleton';
import { smoothPose } from './smoothPose';

const buildPose = (x, y) => ({ left: { hip: { x, y, visibility: 1 } } });

test('a view narrower than the frame crops both sides equally', () => {
  const pose = projectPoseToView(buildPose(0, 0), 0.75, { width: 400, height: 800 });

  expect(pose.left.hip).toMatchObject({ x: -100, y: 0 });
});

test('a view wider than the frame crops the top and the bottom equally', () => {
  const pose = projectPoseToView(buildPose(0.75, 1), 0.75, { width: 600, height: 600 });

  expect(pose.left.hip).toMatchObject({ x: 600, y: 700 });
});

test('bones that end at a hidden joint are not drawn', () => {
  const [{ pose }] = buildSetFrames({ liftId: 'squat' });
  const occludedPose = mapJoints(pose, (_, name) => (name === 'knee' ? { visibility: 0.2 } : {}));

  const paths = buildSkeletonPaths(occludedPose);

  expect(paths).toContainEqual({ part: 'leg', bonePath: '', jointPath: '' });
});

test('smoothing is independent of the frame rate', () => {
  const [start, end] = [buildPose(0, 0), buildPose(1, 0)];

  const afterOneFrame = smoothPose(start, end, 100);
  const afterTwoFrames = smoothPose(smoothPose(start, end, 50), end, 50);

  expect(afterTwoFrames.left.hip.x).toBeCloseTo(afterOneFrame.left.hip.x);
});
