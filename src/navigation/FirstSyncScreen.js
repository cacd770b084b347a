import { useAuthActions } from '../features/auth';
import { Button, ErrorState, Ring, Screen, Stack, Text } from '../shared/components';
import { colors } from '../shared/theme';
import { useSyncNow, useSyncStatus } from '../sync';

/** Shown until this phone has downloaded the account's records once. */
export function FirstSyncScreen() {
  const progress = useSyncStatus((status) => status.downloadProgress);
  const error = useSyncStatus((status) => status.error);
  const syncNow = useSyncNow();
  const { signOut } = useAuthActions();

  if (error) {
    return (
      <Screen>
        <ErrorState title="Couldn't load your account" error={error} onRetry={syncNow}>
          <Button label="Sign out" variant="plain" onPress={signOut} />
        </ErrorState>
      </Screen>
    );
  }
  return (
    <Screen>
      <Stack gap="xl" align="center" justify="center" isFlexible>
        <Ring progress={progress} size={140} color={colors.green}>
          <Text variant="number">{Math.round(progress * 100)}%</Text>
        </Ring>
        <Text variant="heading" align="center">
          Setting up this phone
        </Text>
      </Stack>
    </Screen>
  );
}
