import clamp from 'lodash/clamp';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { colors } from '../theme';

const FILL_ANIMATION = { duration: 700, easing: Easing.out(Easing.cubic) };
const GAUGE_SWEEP_FRACTION = 0.75;
const GAUGE_START_DEGREES = 135;
const RING_START_DEGREES = -90;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/**
 * A ring filled to `progress` (0 to 1) around its children. `isGauge` opens it at the bottom.
 * `animation` is a constant Reanimated timing configuration.
 */
export function Ring({
  progress,
  size,
  strokeWidth = 10,
  color = colors.red,
  isGauge,
  animation = FILL_ANIMATION,
  children,
}) {
  const circleRadius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * circleRadius;
  const arcLength = circumference * (isGauge ? GAUGE_SWEEP_FRACTION : 1);
  const animatedProgress = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: arcLength * (1 - animatedProgress.get()),
  }));

  useEffect(() => {
    animatedProgress.set(withTiming(clamp(progress, 0, 1), animation));
  }, [animatedProgress, progress, animation]);

  const arcProps = {
    cx: size / 2,
    cy: size / 2,
    r: circleRadius,
    fill: 'none',
    strokeWidth,
    strokeLinecap: 'round',
    strokeDasharray: [arcLength, 2 * circumference],
  };
  const rotation = {
    transform: [{ rotate: `${isGauge ? GAUGE_START_DEGREES : RING_START_DEGREES}deg` }],
  };

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View style={[StyleSheet.absoluteFill, rotation]}>
        <Svg width={size} height={size}>
          <Circle {...arcProps} stroke={colors.selected} />
          {progress > 0 && (
            <AnimatedCircle {...arcProps} stroke={color} animatedProps={animatedProps} />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
