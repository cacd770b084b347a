import { useState } from 'react';
import { Button, Calendar, Sheet } from '../../../../shared/components';
import { addDays, formatRelativeDay } from '../../../../shared/utils/days';
import { useAddMeals } from '../../hooks/useAddMeals';
import { copyMeal } from '../../utils/mealDrafts';
import { summarizeMeals } from '../../utils/nutrients';
import { MAX_FUTURE_DAY_COUNT } from '../../utils/slots';
import { SlotPicker } from './SlotPicker';

/** Copies `meals`, all of one day, to another. Meals of one slot can go to another slot. */
export function CopyMealsSheet({ title, meals, today, onClose }) {
  const addMeals = useAddMeals();
  const [source] = meals;
  const isSingleSlot = meals.every((meal) => meal.slot === source.slot);
  const [date, setDate] = useState(source.date === today ? addDays(today, 1) : today);
  const [slot, setSlot] = useState(source.slot);
  const dayText = formatRelativeDay(date, today);

  async function addCopies() {
    const copies = meals.map((meal) => ({
      ...copyMeal(meal),
      date,
      slot: isSingleSlot ? slot : meal.slot,
    }));
    if (await addMeals(copies, `Copied to ${dayText}`)) onClose();
  }

  return (
    <Sheet
      title={title}
      label={summarizeMeals(meals)}
      pinnedButton={<Button label={`Copy to ${dayText}`} onPress={addCopies} />}
      onClose={onClose}
    >
      {isSingleSlot && <SlotPicker value={slot} onChange={setSlot} />}
      <Calendar
        selectedDay={date}
        maxDay={addDays(today, MAX_FUTURE_DAY_COUNT)}
        onSelect={setDate}
      />
    </Sheet>
  );
}
