import { StyleSheet } from 'react-native';
import { Row, Stack, Text } from '../../../shared/components';
import { colors, radius, spacing } from '../../../shared/theme';
import { formatNumber } from '../../../shared/utils/numbers';
import { NUTRIENTS } from '../utils/nutrients';

const MAX_DECIMAL_GRAMS = 10;

function formatAmount(nutrients, field) {
  if (!nutrients) return '–';
  const amount = nutrients[field];
  if (field === 'kcal') return formatNumber(amount);
  return `${formatNumber(amount, amount < MAX_DECIMAL_GRAMS ? 1 : 0)}g`;
}

/** The kcal and macros of `nutrients` side by side, or dashes when it is null. */
export function NutrientTiles({ nutrients }) {
  return (
    <Row gap="none" aria-live="polite" style={styles.tiles}>
      {Object.entries(NUTRIENTS).map(([field, { label, color }]) => (
        <Stack key={field} gap="none" align="center" accessible isFlexible>
          <Text variant="number" color={color} numberOfLines={1} adjustsFontSizeToFit>
            {formatAmount(nutrients, field)}
          </Text>
          <Text variant="caption">{field === 'kcal' ? 'kcal' : label}</Text>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: {
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.row,
    backgroundColor: colors.inset,
  },
});
