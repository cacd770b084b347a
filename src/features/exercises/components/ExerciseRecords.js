import Trophy from 'lucide-react-native/icons/trophy';
import { useMemo } from 'react';
import {
  Badge,
  Card,
  ListCard,
  ListRow,
  Row,
  Stack,
  Text,
  TimeChart,
} from '../../../shared/components';
import { useToday } from '../../../shared/hooks/useToday';
import { colors } from '../../../shared/theme';
import { formatRelativeDay } from '../../../shared/utils/days';
import { formatCount, formatNumber, formatSignedNumber } from '../../../shared/utils/numbers';
import { describePersonalRecord, usePersonalRecords } from '../../sessions';
import { buildExerciseCharts } from '../utils/buildExerciseCharts';

function ChartCard({ chart: { title, unit, points }, color }) {
  const latestValue = points.at(-1).value;
  const hasTrend = points.length > 1;
  const suffix = unit === '%' ? unit : ` ${unit}`;
  return (
    <Card>
      <Stack gap="none">
        <Row justify="space-between" gap="xs" canWrap>
          <Text variant="label">{title}</Text>
          {hasTrend && (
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
      {hasTrend ? (
        <TimeChart
          label={`${title} chart of ${formatCount(points.length, 'day')}`}
          caption={`Best set of each day, in ${unit}`}
          points={points}
          series={[{ key: 'value', color, type: 'area' }]}
          formatReadout={({ value }) => `${formatNumber(value, 2)}${suffix}`}
          height={160}
        />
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
