import { StyleSheet, View } from 'react-native';
import { Row, Text, Touchable } from '../../../shared/components';
import { colors, sizes, spacing } from '../../../shared/theme';
import { fromMetric } from '../../../shared/utils/units';
import { calculatePlates, PLATE_SIZES } from '../utils/plates';

// Competition colours, in the order of PLATE_SIZES.
const PLATE_STYLES = [
  { width: 9, height: 32, backgroundColor: colors.red },
  { width: 8, height: 32, backgroundColor: colors.blue },
  { width: 7, height: 28, backgroundColor: colors.amber },
  { width: 7, height: 25, backgroundColor: colors.green },
  { width: 6, height: 20, backgroundColor: colors.textPrimary },
  { width: 5, height: 17 },
];

function describePlates({ platesPerSide, remainder }, { barWeight, unit }) {
  if (remainder < 0) return `Less than the ${barWeight} ${unit} bar`;
  const platesText = platesPerSide.length > 0 ? `${platesPerSide.join(' + ')} a side` : 'Empty bar';
  return remainder > 0 ? `${platesText}, ${remainder} ${unit} short` : platesText;
}

/** The plates on one side of the bar for `weightKg`. */
export function PlateDiagram({ weightKg, loading, onPress }) {
  const result = calculatePlates(fromMetric(weightKg, loading.unit), loading);
  const description = describePlates(result, loading);
  return (
    <Touchable label={`Plates: ${description}`} onPress={onPress} style={styles.container}>
      <Row style={styles.diagram}>
        <View style={styles.bar} />
        {result.platesPerSide.map((plate, index) => (
          <View
            key={index}
            style={[styles.plate, PLATE_STYLES[PLATE_SIZES[loading.unit].indexOf(plate)]]}
          />
        ))}
        <View style={[styles.bar, styles.sleeve]} />
      </Row>
      <Text variant="metric" numberOfLines={2} style={styles.description}>
        {description}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: {
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  diagram: { gap: 2, maxWidth: '50%', overflow: 'hidden' },
  bar: { width: 22, height: 6, borderRadius: 2, backgroundColor: colors.borderStrong },
  sleeve: { width: 6 },
  plate: { width: 5, height: 13, borderRadius: 3, backgroundColor: colors.textSecondary },
  description: { flexShrink: 1 },
});
