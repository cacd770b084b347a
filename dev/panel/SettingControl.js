import startCase from 'lodash/startCase';
import { Chip, Row, Stack, Text } from '../../src/shared/components';
import { setDevSettings, useDevSettings } from '../devSettings';

/** Chooses the dev setting `name` among `values`. The first value is the default. */
export function SettingControl({ name, label, values }) {
  const selectedValue = useDevSettings((settings) => settings[name] ?? values[0]);
  return (
    <Stack gap="sm">
      <Text variant="label">{label}</Text>
      <Row gap="sm" canWrap>
        {values.map((value) => (
          <Chip
            key={value}
            label={startCase(value)}
            isSelected={value === selectedValue}
            onPress={() => setDevSettings({ [name]: value })}
          />
        ))}
      </Row>
    </Stack>
  );
}
