import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import {
  Badge,
  Card,
  Chip,
  Row,
  SectionHeader,
  SegmentedControl,
  Skeleton,
  Stack,
  Text,
  TimeChart,
} from '../../../shared/components';
import { colors, spacing } from '../../../shared/theme';
import { addDays } from '../../../shared/utils/days';
import { formatNumber, formatSignedNumber } from '../../../shared/utils/numbers';
import { fromMetric } from '../../../shared/utils/units';
import { LIFT_RANGE_OPTIONS } from '../../exercises';
import { useUnits } from '../../profile';
import { getExerciseUnits, useCompletedSessions, useExerciseSetting } from '../../sessions';
import { listLiftTrends } from '../utils/progress';

const MAX_DOTTED_POINT_COUNT = 30;

function LiftChart({ trend: { exercise, estimates } }) {
  const { setting } = useExerciseSetting(exercise.id);
  const { weightUnit } = getExerciseUnits(useUnits(), setting);
  const points = estimates.map(({ day, oneRepMaxKg }) => ({
    day,
    value: fromMetric(oneRepMaxKg, weightUnit),
  }));
  const change = points.at(-1).value - points[0].value;
  const type = points.length > MAX_DOTTED_POINT_COUNT ? 'area' : 'dottedLine';

  return (
    <>
      <Stack gap="none">
        <Row gap="sm">
          <Text variant="label" isFlexible>
            {exercise.name}
          </Text>
          {points.length > 1 && (
            <Badge
              label={`${formatSignedNumber(change, 1)} ${weightUnit}`}
              color={change > 0 ? colors.green : undefined}
            />
          )}
        </Row>
        <Text variant="numberLarge">
          {formatNumber(points.at(-1).value, 1)}
          <Text> {weightUnit}</Text>
        </Text>
      </Stack>
      <TimeChart
        label={`Estimated one-rep max chart for ${exercise.name}`}
        caption={`Best set of each day, in ${weightUnit}`}
        points={points}
        series={[{ key: 'value', color: colors.amber, type }]}
        formatReadout={({ value }) => `${formatNumber(value, 1)} ${weightUnit}`}
      />
    </>
  );
}

export function OneRepMaxSection({ exercisesById, today }) {
  const [dayCount, setDayCount] = useState(LIFT_RANGE_OPTIONS[0].value);
  const [exerciseId, setExerciseId] = useState(null);
  const { data: history } = useCompletedSessions(
    dayCount ? { from: addDays(today, -dayCount) } : {},
  );
  const trends = useMemo(
    () =>
      history &&
      listLiftTrends(
        history.flatMap(({ sets }) => sets),
        exercisesById,
      ),
    [history, exercisesById],
  );
  if (!trends) return <Skeleton heights={[420]} />;

  const selectedTrend = trends.find(({ exercise }) => exercise.id === exerciseId) ?? trends[0];
  return (
    <>
      <SectionHeader title="Estimated one-rep max" />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.lifts}
        contentContainerStyle={styles.liftsContent}
      >
        {trends.map((trend) => (
          <Chip
            key={trend.exercise.id}
            role="radio"
            label={trend.exercise.name}
            isSelected={trend === selectedTrend}
            onPress={() => setExerciseId(trend.exercise.id)}
          />
        ))}
      </ScrollView>
      <Card>
        {selectedTrend ? (
          <LiftChart trend={selectedTrend} />
        ) : (
          <Text align="center">No weighted sets of 12 reps or fewer in this range.</Text>
        )}
        <SegmentedControl
          label="Range"
          options={LIFT_RANGE_OPTIONS}
          value={dayCount}
          onChange={setDayCount}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  lifts: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  liftsContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
