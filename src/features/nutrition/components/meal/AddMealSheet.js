import { Button, Sheet } from '../../../../shared/components';
import { useSchemaForm } from '../../../../shared/hooks/useSchemaForm';
import { useAddMeals } from '../../hooks/useAddMeals';
import { QUICK_ADD_NAME } from '../../utils/mealDrafts';
import { createMealSchema, toMealFormValues } from '../../utils/mealSchema';
import { MealFields } from './MealFields';

/** Logs `draft` at `destination`, then calls `onAdded`, which defaults to `onClose`. */
export function AddMealSheet({ draft, destination, onClose, onAdded = onClose, children }) {
  const meal = { ...draft, ...destination };
  const addMeals = useAddMeals();
  const { control, handleSubmit, formState } = useSchemaForm(
    createMealSchema(meal),
    toMealFormValues(meal),
  );

  async function addMeal(values) {
    if (await addMeals([{ ...meal, ...values }])) onAdded();
  }

  return (
    <Sheet
      title={meal.name || QUICK_ADD_NAME}
      pinnedButton={<Button label="Add food" onPress={handleSubmit(addMeal)} />}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
    >
      <MealFields control={control} meal={meal} />
      {children}
    </Sheet>
  );
}
