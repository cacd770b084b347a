import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useToday } from '../hooks/useToday';
import { colors, radius, spacing } from '../theme';
import { formatRelativeDay } from '../utils/days';
import { Calendar } from './Calendar';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A form row that expands into a calendar of past days. */
export function DayField({ label = 'Date', day, onChange }) {
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  const dayText = formatRelativeDay(day, today);

  function toggleCalendar() {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }

  function handleSelect(selectedDay) {
    setIsExpanded(false);
    onChange(selectedDay);
  }

  return (
    <View style={styles.field}>
      <Touchable
        label={`${label}: ${dayText}`}
        aria-expanded={isExpanded}
        onPress={toggleCalendar}
        style={styles.summary}
      >
        <Text isFlexible>{label}</Text>
        <Text variant="bodyStrong">{dayText}</Text>
        <CalendarIcon size={18} color={colors.textTertiary} />
      </Touchable>
      {isExpanded && <Calendar selectedDay={day} maxDay={today} onSelect={handleSelect} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  summary: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md + 2,
  },
});
