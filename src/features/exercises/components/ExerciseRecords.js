import Trophy from 'lucide-react-native/icons/trophy';
import { useMemo, useState } from 'react';
import {
  Badge,
  Card,
  ListCard,
  ListRow,
  Row,
  SegmentedControl,
  Stack,
  Text,
  TimeChart,
} from '../../../shared/components';
import { useToday } from '../../../shared/hooks/useToday';
import { colors } from '../../../shared/theme';
import { addDays, formatRelativeDay } from '../../../shared/utils/days';
import { formatCount, formatNumber, formatSignedNumber } from '../../../shared/utils/numbers';
import { describePersonalRecord, usePersonalRecords } from '../../sessions';
import { buildExerciseCharts } from '../utils/buildExerciseCharts';
import { LIFT_RANGE_OPTIONS } from './liftRangeOptions';

/** A chart whose range ends at its latest point. */
function ChartCard({ chart: { title, unit, points: allPoints }, color }) {
  const [dayCount, setDayCount] = useState(null);
  const { day: latestDay, value: latestValue } = allPoints.at(-1);
  const firstDay = dayCount ? addDays(latestDay, -dayCount) : allPoints[0].day;
  const points = allPoints.filter(({ day }) => day >= firstDay);
  const suffix = unit === '%' ? unit : ` ${unit}`;
  return (
    <Card>
      <Stack gap="none">
        <Row justify="space-between" gap="xs" canWrap>
          <Text variant="label">{title}</Text>
          {points.length > 1 && (
            <Badge
              label={`${formatSignedNumber(latestValue - points[0].value, 2)}${suffix}`}
              color={color}
            />
          )}
        </Row>
        <Text variant="numberLarge">
          {formatNumber(latestValue, 2)}
          <Text>{suffix}</Text>
        </Text>
      </Stack>
      {allPoints.length > 1 ? (
        <>
          <TimeChart
            label={`${title} chart of ${formatCount(points.length, 'day')}`}
            caption={`Best set of each day, in ${unit}`}
            points={points}
            series={[{ key: 'value', color, type: 'area' }]}
            formatReadout={({ value }) => `${formatNumber(value, 2)}${suffix}`}
            height={160}
          />
          <SegmentedControl
            label={`${title} range`}
            options={LIFT_RANGE_OPTIONS}
            value={dayCount}
            onChange={setDayCount}
          />
        </>
      ) : (
        <Text variant="caption">Log it on another day to see a trend.</Text>
      )}
    </Card>
  );
}

export function ExerciseRecords({ exercise, history, units, color }) {
  const today = useToday();
  const { data: personalRecords = [] } = usePersonalRecords(exercise);
  const charts = useMemo(
    () => buildExerciseCharts(exercise, history, units),
    [exercise, history, units],
  );

  function renderPersonalRecord(record) {
    const { label, valueText } = describePersonalRecord(record, units);
    return (
      <ListRow
        key={record.type}
        icon={Trophy}
        iconColor={colors.amber}
        title={label}
        metric={formatRelativeDay(record.date, today)}
        value={valueText}
      />
    );
  }

  return (
    <>
      {personalRecords.length > 0 && (
        <ListCard>{personalRecords.map(renderPersonalRecord)}</ListCard>
      )}
      {charts.map((chart) => (
        <ChartCard key={chart.title} chart={chart} color={color} />
      ))}
    </>
  );
}
