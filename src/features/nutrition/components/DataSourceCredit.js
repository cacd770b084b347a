import { Text } from '../../../shared/components';

export function DataSourceCredit() {
  return (
    <Text variant="caption" align="center">
      Food data from USDA and Open Food Facts contributors (ODbL).
    </Text>
  );
}
