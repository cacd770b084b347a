import sumBy from 'lodash/sumBy';
import { StyleSheet, View } from 'react-native';
import { Card, Row, Stack, Text } from '../../../shared/components';
import { useToday } from '../../../shared/hooks/useToday';
import { colors, radius } from '../../../shared/theme';
import { addDays, formatDay, getWeekStart, listDays } from '../../../shared/utils/days';
import { formatCount } from '../../../shared/utils/numbers';
import { useWeekSessions } from '../../programs';

const SLOT_HEIGHT = 38;
const MIN_BAR_HEIGHT = 16;

function DayColumn({ day, isToday, setCount, maxSetCount }) {
  const weekday = formatDay(day, 'dddd');
  const height = Math.max(MIN_BAR_HEIGHT, (SLOT_HEIGHT * setCount) / maxSetCount);
  return (
    <Stack
      gap="xs"
      isFlexible
      accessible
      role="img"
      aria-label={`${weekday}: ${formatCount(setCount, 'set')}`}
    >
      <View style={[styles.slot, isToday && setCount === 0 && styles.todaySlot]}>
        {setCount > 0 && <View style={[styles.bar, { height }]} />}
      </View>
      <Text variant="metric" align="center" color={isToday ? colors.textPrimary : undefined}>
        {weekday[0]}
      </Text>
    </Stack>
  );
}

/** The sets logged on each day of this week, and the workouts done out of `plannedCount`. */
export function WeekActivityCard({ plannedCount }) {
  const today = useToday();
  const { data: sessions = [] } = useWeekSessions(today);
  const weekStart = getWeekStart(today);
  const days = listDays(weekStart, addDays(weekStart, 6));
  const setCounts = days.map((day) =>
    sumBy(sessions, ({ date, setCount }) => (date === day ? setCount : 0)),
  );

  return (
    <Card>
      <Row justify="space-between">
        <Text variant="label">This week</Text>
        <Text variant="metric" color={colors.textSecondary}>
          {sessions.length <= plannedCount
            ? `${sessions.length} of ${plannedCount} done`
            : formatCount(sessions.length, 'workout')}
        </Text>
      </Row>
      <Row gap="sm">
        {days.map((day, index) => (
          <DayColumn
            key={day}
            day={day}
            isToday={day === today}
            setCount={setCounts[index]}
            maxSetCount={Math.max(1, ...setCounts)}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  slot: {
    height: SLOT_HEIGHT,
    justifyContent: 'flex-end',
    borderRadius: radius.inset,
    backgroundColor: colors.inset,
  },
  todaySlot: { borderWidth: 1, borderColor: colors.textSecondary },
  bar: { borderRadius: radius.inset, backgroundColor: colors.green },
});
