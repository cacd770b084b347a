import clamp from 'lodash/clamp';
import Activity from 'lucide-react-native/icons/activity';
import Moon from 'lucide-react-native/icons/moon';
import Smile from 'lucide-react-native/icons/smile';
import Wind from 'lucide-react-native/icons/wind';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Card, playHaptic, Row, Text, Touchable } from '../../../shared/components';
import { applyOpacity, colors, radius, sizes, spacing } from '../../../shared/theme';
import { getPointsColor } from '../utils/bands';
import { getRatingPoints } from '../utils/calculateReadiness';
import { getStepName, RATINGS } from '../utils/ratings';

const ICONS = { sleepQuality: Moon, energy: Zap, soreness: Activity, stress: Wind, mood: Smile };
const STEPS = [1, 2, 3, 4, 5];
const INTERVAL_COUNT = STEPS.length - 1;
const THUMB_SIZE = 26;
const SLIDE_ANIMATION = { duration: 120 };

/** A five-step slider that takes a drag, or a tap on any step. */
export function RatingSlider({ field, rating, onChange }) {
  const [width, setWidth] = useState(0);
  const { label } = RATINGS[field];
  const Icon = ICONS[field];
  const color = getPointsColor(getRatingPoints(field, rating));
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${((rating - 1) / INTERVAL_COUNT) * 100}%`, SLIDE_ANIMATION),
  }));

  function selectStep(step) {
    if (step === rating) return;
    playHaptic('selection');
    onChange(step);
  }

  function selectNearestStep({ x }) {
    const fraction = (x - sizes.touchTarget / 2) / (width - sizes.touchTarget);
    selectStep(1 + Math.round(clamp(fraction, 0, 1) * INTERVAL_COUNT));
  }

  const dragGesture = Gesture.Pan()
    .activeOffsetX([-8, 8])
    .runOnJS(true)
    .onUpdate(selectNearestStep);

  return (
    <Card style={styles.card}>
      <Row gap="sm" style={styles.titleRow}>
        <Icon size={18} color={colors.textSecondary} />
        <Text variant="bodyStrong" isFlexible>
          {label}
        </Text>
        <Text variant="bodyStrong" color={color}>
          {getStepName(field, rating)}
        </Text>
      </Row>
      <GestureDetector gesture={dragGesture} touchAction="pan-y">
        <View
          role="radiogroup"
          aria-label={label}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.steps}
        >
          <View style={styles.track}>
            <Animated.View style={[styles.fill, { backgroundColor: color }, fillStyle]}>
              <View style={styles.thumb} />
            </Animated.View>
          </View>
          {STEPS.map((step) => (
            <Touchable
              key={step}
              role="radio"
              label={`${label}: ${getStepName(field, step)}`}
              aria-checked={step === rating}
              hitSlop={spacing.md}
              onPress={() => selectStep(step)}
              style={styles.step}
            >
              {step > 1 && step !== rating && (
                <View style={[styles.tick, step < rating && styles.passedTick]} />
              )}
            </Touchable>
          ))}
        </View>
      </GestureDetector>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 0,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  titleRow: { paddingHorizontal: spacing.sm },
  steps: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  track: {
    position: 'absolute',
    left: sizes.touchTarget / 2,
    right: sizes.touchTarget / 2,
    borderRadius: radius.full,
    backgroundColor: colors.selected,
  },
  fill: { height: 8, justifyContent: 'center', borderRadius: radius.full },
  thumb: {
    position: 'absolute',
    right: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.textPrimary,
  },
  step: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tick: { width: 4, height: 4, borderRadius: radius.full, backgroundColor: colors.textTertiary },
  passedTick: { backgroundColor: applyOpacity(colors.background, 0.5) },
});
