import meanBy from 'lodash/meanBy';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  BarChart,
  Card,
  IconButton,
  Row,
  SegmentedControl,
  Text,
} from '../../../../shared/components';
import { addDays, formatDay } from '../../../../shared/utils/days';
import { formatNumber } from '../../../../shared/utils/numbers';
import { NUTRIENTS } from '../../utils/nutrients';

function describeAverage(week, field, today) {
  const loggedDays = week.filter(({ totals }) => totals.kcal > 0);
  if (loggedDays.length === 0) return 'Nothing logged this week';
  // Today is still incomplete, and would lower the average.
  const completeDays = loggedDays.filter(({ date }) => date < today);
  if (completeDays.length === 0) return 'Tap a day for its total';
  const average = meanBy(completeDays, ({ totals }) => totals[field]);
  return `Average ${formatNumber(average)} ${NUTRIENTS[field].unit} a day`;
}

function toBar({ date, totals, target }, field) {
  const targetText = target ? ` of ${formatNumber(target[field])}` : '';
  return {
    key: date,
    label: formatDay(date, 'dd'),
    value: totals[field],
    readout: `${formatDay(date, 'ddd D')}: ${formatNumber(totals[field])}${targetText} ${NUTRIENTS[field].unit}`,
  };
}

export function WeekCard({ diary: { date, week, target }, today, onSelectDate }) {
  const [field, setField] = useState('kcal');
  const options = Object.entries(NUTRIENTS).map(([value, { label }]) => ({
    value,
    label: value === 'kcal' ? 'kcal' : label,
  }));
  const weekEnd = week.at(-1).date;

  return (
    <Card>
      <Row gap="none" style={styles.header}>
        <Text variant="label" role="heading" aria-level={2} isFlexible>
          {formatDay(week[0].date, 'D MMM')} – {formatDay(weekEnd, 'D MMM')}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label="Previous week"
          isPlain
          onPress={() => onSelectDate(addDays(date, -7))}
        />
        <IconButton
          icon={ChevronRight}
          label="Next week"
          isPlain
          isDisabled={weekEnd >= today}
          onPress={() => onSelectDate(addDays(date, 7))}
        />
      </Row>
      <BarChart
        bars={week.map((daySummary) => toBar(daySummary, field))}
        caption={describeAverage(week, field, today)}
        color={NUTRIENTS[field].color}
        targetValue={target?.[field]}
      />
      <SegmentedControl label="Chart" options={options} value={field} onChange={setField} />
    </Card>
  );
}

const styles = StyleSheet.create({ header: { marginVertical: -10, marginRight: -10 } });
