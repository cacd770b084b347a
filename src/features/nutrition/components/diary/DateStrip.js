import { StyleSheet, View } from 'react-native';
import { ProgressBar, Row, Text, Touchable } from '../../../../shared/components';
import { colors, radius, spacing } from '../../../../shared/theme';
import { formatDay, formatLongDay } from '../../../../shared/utils/days';

/** The days of `week`, each with its progress towards that day's calorie target. */
export function DateStrip({ week, selectedDate, today, onSelect }) {
  return (
    <Row gap="none" role="radiogroup" aria-label="Day">
      {week.map(({ date, totals, target }) => (
        <Touchable
          key={date}
          role="radio"
          aria-checked={date === selectedDate}
          label={formatLongDay(date)}
          haptic="selection"
          hitSlop={spacing.xs}
          onPress={() => onSelect(date)}
          style={[styles.day, date === selectedDate && styles.selected]}
        >
          <Text
            variant="label"
            color={date === today ? colors.red : undefined}
            style={styles.weekday}
          >
            {formatDay(date, 'dd')}
          </Text>
          <Text variant="numberSmall" color={date > today ? colors.textTertiary : undefined}>
            {formatDay(date, 'D')}
          </Text>
          <View aria-hidden style={styles.progress}>
            <ProgressBar
              progress={target ? totals.kcal / target.kcal : 0}
              color={colors.red}
              height={3}
            />
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: radius.inset,
    borderWidth: 1,
    borderColor: colors.background,
  },
  selected: { borderColor: colors.borderStrong, backgroundColor: colors.card },
  weekday: { fontSize: 11, letterSpacing: 0.4 },
  progress: { width: 20, marginTop: 2 },
});
