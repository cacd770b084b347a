import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import {
  Button,
  DetailHeader,
  EmptyState,
  OfflineNotice,
  Screen,
} from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { useFailedEntries, useSyncNow, useSyncStatus } from '../../../sync';
import { FailedEntryCard } from '../components/FailedEntryCard';
import { describeSyncStatus } from '../utils/syncDescriptions';

export function SyncStatusScreen() {
  const description = useSyncStatus(describeSyncStatus);
  const hasProblem = useSyncStatus(({ failedCount, error }) => failedCount > 0 || error !== null);
  const failedEntries = useFailedEntries();
  const syncNow = useSyncNow();

  return (
    <Screen
      header={<DetailHeader title="Sync" />}
      footer={<Button label="Sync now" onPress={syncNow} />}
    >
      <OfflineNotice message="You're offline. Sync continues when you reconnect." />
      <EmptyState
        icon={hasProblem ? CloudAlert : CloudCheck}
        color={hasProblem ? colors.amber : colors.green}
        title={description}
        message="What you log is saved on this phone first, then copied to your account."
      />
      {failedEntries.map((entry) => (
        <FailedEntryCard key={entry.path} entry={entry} onDiscarded={syncNow} />
      ))}
    </Screen>
  );
}
