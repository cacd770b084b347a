import { SegmentedControl } from '../../../shared/components';
import { GIRTH_FIELDS, MEASUREMENTS } from '../utils/measurements';

const GROUP_OPTIONS = [
  { value: 'weightKg', label: 'Weight' },
  { value: 'bodyFatPct', label: 'Fat' },
  { value: 'muscleMassKg', label: 'Muscle' },
  { value: GIRTH_FIELDS[0], label: 'Girths' },
];
const GIRTH_OPTIONS = GIRTH_FIELDS.map((field) => ({
  value: field,
  label: MEASUREMENTS[field].label,
}));

export function MeasurementPicker({ field, onChange }) {
  const isGirth = GIRTH_FIELDS.includes(field);
  return (
    <>
      <SegmentedControl
        label="Measurement"
        options={GROUP_OPTIONS}
        value={isGirth ? GIRTH_FIELDS[0] : field}
        onChange={onChange}
      />
      {isGirth && (
        <SegmentedControl label="Girth" options={GIRTH_OPTIONS} value={field} onChange={onChange} />
      )}
    </>
  );
}
