import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radius, spacing } from '../theme';
import { Touchable } from './Touchable';

const TINT_OPACITY = 0.07;

/** `tint` is an accent colour. With `onPress`, the whole card is one button named `label`. */
export function Card({ tint, isDashed, style, children, ...props }) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={[styles.card, isDashed && styles.dashed, style]} {...props}>
      {tint && (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.tint,
            { backgroundColor: applyOpacity(tint, TINT_OPACITY) },
          ]}
        />
      )}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  dashed: { borderStyle: 'dashed', borderColor: colors.borderStrong },
  tint: { borderRadius: radius.card - 1, pointerEvents: 'none' },
});
