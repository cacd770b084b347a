import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button, DayField, FormField, Row, Sheet, Stepper } from '../../../shared/components';
import { useSchemaForm } from '../../../shared/hooks/useSchemaForm';
import { colors } from '../../../shared/theme';
import { convertLimit } from '../../../shared/utils/units';
import { useRecordWriter } from '../../../storage';
import { useUnits } from '../../profile';
import { createEntrySchema, toEntryFormValues } from '../utils/entrySchema';
import {
  getMeasurementUnit,
  listMeasuredFields,
  MEASUREMENT_FIELDS,
  MEASUREMENTS,
} from '../utils/measurements';

/** Edits `entry`, or adds it when it has no id. An entry with only a weight gets one stepper. */
export function BodyEntrySheet({ entry, onClose }) {
  const units = useUnits();
  const { saveRecord, deleteRecord } = useRecordWriter();
  const { control, handleSubmit, formState, resetField } = useSchemaForm(
    createEntrySchema(units),
    toEntryFormValues(entry, units),
  );
  const [isWeightOnly, setIsWeightOnly] = useState(listMeasuredFields(entry).join() === 'weightKg');
  const { isDirty, dirtyFields } = formState;

  function showAllFields() {
    // The prefilled weight is the previous reading, and must not be saved as a new one unnoticed.
    if (!entry.id && !dirtyFields.weightKg) resetField('weightKg', { defaultValue: '' });
    setIsWeightOnly(false);
  }

  async function saveEntry(values) {
    if (await saveRecord('bodyEntries', { ...entry, ...values })) onClose();
  }

  async function deleteEntry() {
    if (await deleteRecord('bodyEntries', entry, { undoMessage: 'Entry deleted' })) onClose();
  }

  function renderWeightStepper({ field, fieldState }) {
    const { min, max } = convertLimit(MEASUREMENTS.weightKg.limit, units.weightUnit);
    return (
      <Stepper
        label="Weight"
        text={field.value}
        onChangeText={field.onChange}
        unit={units.weightUnit}
        step={0.1}
        min={min}
        max={max}
        errorMessage={fieldState.error?.message}
      />
    );
  }

  return (
    <Sheet
      title={entry.id ? 'Edit entry' : 'Add entry'}
      pinnedButton={<Button label="Save entry" onPress={handleSubmit(saveEntry)} />}
      hasUnsavedInput={isDirty}
      onClose={onClose}
    >
      {isWeightOnly ? (
        <Controller control={control} name="weightKg" render={renderWeightStepper} />
      ) : (
        <Row canWrap align="flex-start">
          {MEASUREMENT_FIELDS.map((field) => (
            <FormField
              key={field}
              control={control}
              name={field}
              label={MEASUREMENTS[field].label}
              unit={getMeasurementUnit(field, units)}
              isNumeric
              style={styles.field}
            />
          ))}
        </Row>
      )}
      <Controller
        control={control}
        name="date"
        render={({ field }) => <DayField day={field.value} onChange={field.onChange} />}
      />
      {isWeightOnly && (
        <Button
          label="More measurements"
          variant="plain"
          color={colors.teal}
          onPress={showAllFields}
        />
      )}
      {entry.id && (
        <Button label="Delete entry" variant="plain" color={colors.red} onPress={deleteEntry} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, width: '40%' } });
