import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { Controller } from 'react-hook-form';
import { Button, DayField, Row, Sheet } from '../../../../shared/components';
import { useSchemaForm } from '../../../../shared/hooks/useSchemaForm';
import { colors } from '../../../../shared/theme';
import { useRecordWriter } from '../../../../storage';
import { createMealSchema, toMealFormValues } from '../../utils/mealSchema';
import { SavedPhoto } from '../photo/MealPhoto';
import { MealFields } from './MealFields';

/** Edits, moves or deletes `meal`. `onCopy` receives it with the values on screen. */
export function EditMealSheet({ meal, onCopy, onClose }) {
  const { saveRecord, deleteRecord } = useRecordWriter();
  const { control, handleSubmit, formState } = useSchemaForm(
    createMealSchema(meal),
    toMealFormValues(meal),
  );

  async function saveMeal(values) {
    if (await saveRecord('meals', { ...meal, ...values })) onClose();
  }

  async function deleteMeal() {
    if (await deleteRecord('meals', meal, { undoMessage: 'Meal deleted' })) onClose();
  }

  return (
    <Sheet
      title="Edit meal"
      label={meal.aiEstimated && 'Estimate'}
      labelColor={colors.amber}
      pinnedButton={<Button label="Save meal" onPress={handleSubmit(saveMeal)} />}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
    >
      {meal.photoKey && <SavedPhoto photoKey={meal.photoKey} />}
      <MealFields control={control} meal={meal} canRename />
      <Controller
        control={control}
        name="date"
        render={({ field }) => <DayField day={field.value} onChange={field.onChange} />}
      />
      <Row justify="space-evenly">
        <Button
          label="Copy"
          icon={Copy}
          variant="plain"
          onPress={handleSubmit((values) => onCopy({ ...meal, ...values }))}
        />
        <Button
          label="Delete"
          icon={Trash}
          variant="plain"
          color={colors.red}
          onPress={deleteMeal}
        />
      </Row>
    </Sheet>
  );
}
