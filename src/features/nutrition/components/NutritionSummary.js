import { StyleSheet, useWindowDimensions } from 'react-native';
import { ProgressBar, Ring, Row, Stack, Text } from '../../../shared/components';
import { colors, fonts } from '../../../shared/theme';
import { formatNumber } from '../../../shared/utils/numbers';
import { MACRO_FIELDS, NUTRIENTS } from '../utils/nutrients';

export const SUMMARY_CARD_HEIGHT = 146;

const MAX_RING_SIZE = 112;
const RING_WIDTH_FRACTION = 0.3;

function describeEnergy(kcal, target) {
  if (!target) return { value: kcal, caption: 'kcal eaten' };
  if (kcal === 0) return { value: target.kcal, caption: 'kcal target' };
  const remainingKcal = target.kcal - Math.round(kcal);
  return { value: Math.abs(remainingKcal), caption: remainingKcal < 0 ? 'kcal over' : 'kcal left' };
}

function MacroProgress({ field, totals, target }) {
  const { label, color } = NUTRIENTS[field];
  return (
    <Stack gap="xs">
      <Row gap="none" justify="space-between" canWrap>
        <Text variant="caption" color={colors.textSecondary}>
          {label}
        </Text>
        <Text variant="metric">
          <Text variant="metric" color={colors.textPrimary} style={styles.total}>
            {formatNumber(totals[field])}
          </Text>
          {target && `/${formatNumber(target[field])}`} g
        </Text>
      </Row>
      <ProgressBar
        label={label}
        color={color}
        progress={target ? totals[field] / target[field] : 0}
      />
    </Stack>
  );
}

/** The calorie ring beside the macro bars. `energy` replaces the ring's `{ value, caption }`. */
export function NutritionSummary({ totals, target, energy = describeEnergy(totals.kcal, target) }) {
  const ringSize = Math.min(MAX_RING_SIZE, useWindowDimensions().width * RING_WIDTH_FRACTION);
  return (
    <Row gap="lg">
      <Ring size={ringSize} progress={target ? totals.kcal / target.kcal : 0}>
        <Text variant="number" maxFontSizeMultiplier={1.1}>
          {formatNumber(energy.value)}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={1.1} style={styles.ringCaption}>
          {energy.caption}
        </Text>
      </Ring>
      <Stack isFlexible>
        {MACRO_FIELDS.map((field) => (
          <MacroProgress key={field} field={field} totals={totals} target={target} />
        ))}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  total: { fontFamily: fonts.monoBold },
  ringCaption: { fontSize: 12, lineHeight: 16 },
});
