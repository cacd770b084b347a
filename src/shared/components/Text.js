import { Text as NativeText, StyleSheet } from 'react-native';
import { MAX_FONT_SCALE, textStyles } from '../theme';

/** `variant` is a key of `textStyles`. With `isFlexible`, the text fills and wraps in its row. */
export function Text({ variant = 'body', color, align, isFlexible, style, ...props }) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles[variant],
        isFlexible && styles.flexible,
        color && { color },
        align && { textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ ...textStyles, flexible: { flex: 1 } });
