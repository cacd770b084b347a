import CalendarIcon from 'lucide-react-native/icons/calendar';
import Target from 'lucide-react-native/icons/target';
import { useState } from 'react';
import {
  Button,
  Calendar,
  IconButton,
  Screen,
  Sheet,
  Skeleton,
  TabHeader,
} from '../../../shared/components';
import { useToday } from '../../../shared/hooks/useToday';
import { addDays, formatLongDay } from '../../../shared/utils/days';
import { Diary } from '../components/diary/Diary';
import { SUMMARY_CARD_HEIGHT } from '../components/NutritionSummary';
import { useFoodDiary } from '../hooks/useFoodDiary';
import { MAX_FUTURE_DAY_COUNT } from '../utils/slots';

/** Shows the day in the route's `date` parameter. Without one, it follows today past midnight. */
export function FoodScreen({ navigation, route }) {
  const today = useToday();
  const date = route.params?.date ?? today;
  const { data: diary } = useFoodDiary(date);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  function selectDate(selectedDate) {
    setIsCalendarOpen(false);
    navigation.setParams({ date: selectedDate === today ? null : selectedDate });
  }

  const header = (
    <TabHeader label={formatLongDay(date)} title="Food">
      <IconButton
        icon={CalendarIcon}
        label="Choose a day"
        onPress={() => setIsCalendarOpen(true)}
      />
      <IconButton
        icon={Target}
        label="Nutrition targets"
        onPress={() => navigation.navigate('NutritionTargets')}
      />
    </TabHeader>
  );

  return (
    <Screen header={header}>
      {diary ? (
        <Diary diary={diary} today={today} onSelectDate={selectDate} />
      ) : (
        <Skeleton heights={[56, SUMMARY_CARD_HEIGHT, 58, 160, 160]} />
      )}
      {isCalendarOpen && (
        <Sheet title="Choose a day" onClose={() => setIsCalendarOpen(false)}>
          <Calendar
            selectedDay={date}
            maxDay={addDays(today, MAX_FUTURE_DAY_COUNT)}
            onSelect={selectDate}
          />
          <Button label="Go to today" variant="outline" onPress={() => selectDate(today)} />
        </Sheet>
      )}
    </Screen>
  );
}
