import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme';

/** A vertical group. `gap` is a key of `spacing`, or 'none'. */
export function Stack({ gap = 'md', align, justify, isFlexible, style, ...props }) {
  return (
    <View
      style={[
        { gap: spacing[gap], alignItems: align, justifyContent: justify },
        isFlexible && styles.flexible,
        style,
      ]}
      {...props}
    />
  );
}

/** A horizontal group whose children are vertically centred. */
export function Row({ align = 'center', canWrap, style, ...props }) {
  return <Stack align={align} style={[styles.row, canWrap && styles.wrapping, style]} {...props} />;
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  divider: { height: 1, backgroundColor: colors.border },
});
