import clamp from 'lodash/clamp';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../theme';

/** A bar filled to `progress` (0 to 1). */
export function ProgressBar({ label, progress, color = colors.textPrimary, height = 6, style }) {
  const percent = Math.round(clamp(progress || 0, 0, 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, height, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.full, backgroundColor: colors.selected, overflow: 'hidden' },
  fill: { borderRadius: radius.full },
});
