import { Pressable, StyleSheet } from 'react-native';
import { playHaptic } from './playHaptic';

/** The base of every control: it has a role, dims while pressed and can play a `haptic`. */
export function Touchable({
  label,
  role = 'button',
  haptic,
  isDisabled,
  onPress,
  style,
  ...props
}) {
  function handlePress() {
    if (haptic) playHaptic(haptic);
    onPress?.();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.4 } });
