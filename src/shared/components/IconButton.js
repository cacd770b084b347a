import { StyleSheet } from 'react-native';
import { colors, radius, sizes } from '../theme';
import { Touchable } from './Touchable';

/** A round 44-point button. `isPlain` removes its surface. */
export function IconButton({
  label,
  icon: Icon,
  color = colors.textPrimary,
  isPlain,
  style,
  ...props
}) {
  return (
    <Touchable label={label} style={[styles.button, !isPlain && styles.surface, style]} {...props}>
      <Icon size={isPlain ? 22 : 20} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  surface: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
});
