import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Notice, Touchable } from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { formatCount } from '../../../shared/utils/numbers';
import { useSyncStatus } from '../../../sync';

/** Appears only when entries are waiting after a failed attempt, or were refused. */
export function SyncIndicator() {
  const navigation = useNavigation();
  const failedCount = useSyncStatus((status) => status.failedCount);
  const waitingCount = useSyncStatus((status) => (status.error ? status.pendingCount : 0));

  if (failedCount === 0 && waitingCount === 0) return null;
  const chevron = <ChevronRight size={18} color={colors.textTertiary} />;
  return (
    <Touchable onPress={() => navigation.navigate('SyncStatus')}>
      {failedCount > 0 ? (
        <Notice
          icon={CloudAlert}
          accessory={chevron}
          color={colors.amber}
          message={`Needs attention: ${formatCount(failedCount, 'entry', 'entries')} couldn't sync.`}
        />
      ) : (
        <Notice
          icon={CloudOff}
          accessory={chevron}
          message={`Saved on this phone. ${formatCount(waitingCount, 'entry', 'entries')} will sync later.`}
        />
      )}
    </Touchable>
  );
}
