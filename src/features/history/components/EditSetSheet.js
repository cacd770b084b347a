import { Controller } from 'react-hook-form';
import { z } from 'zod';
import { Button, FormField, SegmentedControl, Sheet } from '../../../shared/components';
import { useSchemaForm } from '../../../shared/hooks/useSchemaForm';
import { colors } from '../../../shared/theme';
import { createTextSchema } from '../../../shared/utils/fieldSchemas';
import { LIMITS } from '../../../shared/utils/limits';
import { useUnits } from '../../profile';
import {
  applySetDraft,
  getExerciseUnits,
  getLoading,
  listSetFields,
  SET_TYPE_OPTIONS,
  SetFields,
  useExerciseSetting,
} from '../../sessions';

// `applySetDraft` validates the draft, as it does on the workout's set card.
const setSchema = z.object({
  draft: z.any(),
  type: z.string(),
  notes: createTextSchema(LIMITS.notes),
});

/** Edits `set`, or adds it when it has no id. */
export function EditSetSheet({ set, exercise, editor, onClose }) {
  const { setting } = useExerciseSetting(exercise.id);
  const units = getExerciseUnits(useUnits(), setting);
  const fields = listSetFields(
    exercise,
    units,
    getLoading(exercise, units.weightUnit, { setting }),
  );
  const { control, handleSubmit, formState } = useSchemaForm(setSchema, {
    draft: {},
    type: set.type,
    notes: set.notes,
  });
  const { isDirty } = formState;

  async function saveSet({ draft, ...changes }) {
    const { values, isValid } = applySetDraft(fields, set, draft);
    if (!isValid) return;
    const isUnchanged = set.id && !isDirty;
    if (isUnchanged || (await editor.saveSet({ ...values, ...changes }))) onClose();
  }

  async function deleteSet() {
    if (await editor.deleteSet(set)) onClose();
  }

  return (
    <Sheet
      label={exercise.name}
      title={set.id ? 'Edit set' : 'Add set'}
      pinnedButton={<Button label="Save set" onPress={handleSubmit(saveSet)} />}
      hasUnsavedInput={isDirty}
      onClose={onClose}
    >
      <Controller
        control={control}
        name="draft"
        render={({ field }) => (
          <SetFields
            fields={fields}
            baseValues={set}
            draft={field.value}
            onChange={(changes) => field.onChange({ ...field.value, ...changes })}
          />
        )}
      />
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <SegmentedControl
            label="Set type"
            options={SET_TYPE_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormField control={control} name="notes" label="Note" placeholder="Optional" />
      {set.id && (
        <Button label="Delete set" variant="plain" color={colors.red} onPress={deleteSet} />
      )}
    </Sheet>
  );
}
