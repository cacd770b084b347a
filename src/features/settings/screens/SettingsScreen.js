import Crown from 'lucide-react-native/icons/crown';
import User from 'lucide-react-native/icons/user';
import {
  Badge,
  DetailHeader,
  ListCard,
  ListRow,
  Screen,
  SectionHeader,
  SegmentedControl,
} from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { useAccount } from '../../auth';
import { UNIT_OPTIONS, useProfile, useSaveProfile } from '../../profile';
import { CheckInReminderSetting, HealthSyncSetting } from '../../readiness';
import { useTier } from '../../subscription';
import { AccountSection } from '../components/AccountSection';
import { CoachingSection } from '../components/CoachingSection';
import { DataSection } from '../components/DataSection';

export function SettingsScreen({ navigation }) {
  const { name, units } = useProfile();
  const { email } = useAccount();
  const { isPro } = useTier();
  const saveProfile = useSaveProfile();
  const tierBadge = isPro ? <Badge label="Pro" color={colors.violet} /> : <Badge label="Starter" />;

  return (
    <Screen header={<DetailHeader title="Settings" />}>
      <ListCard>
        <ListRow
          icon={User}
          iconColor={colors.textPrimary}
          label="Edit profile"
          title={name}
          subtitle={email}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <ListRow
          icon={Crown}
          iconColor={colors.violet}
          title="Subscription"
          accessory={tierBadge}
          onPress={() => navigation.navigate('Paywall')}
        />
      </ListCard>
      <SectionHeader title="Units" />
      <SegmentedControl
        label="Units"
        options={UNIT_OPTIONS}
        value={units}
        onChange={(newUnits) => saveProfile({ units: newUnits })}
      />
      <SectionHeader title="Health and reminders" />
      <HealthSyncSetting />
      <CheckInReminderSetting />
      <CoachingSection />
      <DataSection />
      <AccountSection />
    </Screen>
  );
}
