import { useController } from 'react-hook-form';
import {
  Chip,
  ChipSelect,
  FieldError,
  FormField,
  Row,
  Stack,
  Text,
} from '../../../shared/components';

import { DOSE_UNITS, TIME_LABELS } from '../utils/options';

const TIME_OPTIONS = Object.entries(TIME_LABELS).map(([value, label]) => ({ value, label }));

export function ItemFields({ control }) {
  const { field: unitField } = useController({ control, name: 'unit' });
  const { field: timesField, fieldState: timesState } = useController({ control, name: 'times' });

  return (
    <>
      <FormField control={control} name="name" label="Name" autoCapitalize="words" />
      <FormField control={control} name="dose" label="Dose" unit={unitField.value} isNumeric />
      <Row gap="sm" canWrap role="radiogroup" aria-label="Unit">
        {DOSE_UNITS.map((unit) => (
          <Chip
            key={unit}
            role="radio"
            label={unit}
            isSelected={unit === unitField.value}
            onPress={() => unitField.onChange(unit)}
          />
        ))}
      </Row>
      <Stack gap="sm">
        <Text variant="label" aria-hidden>
          Times of day
        </Text>
        <ChipSelect
          label="Times of day"
          options={TIME_OPTIONS}
          values={timesField.value}
          onChange={timesField.onChange}
        />
        <FieldError message={timesState.error?.message} />
      </Stack>
    </>
  );
}
