import { Controller } from 'react-hook-form';
import { z } from 'zod';
import { Button, DayField, FormField, Sheet } from '../../../shared/components';
import { useSchemaForm } from '../../../shared/hooks/useSchemaForm';
import { createNumberSchema, createTextSchema } from '../../../shared/utils/fieldSchemas';
import { LIMITS } from '../../../shared/utils/limits';
import { getDurationMinutes, rescheduleSession } from '../utils/sessionEdits';

const MAX_DURATION_MINUTES = 24 * 60;

/** A session that was left open for longer than the limit can keep its length. */
function createSessionSchema(session) {
  const max = Math.max(MAX_DURATION_MINUTES, getDurationMinutes(session));
  return z.object({
    title: createTextSchema(LIMITS.name, { requiredMessage: 'Enter a name' }),
    date: z.string(),
    durationMinutes: createNumberSchema({ min: 1, max, isInteger: true }),
    notes: createTextSchema(LIMITS.notes),
  });
}

export function EditSessionSheet({ session, editor, onClose }) {
  const { control, handleSubmit, formState } = useSchemaForm(createSessionSchema(session), {
    title: session.title,
    date: session.date,
    durationMinutes: String(getDurationMinutes(session)),
    notes: session.notes,
  });
  const { isDirty } = formState;

  async function saveSession({ title, notes, ...schedule }) {
    const changes = { title, notes, ...rescheduleSession(session, schedule) };
    if (!isDirty || (await editor.saveSession(changes))) onClose();
  }

  return (
    <Sheet
      title="Edit workout"
      pinnedButton={<Button label="Save workout" onPress={handleSubmit(saveSession)} />}
      hasUnsavedInput={isDirty}
      onClose={onClose}
    >
      <FormField control={control} name="title" label="Name" />
      <Controller
        control={control}
        name="date"
        render={({ field }) => <DayField day={field.value} onChange={field.onChange} />}
      />
      <FormField control={control} name="durationMinutes" label="Length" unit="min" isNumeric />
      <FormField control={control} name="notes" label="Notes" multiline />
    </Sheet>
  );
}
