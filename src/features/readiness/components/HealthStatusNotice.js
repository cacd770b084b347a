import { Button, Notice, Stack } from '../../../shared/components';
import { useServices } from '../../../shared/hooks/useServices';
import { useHealthAccess } from '../hooks/useHealthAccess';
import { describeHealthStatus } from '../utils/healthMessages';

/** Explains why the health store gives no data, with the action that can change that. */
export function HealthStatusNotice({ status, onGranted }) {
  const { healthStore } = useServices();
  const { requestAccess } = useHealthAccess(onGranted);
  const description = describeHealthStatus(status, healthStore.source);
  if (!description) return null;

  // After repeated denials the system shows no prompt, which leaves its settings page.
  async function resolveStatus() {
    const isGranted = status === 'denied' && (await requestAccess()) === 'granted';
    if (!isGranted) await healthStore.openSettings();
  }

  return (
    <Stack gap="xs">
      <Notice role="status" message={description.message} />
      {description.actionLabel && (
        <Button label={description.actionLabel} variant="plain" onPress={resolveStatus} />
      )}
    </Stack>
  );
}
