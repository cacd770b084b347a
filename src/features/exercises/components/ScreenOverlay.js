import { Portal } from '@gorhom/portal';
import { useEffect } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSheetRegistration } from '../../../shared/components/SheetHost';
import { useHardwareBack } from '../../../shared/hooks/useHardwareBack';

const FADE_DURATION_MS = 150;

/** Draws a Screen above the current route for as long as it is mounted, like a Sheet. */
export function ScreenOverlay({ label, onClose, children }) {
  useSheetRegistration();
  useHardwareBack(onClose);
  // A field beneath the overlay must not keep receiving keystrokes.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-label={label}
        onAccessibilityEscape={onClose}
        entering={FadeIn.duration(FADE_DURATION_MS)}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Animated.View>
    </Portal>
  );
}
