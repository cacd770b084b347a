import { StyleSheet, useWindowDimensions } from 'react-native';
import { Ring, Row, Text, Touchable } from '../../../shared/components';
import { colors, radius, spacing } from '../../../shared/theme';
import { formatClock } from '../../../shared/utils/durations';
import { formatSignedNumber } from '../../../shared/utils/numbers';
import { useRemainingSec } from '../hooks/useClock';
import { useWorkoutStore } from '../hooks/useWorkoutStore';
import { adjustTimer } from '../utils/timerTransitions';

const ADJUSTMENT_SEC = 15;
const BUTTON_SIZE = 48;
const MAX_RING_SIZE = 216;
const MAX_HERO_LENGTH = '10:00'.length;

function TimerRing({ timer, size, color }) {
  const remainingSec = useRemainingSec(timer);
  const clockText = formatClock(remainingSec);
  const totalSec = Math.max(1, (timer.endsAtMs - timer.startedAtMs) / 1000);
  const isHero = size === MAX_RING_SIZE && clockText.length <= MAX_HERO_LENGTH;
  return (
    <Ring progress={remainingSec / totalSec} size={size} strokeWidth={12} color={color}>
      <Text variant={isHero ? 'numberHero' : 'numberLarge'} role="timer" allowFontScaling={false}>
        {clockText}
      </Text>
      <Text variant="label">{timer.completion ? 'Keep going' : 'Rest'}</Text>
    </Ring>
  );
}

function AdjustButton({ offsetSec }) {
  const { applyTransition } = useWorkoutStore();
  return (
    <Touchable
      label={`${offsetSec > 0 ? 'Add' : 'Subtract'} ${Math.abs(offsetSec)} seconds`}
      haptic="selection"
      onPress={() => applyTransition(adjustTimer, offsetSec, Date.now())}
      style={styles.button}
    >
      <Text variant="metric" color={colors.textPrimary} style={styles.buttonLabel}>
        {formatSignedNumber(offsetSec)}
      </Text>
    </Touchable>
  );
}

/** The ring of a rest or of a timed set, between its two adjustment buttons. */
export function TimerDial({ timer, accent }) {
  const { width } = useWindowDimensions();
  const size = Math.min(MAX_RING_SIZE, width - 2 * (spacing.gutter + BUTTON_SIZE + spacing.sm));
  return (
    <Row gap="none" justify="space-between" style={styles.dial}>
      <AdjustButton offsetSec={-ADJUSTMENT_SEC} />
      <TimerRing timer={timer} size={size} color={timer.completion ? accent : colors.textPrimary} />
      <AdjustButton offsetSec={ADJUSTMENT_SEC} />
    </Row>
  );
}

const styles = StyleSheet.create({
  dial: { flexGrow: 1 },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  buttonLabel: { fontSize: 14 },
});
