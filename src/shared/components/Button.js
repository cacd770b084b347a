import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, sizes, spacing } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * While a promise returned by `onPress` is pending, the button shows a spinner and ignores presses.
 *
 * @param props.variant 'filled' for the primary action, 'outline' or 'plain'.
 * @param props.isCompact Reduces the height from 56 to 48, for buttons inside cards.
 */
export function Button({
  label,
  icon: Icon,
  variant = 'filled',
  color = colors.textPrimary,
  isCompact,
  isLoading,
  onPress,
  style,
  ...props
}) {
  const pendingResult = useRef(null);
  const [isPending, setIsPending] = useState(false);
  const isBusy = Boolean(isLoading) || isPending;
  const contentColor = variant === 'filled' ? colors.background : color;

  function handlePress() {
    if (isLoading || pendingResult.current) return;
    const result = onPress();
    if (!result?.finally) return;

    setIsPending(true);
    pendingResult.current = result.finally(() => {
      pendingResult.current = null;
      setIsPending(false);
    });
  }

  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      haptic="impact"
      onPress={handlePress}
      style={[
        styles.button,
        isCompact && styles.compact,
        variant === 'filled' ? { backgroundColor: color } : styles[variant],
        style,
      ]}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={contentColor} />
      ) : (
        Icon && <Icon size={18} color={contentColor} />
      )}
      <Text
        variant={variant === 'plain' ? 'bodyStrong' : 'subheading'}
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  compact: { minHeight: 48, borderRadius: radius.row },
  outline: { borderWidth: 1, borderColor: colors.borderStrong },
  plain: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});
