import Svg, { Path } from 'react-native-svg';
import { LOGO_ARCS, LOGO_STROKE_WIDTH } from '../../../shared/theme/logo';

export function Logo({ size }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      {LOGO_ARCS.map(({ path, color }) => (
        <Path
          key={color}
          d={path}
          stroke={color}
          strokeWidth={LOGO_STROKE_WIDTH}
          strokeLinecap="round"
          fill="none"
        />
      ))}
    </Svg>
  );
}
