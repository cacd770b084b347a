import keyBy from 'lodash/keyBy';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Row, SegmentedControl, Text, TimeChart } from '../../../shared/components';
import { colors, radius } from '../../../shared/theme';
import { addDays, listDays } from '../../../shared/utils/days';
import { formatNumber } from '../../../shared/utils/numbers';
import { formatSleep } from '../utils/explainReadiness';

const METRICS = {
  score: { label: 'Score', unit: 'Points', color: colors.teal, formatValue: String },
  sleepHours: { label: 'Sleep', unit: 'Hours', color: colors.blue, formatValue: formatSleep },
  hrvMs: {
    label: 'HRV',
    unit: 'Milliseconds',
    color: colors.violet,
    formatValue: (hrvMs) => `${formatNumber(hrvMs)} ms`,
  },
};
const METRIC_OPTIONS = Object.entries(METRICS).map(([value, { label }]) => ({ value, label }));
const RANGE_OPTIONS = [7, 28, 90].map((value) => ({ value, label: `${value}d` }));
const SCORE_DOMAIN = { min: 0, max: 100 };

function listTrendPoints({ days, checkIns, sessions, field }) {
  const checkInsByDay = keyBy(checkIns, 'date');
  const trainingDays = new Set(sessions.map(({ date }) => date));
  return days.map((day) => {
    const value = checkInsByDay[day]?.[field] ?? null;
    const hasTrained = trainingDays.has(day);
    return { day, value, hasTrained, trainingValue: hasTrained ? value : null };
  });
}

export function TrendCard({ checkIns, sessions, usualRange, today }) {
  const [field, setField] = useState('score');
  const [dayCount, setDayCount] = useState(28);
  const { label, unit, color, formatValue } = METRICS[field];
  const points = listTrendPoints({
    days: listDays(addDays(today, 1 - dayCount), today),
    checkIns,
    sessions,
    field,
  });
  const isScore = field === 'score';
  const formatReadout = ({ value, hasTrained }) =>
    (value === null ? 'no reading' : formatValue(value)) + (hasTrained ? ' · trained' : '');

  return (
    <Card>
      <Row>
        <Text variant="label" isFlexible>
          Trend
        </Text>
        <SegmentedControl
          label="Range"
          options={RANGE_OPTIONS}
          value={dayCount}
          onChange={setDayCount}
          style={styles.range}
        />
      </Row>
      {points.some(({ value }) => value !== null) ? (
        <TimeChart
          label={`${label} over ${dayCount} days`}
          caption={unit}
          points={points}
          series={[
            { key: 'value', color, type: 'line' },
            { key: 'value', color, type: 'dots' },
            { key: 'trainingValue', color: colors.textPrimary, type: 'markers' },
          ]}
          formatReadout={formatReadout}
          yDomain={isScore ? SCORE_DOMAIN : undefined}
          referenceBands={
            isScore && usualRange
              ? [
                  {
                    y1: usualRange.min,
                    y2: usualRange.max,
                    color: colors.textPrimary,
                    opacity: 0.07,
                  },
                ]
              : []
          }
        />
      ) : (
        <Text
          align="center"
          style={styles.emptyText}
        >{`Nothing in the last ${dayCount} days. Add it in your morning check-in.`}</Text>
      )}
      <Row gap="sm" justify="center">
        <View style={styles.legendMarker} />
        <Text variant="caption">Training day</Text>
      </Row>
      <SegmentedControl
        label="Measure"
        options={METRIC_OPTIONS}
        value={field}
        onChange={setField}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  range: { minWidth: 164 },
  emptyText: { paddingVertical: 78 },
  legendMarker: {
    width: 9,
    height: 9,
    borderRadius: radius.full,
    borderWidth: 1.5,
    borderColor: colors.textPrimary,
  },
});
