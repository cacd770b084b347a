import { z } from 'zod';
import { Button, FormField, Sheet } from '../../../../shared/components';
import { useSchemaForm } from '../../../../shared/hooks/useSchemaForm';
import { createTextSchema } from '../../../../shared/utils/fieldSchemas';
import { LIMITS } from '../../../../shared/utils/limits';
import { useExerciseSetting } from '../../../sessions';

const noteSchema = z.object({ note: createTextSchema(LIMITS.notes) });

export function NoteSheet({ resolvedItem: { exercise, note }, onClose }) {
  const { saveSetting } = useExerciseSetting(exercise.id);
  const { control, handleSubmit, formState } = useSchemaForm(noteSchema, { note });

  async function saveNote(values) {
    if (await saveSetting(values)) onClose();
  }

  return (
    <Sheet title={exercise.name} hasUnsavedInput={formState.isDirty} onClose={onClose}>
      <FormField
        control={control}
        name="note"
        label="Note"
        placeholder="Seat height, grip, a cue that works"
        hint="You'll see this every time you do this exercise."
        multiline
        autoFocus
      />
      <Button label="Save note" onPress={handleSubmit(saveNote)} />
    </Sheet>
  );
}
