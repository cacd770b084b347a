import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors, radius, spacing } from '../../theme';
import { Row } from '../layout';
import { ChatBubble } from './ChatBubble';

const DOT_DELAYS_MS = [0, 160, 320];
const FADE_ANIMATION = { duration: 480 };
const MIN_OPACITY = 0.3;

function Dot({ delayMs }) {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withDelay(delayMs, withRepeat(withTiming(MIN_OPACITY, FADE_ANIMATION), -1, true)));
  }, [opacity, delayMs]);

  return <Animated.View style={[styles.dot, animatedStyle]} />;
}

export function TypingIndicator() {
  return (
    <Row accessible role="progressbar" aria-label="Writing a reply" style={styles.indicator}>
      <ChatBubble hasTail>
        <Row gap="xs">
          {DOT_DELAYS_MS.map((delayMs) => (
            <Dot key={delayMs} delayMs={delayMs} />
          ))}
        </Row>
      </ChatBubble>
    </Row>
  );
}

const styles = StyleSheet.create({
  indicator: { marginBottom: spacing.lg },
  dot: {
    width: 7,
    height: 7,
    marginVertical: 7,
    borderRadius: radius.full,
    backgroundColor: colors.textSecondary,
  },
});
