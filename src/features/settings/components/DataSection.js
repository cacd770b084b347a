import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import Info from 'lucide-react-native/icons/info';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { ErrorNotice, ListCard, ListRow, SectionHeader } from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { useSyncStatus } from '../../../sync';
import { useDataExport } from '../hooks/useDataExport';
import { describeSyncStatus } from '../utils/syncDescriptions';

export function DataSection() {
  const { navigate } = useNavigation();
  const syncDescription = useSyncStatus(describeSyncStatus);
  const dataExport = useDataExport();

  return (
    <>
      <SectionHeader title="Your data" />
      <ListCard>
        <ListRow
          icon={RefreshCw}
          iconColor={colors.teal}
          title="Sync"
          subtitle={syncDescription}
          onPress={() => navigate('SyncStatus')}
        />
        <ListRow
          icon={FileUp}
          iconColor={colors.teal}
          title="Import workouts"
          subtitle="From Strong or Hevy"
          onPress={() => navigate('ImportWorkouts')}
        />
        <ListRow
          icon={Download}
          iconColor={colors.teal}
          title="Export data"
          subtitle={
            dataExport.isPending ? 'Preparing your file' : 'Every record and photo in one ZIP'
          }
          isDisabled={dataExport.isPending}
          onPress={dataExport.mutate}
        />
      </ListCard>
      <ErrorNotice error={dataExport.error} />
      <ListCard>
        <ListRow
          icon={ShieldCheck}
          iconColor={colors.green}
          title="Privacy"
          onPress={() => navigate('Privacy')}
        />
        <ListRow icon={Info} title="Credits" onPress={() => navigate('Credits')} />
      </ListCard>
    </>
  );
}
