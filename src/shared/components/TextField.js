import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { colors, fonts, MAX_FONT_SCALE, radius, spacing } from '../theme';
import { FieldError } from './FieldError';
import { Row, Stack } from './layout';
import { Text } from './Text';

/**
 * A labelled TextInput with its error beneath. `isNumeric` selects the decimal keypad and the
 * number font. `unit` and `accessory` appear at the right, `icon` at the left.
 */
export function TextField({
  label,
  isLabelHidden,
  errorMessage,
  hint,
  unit,
  icon: Icon,
  accessory,
  isNumeric,
  onFocus,
  onBlur,
  style,
  ...props
}) {
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus() {
    setIsFocused(true);
    onFocus?.();
  }

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Stack style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <Row
        gap="sm"
        style={[
          styles.frame,
          isFocused && styles.focused,
          Boolean(errorMessage) && styles.invalid,
          accessory && styles.withAccessory,
        ]}
      >
        {Icon && <Icon size={18} color={colors.textTertiary} />}
        <TextInput
          aria-label={label}
          inputMode={isNumeric ? 'decimal' : undefined}
          selectTextOnFocus={isNumeric}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textTertiary}
          cursorColor={colors.textPrimary}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, isNumeric && styles.numeric, props.multiline && styles.multiline]}
          {...props}
        />
        {Boolean(unit) && <Text>{unit}</Text>}
        {accessory}
      </Row>
      <FieldError message={errorMessage} />
      {!errorMessage && Boolean(hint) && <Text variant="caption">{hint}</Text>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: {
    paddingHorizontal: spacing.md + 2,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  withAccessory: { paddingRight: spacing.xs },
  focused: { borderColor: colors.textSecondary },
  invalid: { borderColor: colors.red },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  numeric: { fontFamily: fonts.monoBold, fontSize: 18 },
  multiline: { minHeight: 96, maxHeight: 180, paddingVertical: spacing.md, verticalAlign: 'top' },
});
