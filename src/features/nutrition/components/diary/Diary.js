import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { Card } from '../../../../shared/components';
import { formatNumber } from '../../../../shared/utils/numbers';
import { QUICK_ADD_DRAFT } from '../../utils/mealDrafts';
import { getSlotForHour, SLOTS } from '../../utils/slots';
import { AddMealSheet } from '../meal/AddMealSheet';
import { NutritionSummary } from '../NutritionSummary';
import { AddMealActions } from './AddMealActions';
import { DateStrip } from './DateStrip';
import { MealList } from './MealList';
import { TargetPrompt } from './TargetPrompt';
import { WeekCard } from './WeekCard';

const FIRST_PAINT_SLOT_COUNT = 1;

/** The content of the Food tab, for `diary` from `useFoodDiary`. */
export function Diary({ diary, today, onSelectDate }) {
  const { date, week, totals, target } = diary;
  const navigation = useNavigation();
  const [quickAddDestination, setQuickAddDestination] = useState(null);
  // False on the first render, so that cards below the fold do not delay the first paint.
  const hasPainted = useDeferredValue(true, false);

  const getDestination = () => ({ date, slot: getSlotForHour(new Date().getHours()) });
  const energy = {
    value: totals.kcal,
    caption: target ? `of ${formatNumber(target.kcal)}` : 'kcal',
  };

  return (
    <>
      <DateStrip week={week} selectedDate={date} today={today} onSelect={onSelectDate} />
      <Card>
        <NutritionSummary totals={totals} target={target} energy={energy} />
      </Card>
      <AddMealActions
        onOpenRoute={(routeName) =>
          navigation.navigate(routeName, { destination: getDestination() })
        }
        onQuickAdd={() => setQuickAddDestination(getDestination())}
      />
      {date === today && <TargetPrompt target={target} />}
      <MealList
        diary={diary}
        today={today}
        slotCount={hasPainted ? SLOTS.length : FIRST_PAINT_SLOT_COUNT}
      />
      {hasPainted && <WeekCard diary={diary} today={today} onSelectDate={onSelectDate} />}
      {quickAddDestination && (
        <AddMealSheet
          draft={QUICK_ADD_DRAFT}
          destination={quickAddDestination}
          onClose={() => setQuickAddDestination(null)}
        />
      )}
    </>
  );
}
