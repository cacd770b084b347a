import xor from 'lodash/xor';
import { ChipSelect, SegmentedControl, Stack } from '../../../shared/components';
import { EQUIPMENT_LABELS, EQUIPMENT_OPTIONS } from '../utils/options';

const PRESETS = {
  'Full gym': Object.keys(EQUIPMENT_LABELS),
  Home: ['dumbbell', 'bench', 'resistance_band', 'pull_up_bar'],
  Bodyweight: [],
};
const PRESET_OPTIONS = Object.keys(PRESETS).map((label) => ({ value: label, label }));

export function EquipmentSelect({ equipment, onChange }) {
  const matchingPreset = Object.keys(PRESETS).find(
    (name) => xor(PRESETS[name], equipment).length === 0,
  );
  return (
    <Stack>
      <SegmentedControl
        label="Equipment preset"
        options={PRESET_OPTIONS}
        value={matchingPreset}
        onChange={(name) => onChange(PRESETS[name])}
      />
      <ChipSelect
        label="Equipment"
        options={EQUIPMENT_OPTIONS}
        values={equipment}
        onChange={onChange}
      />
    </Stack>
  );
}
