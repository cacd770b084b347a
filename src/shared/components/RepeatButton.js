import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius } from '../theme';
import { Touchable } from './Touchable';

const HOLD_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 110;

/** Calls `onStep` on a tap, and repeatedly while held. */
export function RepeatButton({ label, icon: Icon, onStep }) {
  const [isHeld, setIsHeld] = useState(false);
  const handleRepeat = useEffectEvent(onStep);

  useEffect(() => {
    if (!isHeld) return undefined;
    const timer = setInterval(() => handleRepeat(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  function startRepeating() {
    onStep();
    setIsHeld(true);
  }

  return (
    <Touchable
      label={label}
      haptic="selection"
      delayLongPress={HOLD_DELAY_MS}
      onPress={onStep}
      onLongPress={startRepeating}
      onPressOut={() => setIsHeld(false)}
      style={styles.button}
    >
      <Icon size={22} color={colors.textPrimary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.inset,
    backgroundColor: colors.selected,
  },
});
