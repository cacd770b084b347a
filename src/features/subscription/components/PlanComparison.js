import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { StyleSheet, View } from 'react-native';
import { ListCard, Row, Text } from '../../../shared/components';
import { colors, spacing } from '../../../shared/theme';
import { COMPARISON_ROWS } from '../utils/paywallContent';

function PlanCell({ planName, value, color }) {
  const Icon = value ? Check : Minus;
  const description = { true: 'included', false: 'not included' }[value] ?? value;
  return (
    <View accessible role="img" aria-label={`${planName}: ${description}`} style={styles.cell}>
      {typeof value === 'string' ? (
        <Text variant="captionStrong" color={color} align="center">
          {value}
        </Text>
      ) : (
        <Icon size={18} color={color} />
      )}
    </View>
  );
}

export function PlanComparison({ highlightedFeature }) {
  return (
    <ListCard>
      <Row gap="none" justify="flex-end" style={styles.row}>
        <Text
          variant="captionStrong"
          color={colors.textSecondary}
          align="center"
          style={styles.cell}
        >
          Starter
        </Text>
        <Text variant="captionStrong" color={colors.violet} align="center" style={styles.cell}>
          Pro
        </Text>
      </Row>
      {COMPARISON_ROWS.map(({ feature, label, starter, pro }) => (
        <Row key={feature} gap="none" style={styles.row}>
          <Text
            variant="bodyStrong"
            color={feature === highlightedFeature ? colors.violet : undefined}
            isFlexible
          >
            {label}
          </Text>
          <PlanCell planName="Starter" value={starter} color={colors.textSecondary} />
          <PlanCell planName="Pro" value={pro} color={colors.violet} />
        </Row>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  cell: { width: 64, alignItems: 'center' },
});
