import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { ListCard, SwitchRow } from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { useProfile, useSaveProfile } from '../../profile';
import { useHealthAccess } from '../hooks/useHealthAccess';
import { HealthStatusNotice } from './HealthStatusNotice';

export function HealthSyncSetting() {
  const { healthSyncEnabled } = useProfile();
  const saveProfile = useSaveProfile();
  const enableSync = () => saveProfile({ healthSyncEnabled: true });
  const { storeName, status, requestAccess } = useHealthAccess(enableSync);

  return (
    <>
      <ListCard>
        <SwitchRow
          icon={HeartPulse}
          iconColor={colors.red}
          title={storeName}
          subtitle="Read sleep and HRV"
          isOn={healthSyncEnabled}
          onChange={(isOn) => (isOn ? requestAccess() : saveProfile({ healthSyncEnabled: false }))}
        />
      </ListCard>
      {!healthSyncEnabled && <HealthStatusNotice status={status} onGranted={enableSync} />}
    </>
  );
}
