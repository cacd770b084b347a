import { Portal } from '@gorhom/portal';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { useSheetRegistration } from './SheetHost';

const FADE_DURATION_MS = 150;

/** Draws a Screen above the current route for as long as it is mounted, like a Sheet. */
export function ScreenOverlay({ label, onClose, children }) {
  useSheetRegistration();
  useHardwareBack(onClose);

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
