import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { StyleSheet, TextInput, useWindowDimensions } from 'react-native';
import { colors, fonts, MAX_FONT_SCALE, sizes, spacing } from '../../theme';
import { cleanText } from '../../utils/fieldSchemas';
import { IconButton } from '../IconButton';
import { Row } from '../layout';

const LINE_HEIGHT = 22;
const MAX_INPUT_HEIGHT = 132;

/**
 * A controlled message field with a Send button. `onSend` receives the cleaned text, which is never
 * empty. The owner clears `text`, so that a failed send loses nothing.
 */
export function ChatComposer({ label, text, onChangeText, onSend, isSendDisabled, ...inputProps }) {
  const { fontScale } = useWindowDimensions();
  const emptyHeight = sizes.touchTarget + LINE_HEIGHT * (Math.min(fontScale, MAX_FONT_SCALE) - 1);
  const cleanedText = cleanText(text);
  const canSend = cleanedText !== '' && !isSendDisabled;

  return (
    <Row gap="sm" align="flex-end" style={styles.composer}>
      <TextInput
        aria-label={label}
        placeholder={label}
        value={text}
        onChangeText={onChangeText}
        multiline
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textTertiary}
        cursorColor={colors.textPrimary}
        style={[styles.input, text === '' && { height: emptyHeight }]}
        {...inputProps}
      />
      <IconButton
        icon={ArrowUp}
        label="Send"
        color={canSend ? colors.background : colors.textPrimary}
        haptic="impact"
        isDisabled={!canSend}
        onPress={() => onSend(cleanedText)}
        style={canSend && styles.enabledButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  composer: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: (sizes.touchTarget - LINE_HEIGHT) / 2 - 1,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
    fontFamily: fonts.regular,
    fontSize: 16,
    lineHeight: LINE_HEIGHT,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  enabledButton: { borderColor: colors.textPrimary, backgroundColor: colors.textPrimary },
});
