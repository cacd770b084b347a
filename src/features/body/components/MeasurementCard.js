import { useState } from 'react';
import {
  Badge,
  Card,
  Row,
  SegmentedControl,
  Skeleton,
  Stack,
  Text,
  TimeChart,
} from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { formatCount, formatNumber, formatSignedNumber } from '../../../shared/utils/numbers';
import { useUnits } from '../../profile';
import { useMeasurementHistory } from '../hooks/useMeasurementHistory';
import { getMeasurementUnit, MEASUREMENTS } from '../utils/measurements';

export const MEASUREMENT_CARD_HEIGHT = 364;

const RANGE_OPTIONS = [
  { value: 30, label: '1M' },
  { value: 91, label: '3M' },
  { value: 365, label: '1Y' },
  { value: null, label: 'All' },
];
const TREND_SERIES = [
  { key: 'value', color: colors.textTertiary, type: 'dots' },
  { key: 'trend', color: colors.teal, type: 'area' },
];
const READING_SERIES = [{ key: 'value', color: colors.teal, type: 'dottedLine' }];

/** The chart of one measurement up to its latest reading on `lastDay`. Weight also has a trend. */
export function MeasurementCard({ field, lastDay }) {
  const unit = getMeasurementUnit(field, useUnits());
  const [dayCount, setDayCount] = useState(91);
  const { data: history } = useMeasurementHistory({ field, unit, lastDay, dayCount });
  if (!history) return <Skeleton heights={[MEASUREMENT_CARD_HEIGHT]} />;

  const { points, change, weeklyRate } = history;
  const hasTrend = field === 'weightKg';
  const title = hasTrend ? 'Trend weight' : MEASUREMENTS[field].label;
  const { trend, value } = points.at(-1);
  const suffix = unit === '%' ? unit : ` ${unit}`;
  const formatReadout = (point) => formatNumber(point.value, 2) + suffix;

  return (
    <Card>
      <Stack gap="none">
        <Row justify="space-between" canWrap gap="xs">
          <Text variant="label">{title}</Text>
          {hasTrend && weeklyRate !== null && (
            <Badge
              label={`${formatSignedNumber(weeklyRate, 1)} ${unit} / week`}
              color={colors.teal}
            />
          )}
          {!hasTrend && points.length > 1 && (
            <Badge label={formatSignedNumber(change, 1) + suffix} color={colors.teal} />
          )}
        </Row>
        <Text variant="numberLarge">
          {formatNumber(hasTrend ? trend : value, 1)}
          <Text>{suffix}</Text>
        </Text>
      </Stack>
      <TimeChart
        label={`${title} chart with ${formatCount(points.length, 'reading')}`}
        caption={`Last reading ${formatReadout(points.at(-1))}`}
        points={points}
        series={hasTrend ? TREND_SERIES : READING_SERIES}
        formatReadout={formatReadout}
      />
      <SegmentedControl
        label="Range"
        options={RANGE_OPTIONS}
        value={dayCount}
        onChange={setDayCount}
      />
    </Card>
  );
}
