import { Stack, Stepper } from '../../../shared/components';
import { formatClock } from '../../../shared/utils/durations';
import { LIMITS } from '../../../shared/utils/limits';
import { convertLimit } from '../../../shared/utils/units';
import { maskClockText, parseClockText } from '../utils/clockText';
import { applySetDraft, formatFieldValue } from '../utils/setFields';
import { RpeScale } from './RpeScale';

const CLOCK_PROPS = { parseText: parseClockText, formatValue: formatClock };

/** The inputs of one set: `baseValues` under a `draft`. `onChange` receives the changed entries. */
export function SetFields({ fields, baseValues, draft, targetRpe, onChange }) {
  const { values, errorMessages } = applySetDraft(fields, baseValues, draft);

  function renderField(field) {
    const { name, key, isClock } = field;
    return (
      <Stepper
        key={name}
        label={field.label}
        text={draft[key] ?? formatFieldValue(field, baseValues)}
        unit={field.unitLabel}
        step={field.step}
        max={convertLimit(LIMITS[name], field.unit).max}
        errorMessage={errorMessages[name]}
        onChangeText={(text) => onChange({ [key]: isClock ? maskClockText(text) : text })}
        {...(isClock && CLOCK_PROPS)}
      />
    );
  }

  return (
    <Stack gap="sm">
      {fields.map(renderField)}
      <RpeScale rpe={values.rpe} targetRpe={targetRpe} onChange={(rpe) => onChange({ rpe })} />
    </Stack>
  );
}
