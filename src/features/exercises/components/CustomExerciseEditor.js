import mapValues from 'lodash/mapValues';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import {
  Button,
  ConfirmSheet,
  DetailHeader,
  FormField,
  Screen,
  ScreenOverlay,
  showToast,
} from '../../../shared/components';
import { useSchemaForm } from '../../../shared/hooks/useSchemaForm';
import { useRecordWriter } from '../../../storage';
import { EQUIPMENT_OPTIONS } from '../../profile';
import { useExercises } from '../hooks/useExercises';
import {
  createCustomExerciseSchema,
  LOGGING_MODES,
  toCustomExerciseFormValues,
} from '../utils/customExerciseSchema';
import { CATEGORY_LABELS, MUSCLE_LABELS, toOptions } from '../utils/labels';
import { toExercise } from '../utils/mergeExercises';
import { ChipField } from './ChipField';

const CHIP_FIELDS = [
  { name: 'category', label: 'Category', options: toOptions(CATEGORY_LABELS) },
  {
    name: 'loggingMode',
    label: 'Logged as',
    options: toOptions(mapValues(LOGGING_MODES, 'label')),
  },
  { name: 'primaryMuscles', label: 'Main muscles', options: toOptions(MUSCLE_LABELS) },
  { name: 'secondaryMuscles', label: 'Assisting muscles', options: toOptions(MUSCLE_LABELS) },
  { name: 'equipment', label: 'Equipment', options: EQUIPMENT_OPTIONS },
];

// The form is several screens long, so the invalid field may be out of view.
function showFirstError(errors) {
  showToast({ message: Object.values(errors)[0].message, isError: true });
}

/** A full-screen form that edits the user's own `exercise`, or adds it when it has no id. */
export function CustomExerciseEditor({ exercise, onSave, onClose }) {
  const { exercises } = useExercises();
  const { saveRecord } = useRecordWriter();
  const otherNames = exercises.filter(({ id }) => id !== exercise.id).map(({ name }) => name);
  const { control, handleSubmit, formState } = useSchemaForm(
    createCustomExerciseSchema(otherNames, exercise),
    toCustomExerciseFormValues(exercise),
  );
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const title = exercise.id ? 'Edit exercise' : 'New exercise';
  const requestClose = formState.isDirty ? () => setIsConfirmingDiscard(true) : onClose;

  async function saveExercise(values) {
    const record = await saveRecord('customExercises', { id: exercise.id, ...values });
    if (record) onSave(toExercise(record));
  }

  return (
    <ScreenOverlay label={title} onClose={requestClose}>
      <Screen
        header={
          <DetailHeader title={title} backIcon={X} backLabel="Cancel" onBack={requestClose} />
        }
        footer={
          <Button label="Save exercise" onPress={handleSubmit(saveExercise, showFirstError)} />
        }
      >
        <FormField control={control} name="name" label="Name" autoCapitalize="words" />
        {CHIP_FIELDS.map((field) => (
          <ChipField key={field.name} control={control} {...field} />
        ))}
        <FormField control={control} name="defaultRestSec" label="Rest" unit="seconds" isNumeric />
        <FormField
          control={control}
          name="instructions"
          label="Steps"
          hint="Optional. Write one step on each line."
          multiline
        />
      </Screen>
      {isConfirmingDiscard && (
        <ConfirmSheet
          title="Discard changes?"
          message="This exercise hasn't been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </ScreenOverlay>
  );
}
