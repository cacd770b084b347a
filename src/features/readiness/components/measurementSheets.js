import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Button, FormField, Row, Sheet } from '../../../shared/components';
import { useSchemaForm } from '../../../shared/hooks/useSchemaForm';
import { createNumberSchema, toFieldText } from '../../../shared/utils/fieldSchemas';
import { LIMITS } from '../../../shared/utils/limits';
import { roundTo } from '../../../shared/utils/numbers';

const sleepSchema = z
  .object({
    hours: createNumberSchema(LIMITS.sleepHours, { isOptional: true }),
    minutes: createNumberSchema({ min: 0, max: 59, isInteger: true }, { isOptional: true }),
  })
  .transform(({ hours, minutes }) => ({
    sleepHours:
      hours === null && minutes === null ? null : roundTo((hours ?? 0) + (minutes ?? 0) / 60, 3),
  }))
  .refine(({ sleepHours }) => !(sleepHours > LIMITS.sleepHours.max), {
    path: ['hours'],
    message: `Enter at most ${LIMITS.sleepHours.max} hours`,
  });

const hrvSchema = z.object({
  hrvMs: createNumberSchema(LIMITS.hrvMs, { unit: 'ms', isOptional: true }),
});

function MeasurementSheet({ title, onSubmit, onChange, onClose, children }) {
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <Button label="Use this" onPress={onSubmit} />
      <Button label="Leave it out" variant="plain" onPress={() => onChange(null)} />
    </Sheet>
  );
}

export function SleepSheet({ sleepHours, ...props }) {
  const totalMinutes = Math.round(sleepHours * 60);
  const defaultValues =
    sleepHours === null
      ? { hours: '', minutes: '' }
      : { hours: String(Math.floor(totalMinutes / 60)), minutes: String(totalMinutes % 60) };
  const { control, handleSubmit } = useSchemaForm(sleepSchema, defaultValues);
  return (
    <MeasurementSheet
      title="Time asleep"
      onSubmit={handleSubmit((values) => props.onChange(values.sleepHours))}
      {...props}
    >
      <Row align="flex-start">
        <FormField
          control={control}
          name="hours"
          label="Hours"
          unit="h"
          isNumeric
          style={styles.half}
        />
        <FormField
          control={control}
          name="minutes"
          label="Minutes"
          unit="min"
          isNumeric
          style={styles.half}
        />
      </Row>
    </MeasurementSheet>
  );
}

export function HrvSheet({ hrvMs, ...props }) {
  const { control, handleSubmit } = useSchemaForm(hrvSchema, { hrvMs: toFieldText(hrvMs) });
  return (
    <MeasurementSheet
      title="Heart-rate variability"
      onSubmit={handleSubmit((values) => props.onChange(values.hrvMs || null))}
      {...props}
    >
      <FormField
        control={control}
        name="hrvMs"
        label="HRV"
        unit="ms"
        hint="Use the same device each day, so that the readings compare."
        isNumeric
      />
    </MeasurementSheet>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
