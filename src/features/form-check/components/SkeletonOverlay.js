import maxBy from 'lodash/maxBy';
import { G, Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { colors } from '../../../shared/theme';
import { LIFT_GUIDES } from '../utils/liftGuides';
import { LIFTS } from '../utils/lifts';
import { buildSkeletonPaths, projectPoseToView } from '../utils/skeleton';
import { FillingSvg } from './FillingSvg';

const TARGET_LINE_LENGTH = 220;

function TargetLine({ pose, jointName }) {
  const { x, y } = maxBy([pose.left[jointName], pose.right[jointName]], 'visibility');
  return (
    <Path
      d={`M${x - TARGET_LINE_LENGTH / 2} ${y}h${TARGET_LINE_LENGTH}`}
      stroke={colors.textSecondary}
      strokeDasharray={[4, 6]}
    />
  );
}

function Skeleton({ store, liftId, viewSize }) {
  const { pose, aspectRatio, status } = useStore(store);
  if (!pose || status === 'dark') return null;

  const isCounting = status === 'counting';
  const { targetJoint } = LIFT_GUIDES[liftId];
  const viewPose = projectPoseToView(pose, aspectRatio, viewSize);
  return (
    <G fill="none" strokeLinecap="round">
      {isCounting && targetJoint && <TargetLine pose={viewPose} jointName={targetJoint} />}
      {buildSkeletonPaths(viewPose).map(({ part, bonePath, jointPath }) => {
        const color = isCounting && part === LIFTS[liftId].limb ? colors.green : colors.textPrimary;
        return (
          <G key={part}>
            <Path d={bonePath} stroke={color} strokeWidth={4} />
            <Path d={jointPath} stroke={color} strokeWidth={13} />
            <Path d={jointPath} stroke={colors.background} strokeWidth={7} />
          </G>
        );
      })}
    </G>
  );
}

export function SkeletonOverlay(props) {
  return <FillingSvg>{(viewSize) => <Skeleton {...props} viewSize={viewSize} />}</FillingSvg>;
}
