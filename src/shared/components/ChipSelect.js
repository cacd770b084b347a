import xor from 'lodash/xor';
import { Chip } from './Chip';
import { Row } from './layout';

/** A multiple choice among `options`: `{ value, label }`. */
export function ChipSelect({ label, options, values, onChange }) {
  return (
    <Row gap="sm" canWrap role="group" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={values.includes(option.value)}
          onPress={() => onChange(xor(values, [option.value]))}
        />
      ))}
    </Row>
  );
}
