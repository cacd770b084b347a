import { BarChart, Card, Stack, Text } from '../../../shared/components';
import { applyOpacity, colors } from '../../../shared/theme';
import { formatDay } from '../../../shared/utils/days';
import { formatCount, formatNumber } from '../../../shared/utils/numbers';
import { formatQuantity, fromMetric } from '../../../shared/utils/units';

const LABEL_INTERVAL = 4;

/** @param props.weeks The result of `sumWeeks`, ending with the current week. */
export function WeeklyVolumeCard({ weeks, weightUnit }) {
  const [previousWeek, currentWeek] = weeks.slice(-2);
  const bars = weeks.map((week, index) => {
    const dayText = formatDay(week.weekStart, 'D MMM');
    const volumeText = formatQuantity(week.volumeKg, weightUnit, 0);
    return {
      key: week.weekStart,
      label: index % LABEL_INTERVAL === 1 ? dayText : '',
      value: fromMetric(week.volumeKg, weightUnit),
      readout: `${dayText} · ${volumeText} · ${formatCount(week.sessionCount, 'workout')}`,
      color: week === currentWeek ? colors.red : applyOpacity(colors.red, 0.55),
    };
  });

  return (
    <Card>
      <Stack gap="none">
        <Text variant="label">Volume this week</Text>
        <Text variant="numberLarge">
          {formatNumber(fromMetric(currentWeek.volumeKg, weightUnit))}
          <Text> {weightUnit}</Text>
        </Text>
      </Stack>
      <BarChart
        bars={bars}
        caption={
          previousWeek.sessionCount > 0
            ? `Last week ${formatQuantity(previousWeek.volumeKg, weightUnit, 0)}`
            : 'No workouts last week'
        }
      />
    </Card>
  );
}
