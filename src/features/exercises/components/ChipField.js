import { useController } from 'react-hook-form';
import { ChipSelect, FieldError, SectionHeader, Stack } from '../../../shared/components';

/** Chips bound to the form field `name`: a multiple choice if its value is an array. */
export function ChipField({ control, name, label, options }) {
  const { field, fieldState } = useController({ control, name });
  const isMultiple = Array.isArray(field.value);

  return (
    <Stack gap="sm">
      <SectionHeader title={label} />
      <ChipSelect
        label={label}
        options={options}
        values={isMultiple ? field.value : [field.value]}
        onChange={(values) => field.onChange(isMultiple ? values : (values.at(-1) ?? field.value))}
      />
      <FieldError message={fieldState.error?.message} />
    </Stack>
  );
}
