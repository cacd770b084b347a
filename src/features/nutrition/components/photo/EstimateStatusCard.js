import { ActivityIndicator } from 'react-native';
import { Card, IconTile, Row, Stack, Text } from '../../../../shared/components';
import { colors } from '../../../../shared/theme';

/** Says why a photo has no estimate yet. Without an `icon`, it shows a spinner. */
export function EstimateStatusCard({ icon, title, message }) {
  return (
    <Card role="status" tint={colors.amber}>
      <Row gap="lg">
        {icon ? (
          <IconTile icon={icon} color={colors.amber} />
        ) : (
          <ActivityIndicator aria-hidden color={colors.amber} />
        )}
        <Stack gap="xs" isFlexible>
          <Text variant="subheading">{title}</Text>
          <Text>{message}</Text>
        </Stack>
      </Row>
    </Card>
  );
}
