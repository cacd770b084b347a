import * as Haptics from 'expo-haptics';
import noop from 'lodash/noop';

const HAPTICS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

/** @param {'selection' | 'impact' | 'success' | 'warning'} type */
export function playHaptic(type) {
  // A device without a vibration motor rejects. Every haptic has a visual counterpart.
  HAPTICS[type]().catch(noop);
}
