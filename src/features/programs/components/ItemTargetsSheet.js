import { Controller } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button, Chip, FormField, Row, Sheet, Stepper } from '../../../shared/components';
import { useSchemaForm } from '../../../shared/hooks/useSchemaForm';
import { LIMITS } from '../../../shared/utils/limits';
import { useUnits } from '../../profile';
import { createItemSchema, describeTargetField, toItemFormValues } from '../utils/itemSchema';

function renderSetsStepper({ field, fieldState }) {
  return (
    <Stepper
      label="Sets"
      unit={field.value === '1' ? 'set' : 'sets'}
      text={field.value}
      onChangeText={field.onChange}
      min={LIMITS.programSets.min}
      max={LIMITS.programSets.max}
      errorMessage={fieldState.error?.message}
    />
  );
}

export function ItemTargetsSheet({ item, exercise, onSave, onClose }) {
  const units = useUnits();
  const { control, handleSubmit, formState, setValue } = useSchemaForm(
    createItemSchema(item, exercise, units),
    toItemFormValues(item, units),
  );
  const { label, examples } = describeTargetField(exercise, units);

  return (
    <Sheet
      title={exercise.name}
      pinnedButton={
        <Button label="Done" onPress={handleSubmit((targets) => onSave({ ...item, ...targets }))} />
      }
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
    >
      <Controller control={control} name="sets" render={renderSetsStepper} />
      <FormField
        control={control}
        name="repsTarget"
        label={label}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
      />
      <Row gap="sm" canWrap>
        {examples.map((example) => (
          <Chip
            key={example}
            label={example}
            onPress={() =>
              setValue('repsTarget', example, { shouldDirty: true, shouldValidate: true })
            }
            style={styles.chip}
          />
        ))}
      </Row>
      <Row align="flex-start">
        <FormField
          control={control}
          name="rpeTarget"
          label="RPE"
          hint="Optional. 8 leaves two reps in the tank."
          isNumeric
          style={styles.field}
        />
        <FormField
          control={control}
          name="restSec"
          label="Rest"
          unit="sec"
          isNumeric
          style={styles.field}
        />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1 }, field: { flex: 1 } });
