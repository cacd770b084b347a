import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Card } from './Card';
import { Text } from './Text';

/** A figure above its label. Tiles share the width of their Row. */
export function StatTile({ value, label, color, onPress }) {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Text variant="number" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="label" align="center" style={styles.label}>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  label: { fontSize: 11, letterSpacing: 0.8 },
});
