import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { StyleSheet } from 'react-native';
import { Badge, DetailHeader, ListCard, ListRow, Screen } from '../../../../shared/components';
import { useToday } from '../../../../shared/hooks/useToday';
import { colors, spacing } from '../../../../shared/theme';
import { addMonths } from '../../../../shared/utils/days';
import { useIsCheckInDue, useOwnCheckIns } from '../../hooks/useOwnCheckIns';
import { LinkMenu } from '../LinkMenu';
import { LinkThread } from './LinkThread';

const CHECK_IN_MONTH_COUNT = 6;

/** The whole screen of a client's conversation with `coach`. */
export function CoachConversation({ coach }) {
  const { linkId, name } = coach;
  const { navigate } = useNavigation();
  const today = useToday();
  const { data: checkIns } = useOwnCheckIns(linkId, addMonths(today, -CHECK_IN_MONTH_COUNT));
  const isCheckInDue = useIsCheckInDue(linkId, today);

  const header = (
    <DetailHeader title={name} subtitle="Your coach">
      <LinkMenu
        link={coach}
        actions={[
          { label: 'Add another coach', icon: UserPlus, onPress: () => navigate('InviteCode') },
        ]}
        endMessage={`${name} will no longer see anything of yours, and this conversation closes. You keep the programs they gave you.`}
      />
    </DetailHeader>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <ListCard style={styles.checkInCard}>
        <ListRow
          icon={ClipboardCheck}
          iconColor={colors.teal}
          title="Send a check-in"
          accessory={isCheckInDue ? <Badge label="Due" color={colors.teal} /> : undefined}
          onPress={() => navigate('CoachCheckIn', { linkId })}
          style={styles.checkInRow}
        />
      </ListCard>
      <LinkThread
        link={coach}
        checkIns={checkIns}
        isClient
        onOpenSession={(params) => navigate('SessionDetail', params)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  checkInCard: {
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.xs,
    paddingLeft: spacing.sm,
  },
  checkInRow: { paddingVertical: spacing.sm },
});
