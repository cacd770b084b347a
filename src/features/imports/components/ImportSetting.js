import { SectionHeader, SegmentedControl } from '../../../shared/components';

const SETTINGS = {
  weightUnit: { title: 'Weights are in', labels: { kg: 'Kilograms', lb: 'Pounds' } },
  distanceUnit: { title: 'Distances are in', labels: { km: 'Kilometres', mi: 'Miles' } },
  dumbbellWeight: {
    title: 'You logged the weight of',
    labels: { single: 'One dumbbell', pair: 'Both together' },
  },
};

/** The choice for the request field `field`. */
export function ImportSetting({ field, value, onChange }) {
  const { title, labels } = SETTINGS[field];
  const options = Object.entries(labels).map(([optionValue, label]) => ({
    value: optionValue,
    label,
  }));
  return (
    <>
      <SectionHeader title={title} />
      <SegmentedControl label={title} options={options} value={value} onChange={onChange} />
    </>
  );
}
