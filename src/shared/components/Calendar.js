import chunk from 'lodash/chunk';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../hooks/useToday';
import { colors, radius, sizes } from '../theme';
import { addDays, addMonths, formatDay, getMonth, getWeekStart, listDays } from '../utils/days';
import { IconButton } from './IconButton';
import { Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const GRID_DAY_COUNT = 6 * 7;

/** A month grid that selects one day up to `maxDay`. */
export function Calendar({ selectedDay, maxDay, onSelect }) {
  const today = useToday();
  const [monthStart, setMonthStart] = useState(`${getMonth(selectedDay)}-01`);
  const gridStart = getWeekStart(monthStart);
  const weeks = chunk(listDays(gridStart, addDays(gridStart, GRID_DAY_COUNT - 1)), 7);
  const nextMonthStart = addMonths(monthStart, 1);

  function renderDay(day) {
    if (getMonth(day) !== getMonth(monthStart)) return <View key={day} style={styles.cell} />;
    const isSelected = day === selectedDay;
    return (
      <Touchable
        key={day}
        role="radio"
        aria-checked={isSelected}
        label={formatDay(day, 'D MMMM YYYY')}
        isDisabled={day > maxDay}
        haptic="selection"
        onPress={() => onSelect(day)}
        style={[styles.cell, day === today && styles.today, isSelected && styles.selected]}
      >
        <Text variant="numberSmall" color={isSelected ? colors.background : undefined}>
          {formatDay(day, 'D')}
        </Text>
      </Touchable>
    );
  }

  return (
    <View>
      <Row>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          isPlain
          onPress={() => setMonthStart(addMonths(monthStart, -1))}
        />
        <Text variant="subheading" align="center" isFlexible>
          {formatDay(monthStart, 'MMMM YYYY')}
        </Text>
        <IconButton
          icon={ChevronRight}
          label="Next month"
          isPlain
          isDisabled={nextMonthStart > maxDay}
          onPress={() => setMonthStart(nextMonthStart)}
        />
      </Row>
      <Row gap="none" aria-hidden style={styles.weekdays}>
        {weeks[0].map((day) => (
          <Text key={day} variant="label" align="center" isFlexible>
            {formatDay(day, 'dd')}
          </Text>
        ))}
      </Row>
      {weeks.map((days) => (
        <Row key={days[0]} gap="none">
          {days.map(renderDay)}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  weekdays: { minHeight: 32 },
  cell: {
    flex: 1,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.inset,
  },
  today: { borderWidth: 1, borderColor: colors.textTertiary },
  selected: { backgroundColor: colors.textPrimary },
});
