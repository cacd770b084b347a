import capitalize from 'lodash/capitalize';
import { EQUIPMENT_LABELS } from '../../profile';

/** Returns "Barbell, bench" or "No equipment". */
export function formatEquipment(equipment) {
  return capitalize(equipment.map((item) => EQUIPMENT_LABELS[item]).join(', ')) || 'No equipment';
}
