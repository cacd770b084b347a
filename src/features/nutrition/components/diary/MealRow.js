import { StyleSheet } from 'react-native';
import { Badge, Row, Stack, Text, Touchable } from '../../../../shared/components';
import { colors, sizes, spacing } from '../../../../shared/theme';
import { formatNumber } from '../../../../shared/utils/numbers';
import { formatMealDetails, MACRO_FIELDS } from '../../utils/nutrients';

export function MealRow({ meal, onPress }) {
  const kcalText = formatNumber(meal.kcal);
  const hasDetails = Boolean(meal.grams) || MACRO_FIELDS.some((field) => meal[field] > 0);
  return (
    <Touchable
      label={`${meal.name}, ${meal.aiEstimated ? 'about ' : ''}${kcalText} kcal`}
      onPress={onPress}
      style={styles.row}
    >
      <Stack gap="none" isFlexible>
        <Row gap="none" canWrap style={styles.title}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {meal.name}
          </Text>
          {meal.aiEstimated && <Badge label="Estimate" color={colors.amber} />}
        </Row>
        {hasDetails && <Text variant="metric">{formatMealDetails(meal)}</Text>}
      </Stack>
      <Text variant="numberSmall">{kcalText}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 10,
  },
  title: { columnGap: spacing.sm, rowGap: spacing.xs },
});
