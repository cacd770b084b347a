import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../theme';

/**
 * The frame of every screen: safe areas, a fixed `header`, scrolling content, and a `footer` that
 * stays above the keyboard. With `isScrollable={false}` the content fills the frame without
 * padding, for screens that bring their own list or camera.
 */
export function Screen({ header, footer, isScrollable = true, scrollRef, children }) {
  const insets = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isInTab ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);

  // Tabs have no text fields outside sheets, so they skip keyboard tracking.
  const Scroller = isInTab ? ScrollView : KeyboardAwareScrollView;

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
      {header}
      {isScrollable ? (
        <Scroller
          ref={scrollRef}
          bottomOffset={footerHeight + spacing.xxl}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          tabIndex={0}
          style={styles.fill}
          contentContainerStyle={styles.content}
        >
          {children}
        </Scroller>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            style={styles.footer}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    backgroundColor: colors.background,
  },
});
