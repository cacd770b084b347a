import { SegmentedControl } from '../../../../shared/components';
import { SLOT_LABELS, SLOTS } from '../../utils/slots';

export function SlotPicker({ value, onChange }) {
  const options = SLOTS.map((slot) => ({ value: slot, label: SLOT_LABELS[slot] }));
  return <SegmentedControl label="Meal" options={options} value={value} onChange={onChange} />;
}
