import CalendarIcon from 'lucide-react-native/icons/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { addDays, formatRelativeDay } from '../utils/days';
import { Button } from './Button';
import { Calendar } from './Calendar';
import { IconButton } from './IconButton';
import { Row } from './layout';
import { Sheet } from './Sheet';

/** Steps through the days up to `today`. Pressing the day opens a calendar. */
export function DayPager({ day, today, onChange }) {
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  function selectDay(selectedDay) {
    setIsCalendarOpen(false);
    onChange(selectedDay);
  }

  return (
    <Row justify="space-between">
      <IconButton
        icon={ChevronLeft}
        label="Previous day"
        isPlain
        onPress={() => onChange(addDays(day, -1))}
      />
      <Button
        icon={CalendarIcon}
        label={formatRelativeDay(day, today)}
        variant="plain"
        onPress={() => setIsCalendarOpen(true)}
      />
      <IconButton
        icon={ChevronRight}
        label="Next day"
        isPlain
        isDisabled={day >= today}
        onPress={() => onChange(addDays(day, 1))}
      />
      {isCalendarOpen && (
        <Sheet title="Choose a day" onClose={() => setIsCalendarOpen(false)}>
          <Calendar selectedDay={day} maxDay={today} onSelect={selectDay} />
        </Sheet>
      )}
    </Row>
  );
}
