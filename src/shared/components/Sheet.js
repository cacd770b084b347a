import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import X from 'lucide-react-native/icons/x';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { applyOpacity, colors, radius, sizes, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Row, Stack } from './layout';
import { useSheetRegistration } from './SheetHost';
import { Text } from './Text';
import { useSheetKeyboard } from './useSheetKeyboard';

const FADE_DURATION_MS = 150;
const PINNED_BUTTON_HEIGHT = spacing.md + sizes.button;

function SheetHandle() {
  return <View style={styles.handle} />;
}

function SheetBackground({ style }) {
  return <View style={[style, styles.background]} />;
}

/**
 * A bottom sheet, open for as long as it is mounted: `{isOpen && <Sheet onClose={…} />}`. Unmount
 * it before navigating. With `hasUnsavedInput`, a stray swipe or backdrop tap does not close it.
 *
 * @param props.pinnedButton One Button that stays in view, above the keyboard, while the children
 *   scroll.
 */
export function Sheet({
  title,
  label,
  labelColor,
  pinnedButton,
  hasUnsavedInput = false,
  onClose,
  children,
}) {
  const insets = useSafeAreaInsets();
  const topInset = insets.top + spacing.xl;
  const pinnedHeight = pinnedButton ? PINNED_BUTTON_HEIGHT : 0;
  const { keyboardHeight, scrollRef, contentRef } = useSheetKeyboard(topInset, pinnedHeight);
  const bottomInset = Math.max(insets.bottom, keyboardHeight) + spacing.lg;
  useSheetRegistration();
  useHardwareBack(onClose);

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        entering={FadeIn.duration(FADE_DURATION_MS)}
        exiting={FadeOut.duration(FADE_DURATION_MS)}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => (hasUnsavedInput ? Keyboard.dismiss() : onClose())}
          style={styles.backdrop}
        />
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          topInset={topInset}
          enablePanDownToClose={!hasUnsavedInput}
          activeOffsetY={[-10, 10]}
          handleComponent={SheetHandle}
          backgroundComponent={SheetBackground}
          onClose={onClose}
        >
          <View style={styles.fill}>
            <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
              <Stack
                ref={contentRef}
                collapsable={false}
                style={[styles.content, { paddingBottom: pinnedHeight + bottomInset }]}
              >
                <Row>
                  <Stack gap="none" isFlexible>
                    {Boolean(label) && (
                      <Text variant="label" color={labelColor}>
                        {label}
                      </Text>
                    )}
                    <Text variant="heading" role="heading">
                      {title}
                    </Text>
                  </Stack>
                  <IconButton icon={X} label="Close" onPress={onClose} />
                </Row>
                {children}
              </Stack>
            </BottomSheetScrollView>
            {pinnedButton && (
              <View style={[styles.footer, { paddingBottom: bottomInset }]}>{pinnedButton}</View>
            )}
          </View>
        </BottomSheet>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: applyOpacity(colors.background, 0.72) },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: 10,
    borderRadius: radius.full,
    backgroundColor: colors.borderStrong,
  },
  fill: { flex: 1 },
  content: { paddingHorizontal: spacing.gutter },
  // The sheet takes its height from the scrolling content, so the footer overlays its padding.
  footer: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    bottom: 0,
    paddingTop: spacing.md,
    backgroundColor: colors.card,
  },
});
