import { ActivityIndicator } from 'react-native';
import {
  Button,
  Card,
  DetailHeader,
  ErrorState,
  Row,
  Screen,
  Skeleton,
  Stack,
  Text,
} from '../../../shared/components';
import { useHardwareBack } from '../../../shared/hooks/useHardwareBack';
import { colors } from '../../../shared/theme';

const DAY_CARD_HEIGHT = 95;

/** The progress of the pending `request`, or its `error`. `onRetry` takes changes to the request. */
export function DesignStatus({ request, error, onRetry, onCancel }) {
  useHardwareBack(onCancel);
  const header = <DetailHeader title="Design a program" onBack={onCancel} />;

  if (error) {
    return (
      <Screen header={header}>
        <ErrorState title="Couldn't design your program" error={error} onRetry={onRetry}>
          {error.code?.startsWith('ai_') && (
            <Button
              label="Build it without AI"
              variant="plain"
              onPress={() => onRetry({ shouldUseModel: false })}
            />
          )}
        </ErrorState>
      </Screen>
    );
  }

  return (
    <Screen header={header} footer={<Button label="Cancel" variant="outline" onPress={onCancel} />}>
      <Card role="status" tint={colors.violet}>
        <Row gap="lg">
          <ActivityIndicator aria-hidden color={colors.violet} />
          <Stack gap="xs" isFlexible>
            <Text variant="subheading">Designing your {request.weeks} weeks…</Text>
            <Text>This can take up to 30 seconds.</Text>
          </Stack>
        </Row>
      </Card>
      <Skeleton heights={Array(request.daysPerWeek).fill(DAY_CARD_HEIGHT)} />
    </Screen>
  );
}
