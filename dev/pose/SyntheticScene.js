import { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { Figure } from '../../src/features/form-check/components/Figure';
import { FillingSvg } from '../../src/features/form-check/components/FillingSvg';
import { projectPoseToView } from '../../src/features/form-check/utils/skeleton';
import { colors } from '../../src/shared/theme';

/** Stands in for the camera picture: the lifter's silhouette against a lit wall. */
export function SyntheticScene({ frame }) {
  return (
    <FillingSvg>
      {(viewSize) => (
        <>
          <Defs>
            <RadialGradient id="wall" r="70%">
              <Stop offset="0" stopColor={colors.borderStrong} />
              <Stop offset="1" stopColor={colors.card} />
            </RadialGradient>
          </Defs>
          <Rect {...viewSize} fill="url(#wall)" />
          {frame?.pose && (
            <Figure
              pose={projectPoseToView(frame.pose, frame.aspectRatio, viewSize)}
              color={colors.card}
            />
          )}
        </>
      )}
    </FillingSvg>
  );
}
