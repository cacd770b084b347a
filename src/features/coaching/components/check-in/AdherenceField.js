import { useController } from 'react-hook-form';
import { FieldError, SegmentedControl, Stack, Text } from '../../../../shared/components';
import { ADHERENCE_LABELS } from '../../utils/formatting';

const OPTIONS = ADHERENCE_LABELS.map((_label, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

export function AdherenceField({ control }) {
  const {
    field,
    fieldState: { error },
  } = useController({ control, name: 'adherence' });

  return (
    <Stack gap="sm">
      <Text variant="label" aria-hidden>
        Sticking to the plan
      </Text>
      <SegmentedControl
        label="Sticking to the plan"
        options={OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
      {error ? (
        <FieldError message={error.message} />
      ) : (
        <Text variant="caption" aria-live="polite">
          {field.value
            ? ADHERENCE_LABELS[field.value - 1]
            : '1 is off plan, and 5 is fully on plan.'}
        </Text>
      )}
    </Stack>
  );
}
