import chunk from 'lodash/chunk';
import { StyleSheet, View } from 'react-native';
import { Card, ProgressBar, Row, Skeleton, Text, Touchable } from '../../../shared/components';
import { applyOpacity, colors, radius, sizes, spacing } from '../../../shared/theme';
import { addDays, formatDay, listDays } from '../../../shared/utils/days';
import { useSupplementPlan } from '../hooks/useSupplementPlan';
import { calculateAdherencePct, countTakenDoses, listDoses } from '../utils/doses';

const GRID_DAY_COUNT = 28;

function DayCell({ day, doses, isSelected, onSelect }) {
  const takenCount = countTakenDoses(doses);
  const hasDoses = doses.length > 0;
  const isComplete = hasDoses && takenCount === doses.length;
  const status = hasDoses ? `${takenCount} of ${doses.length} taken` : 'nothing planned';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={`${formatDay(day, 'D MMMM')}, ${status}`}
      haptic="selection"
      onPress={() => onSelect(day)}
      style={styles.cell}
    >
      <View
        style={[
          styles.tile,
          hasDoses && styles.planned,
          isComplete && styles.complete,
          isSelected && styles.selected,
        ]}
      >
        <Text variant="metric" align="center" color={isComplete ? colors.textPrimary : undefined}>
          {formatDay(day, 'D')}
        </Text>
        {hasDoses && (
          <ProgressBar
            label={status}
            progress={takenCount / doses.length}
            color={isComplete ? colors.green : colors.amber}
            height={3}
          />
        )}
      </View>
    </Touchable>
  );
}

/** A grid of the days up to `today`. Pressing one selects it. */
export function AdherenceCard({ today, selectedDay, onSelectDay }) {
  const days = listDays(addDays(today, 1 - GRID_DAY_COUNT), today);
  const { data: plan } = useSupplementPlan(days[0], today);
  if (!plan) return <Skeleton heights={[270]} />;

  const weeks = chunk(days, 7);
  const dosesByDay = Object.fromEntries(days.map((day) => [day, listDoses(plan, day)]));
  const adherencePct = calculateAdherencePct(Object.values(dosesByDay).flat(), today);

  return (
    <Card>
      <Row>
        <Text variant="label" isFlexible>
          Last {GRID_DAY_COUNT} days
        </Text>
        {adherencePct !== null && (
          <Text variant="number">
            {adherencePct}%<Text variant="caption"> taken</Text>
          </Text>
        )}
      </Row>
      <View role="radiogroup" aria-label="Day">
        <Row gap="none" aria-hidden>
          {weeks[0].map((day) => (
            <Text key={day} variant="metric" align="center" isFlexible>
              {formatDay(day, 'dd')}
            </Text>
          ))}
        </Row>
        {weeks.map((weekDays) => (
          <Row key={weekDays[0]} gap="none">
            {weekDays.map((day) => (
              <DayCell
                key={day}
                day={day}
                doses={dosesByDay[day]}
                isSelected={day === selectedDay}
                onSelect={onSelectDay}
              />
            ))}
          </Row>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, height: sizes.touchTarget, padding: 2 },
  tile: {
    flex: 1,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.inset - 2,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  planned: { backgroundColor: colors.inset },
  complete: { backgroundColor: applyOpacity(colors.green, 0.18) },
  selected: { borderColor: colors.textPrimary },
});
