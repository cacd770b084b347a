import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, fonts, radius, spacing } from '../theme';
import { Text } from './Text';

export function Badge({ label, color = colors.textSecondary }) {
  return (
    <View
      style={[
        styles.badge,
        { borderColor: applyOpacity(color, 0.35), backgroundColor: applyOpacity(color, 0.1) },
      ]}
    >
      <Text variant="metric" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radius.full,
    borderWidth: 1,
  },
  label: {
    fontFamily: fonts.monoBold,
    fontSize: 11,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
});
