import { Controller } from 'react-hook-form';
import { z } from 'zod';
import {
  Button,
  ChipSelect,
  FieldError,
  FormField,
  Sheet,
  Text,
} from '../../../../shared/components';
import { useSchemaForm } from '../../../../shared/hooks/useSchemaForm';
import { createNumberSchema } from '../../../../shared/utils/fieldSchemas';
import { useExerciseSetting } from '../../../sessions';
import { usePlatesByUnit } from '../../hooks/useWorkoutContext';
import { PLATE_SIZES } from '../../utils/plates';

// In the exercise's own unit, as `ExerciseSetting.barWeight` is.
const BAR_WEIGHT_LIMIT = { min: 0, max: 100 };

const platesSchema = z.object({
  barWeight: createNumberSchema(BAR_WEIGHT_LIMIT),
  plates: z.array(z.number()).min(1, 'Choose at least one plate'),
});

/** Edits this exercise's bar, and the plates that all barbell lifts in its unit share. */
export function PlatesSheet({ resolvedItem: { exercise, loading }, onClose }) {
  const { unit } = loading;
  const { saveSetting } = useExerciseSetting(exercise.id);
  const { setValue: setPlatesByUnit } = usePlatesByUnit();
  const { control, handleSubmit, formState } = useSchemaForm(platesSchema, {
    barWeight: String(loading.barWeight),
    plates: loading.plates,
  });

  async function savePlates({ barWeight, plates }) {
    await setPlatesByUnit((platesByUnit) => ({ ...platesByUnit, [unit]: plates }));
    const isBarUnchanged = barWeight === loading.barWeight;
    if (isBarUnchanged || (await saveSetting({ barWeight, weightUnit: unit }))) onClose();
  }

  return (
    <Sheet
      label={exercise.name}
      title="Bar and plates"
      pinnedButton={<Button label="Save" onPress={handleSubmit(savePlates)} />}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
    >
      <FormField control={control} name="barWeight" label="Bar weight" unit={unit} isNumeric />
      <Text variant="label">Plates at your gym</Text>
      <Controller
        control={control}
        name="plates"
        render={({ field }) => (
          <ChipSelect
            label="Plates at your gym"
            options={PLATE_SIZES[unit].map((value) => ({ value, label: `${value} ${unit}` }))}
            values={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FieldError message={formState.errors.plates?.message} />
    </Sheet>
  );
}
