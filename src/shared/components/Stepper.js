import clamp from 'lodash/clamp';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useRef } from 'react';
import { Pressable, StyleSheet, TextInput, useWindowDimensions } from 'react-native';
import { colors, fonts, radius, spacing } from '../theme';
import { parseDecimal, roundTo } from '../utils/numbers';
import { FieldError } from './FieldError';
import { Row, Stack } from './layout';
import { RepeatButton } from './RepeatButton';
import { Text } from './Text';

const MAX_TEXT_LENGTH = 8;
const MAX_FONT_SIZE = 36;
const MIN_INPUT_WIDTH = 56;
const MAX_INPUT_WIDTH = 112;
const MONO_CHARACTER_WIDTH_EM = 0.6;
const UNIT_CHARACTER_WIDTH = 7.5;
// The screen's gutters, a card's padding, both buttons and the space beside them.
const RESERVED_WIDTH = 206;

/**
 * A number that is typed, or stepped by `step` within `min` and `max`. Like a TextField, it holds
 * text: the owner parses it with `parseNumberField` and passes back any `errorMessage`.
 */
export function Stepper({
  label,
  text,
  onChangeText,
  unit = '',
  step = 1,
  min = 0,
  max,
  errorMessage,
  parseText = parseDecimal,
  formatValue = String,
}) {
  const inputRef = useRef(null);
  const widthEm = Math.max(text.length, 1) * MONO_CHARACTER_WIDTH_EM;
  const availableWidth =
    useWindowDimensions().width - RESERVED_WIDTH - unit.length * UNIT_CHARACTER_WIDTH;
  const maxInputWidth = clamp(availableWidth, MIN_INPUT_WIDTH, MAX_INPUT_WIDTH);
  const fontSize = Math.min(MAX_FONT_SIZE, maxInputWidth / widthEm);

  function addStep(direction) {
    const value = parseText(text, max) || 0;
    onChangeText(formatValue(roundTo(clamp(value + direction * step, min, max), 2)));
  }

  return (
    <Stack gap="xs">
      <Row gap="none" style={[styles.frame, Boolean(errorMessage) && styles.invalid]}>
        <RepeatButton
          label={`Decrease ${label.toLowerCase()}`}
          icon={Minus}
          onStep={() => addStep(-1)}
        />
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => inputRef.current.focus()}
          style={styles.inputArea}
        >
          <TextInput
            ref={inputRef}
            aria-label={label}
            value={text}
            onChangeText={onChangeText}
            inputMode="decimal"
            enterKeyHint="done"
            keyboardAppearance="dark"
            selectTextOnFocus
            allowFontScaling={false}
            maxLength={MAX_TEXT_LENGTH}
            style={[styles.input, { fontSize, width: fontSize * widthEm + spacing.sm }]}
          />
          {Boolean(unit) && (
            <Text numberOfLines={1} style={styles.unit}>
              {unit}
            </Text>
          )}
        </Pressable>
        <RepeatButton
          label={`Increase ${label.toLowerCase()}`}
          icon={Plus}
          onStep={() => addStep(1)}
        />
      </Row>
      <FieldError message={errorMessage} align="center" />
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: {
    padding: 5,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.inset,
    backgroundColor: colors.inset,
  },
  invalid: { borderColor: colors.red },
  inputArea: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  input: {
    height: 52,
    padding: 0,
    fontFamily: fonts.monoBold,
    color: colors.textPrimary,
    textAlign: 'center',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  unit: { flexShrink: 1, marginTop: spacing.md },
});
