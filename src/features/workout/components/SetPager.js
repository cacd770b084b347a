import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, radius, spacing } from '../../../shared/theme';

const ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 60;
const EDGE_RESISTANCE = 0.2;
const SLIDE_ANIMATION = { duration: 180 };

/** Slides its child under a horizontal swipe, and calls `onSwipe` with -1 (previous) or 1 (next). */
export function SetPager({ hasPrevious, hasNext, onSwipe, children }) {
  const { width } = useWindowDimensions();
  const offsetX = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  const panGesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      const hasNeighbour = translationX < 0 ? hasNext : hasPrevious;
      offsetX.set(hasNeighbour ? translationX : translationX * EDGE_RESISTANCE);
    })
    .onEnd(({ translationX }, isSuccessful) => {
      const direction = translationX < 0 ? 1 : -1;
      const hasNeighbour = direction > 0 ? hasNext : hasPrevious;
      if (isSuccessful && hasNeighbour && Math.abs(translationX) >= SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, direction);
        offsetX.set(direction * width + translationX);
      }
      offsetX.set(withTiming(0, SLIDE_ANIMATION));
    });

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <Animated.View style={slideStyle}>
        {hasPrevious && <View style={[styles.neighbour, styles.previous]} />}
        {hasNext && <View style={[styles.neighbour, styles.next]} />}
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  neighbour: {
    position: 'absolute',
    top: spacing.xxl,
    bottom: spacing.xxl,
    width: spacing.md,
    backgroundColor: colors.card,
  },
  previous: {
    left: -spacing.gutter,
    borderTopRightRadius: radius.inset,
    borderBottomRightRadius: radius.inset,
  },
  next: {
    right: -spacing.gutter,
    borderTopLeftRadius: radius.inset,
    borderBottomLeftRadius: radius.inset,
  },
});
