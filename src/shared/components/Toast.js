import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { colors, radius, spacing } from '../theme';
import { Button } from './Button';
import { Text } from './Text';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;
// Clears a screen's pinned button and the tab bar.
const BOTTOM_OFFSET = 88;

const useToastStore = create(() => ({ toast: null }));

/** @param {{ message: string, onUndo?: () => void, isError?: boolean }} toast */
export function showToast(toast) {
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}

export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);

  useEffect(() => hideToast, []);
  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(
      hideToast,
      toast.onUndo || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function handleUndo() {
    hideToast();
    toast.onUndo();
  }

  if (!toast) return null;
  return (
    <Animated.View
      entering={FadeInDown}
      style={[styles.position, { bottom: Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET }]}
    >
      <View role="status" style={styles.toast}>
        {toast.isError && <CircleAlert size={18} color={colors.red} />}
        <Text color={colors.textPrimary} isFlexible style={styles.message}>
          {toast.message}
        </Text>
        {toast.onUndo && (
          <Button label="Undo" variant="plain" color={colors.amber} onPress={handleUndo} />
        )}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.selected,
    pointerEvents: 'box-none',
  },
  message: { paddingVertical: spacing.md, pointerEvents: 'none' },
});
