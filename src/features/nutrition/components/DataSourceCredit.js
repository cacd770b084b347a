import { Text } from '../../../shared/components';

export function DataSourceCredit() {
  return (
    <Text variant="caption" align="center">
      Data: USDA and Open Food Facts (ODbL)
    </Text>
  );
}
