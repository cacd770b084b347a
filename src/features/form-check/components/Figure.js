import { Circle, G, Path } from 'react-native-svg';
import { measureDistance } from '../../../shared/utils/signalMath';
import { formatPath } from '../utils/skeleton';

/** Widths are in torso lengths. */
const BODY_PARTS = [
  { joints: ['hip', 'shoulder'], width: 0.42 },
  { joints: ['hip', 'knee'], width: 0.31 },
  { joints: ['knee', 'ankle'], width: 0.22 },
  { joints: ['ankle', 'toe'], width: 0.14 },
  { joints: ['shoulder', 'elbow', 'wrist'], width: 0.17 },
];
const HEAD_RADIUS = 0.21;

/** The silhouette of `pose`, for use inside an Svg. */
export function Figure({ pose: { left, right }, color }) {
  const torsoLength = measureDistance(left.hip, left.shoulder);
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      {BODY_PARTS.map(({ joints, width }) => (
        <Path
          key={joints.join()}
          d={formatPath([left, right].map((side) => joints.map((joint) => side[joint])))}
          stroke={color}
          strokeWidth={width * torsoLength}
        />
      ))}
      <Circle
        cx={(left.ear.x + right.ear.x) / 2}
        cy={left.ear.y}
        r={HEAD_RADIUS * torsoLength}
        fill={color}
      />
    </G>
  );
}
