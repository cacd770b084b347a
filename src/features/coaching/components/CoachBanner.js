import { useNavigation } from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { ListCard, ListRow } from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { formatCount } from '../../../shared/utils/numbers';
import { useAccount } from '../../auth';
import { useClients, useCoaches } from '../hooks/useLinks';
import { useIsCheckInDue } from '../hooks/useOwnCheckIns';
import { usePolling } from '../hooks/useRefetch';

const POLL_INTERVAL_MS = 60_000;

function CoachPrompts({ coach: { linkId, name, unreadCount }, today }) {
  const navigation = useNavigation();
  const isCheckInDue = useIsCheckInDue(linkId, today);

  if (unreadCount === 0 && !isCheckInDue) return null;
  return (
    <ListCard tint={colors.blue}>
      {unreadCount > 0 && (
        <ListRow
          icon={MessageCircle}
          iconColor={colors.blue}
          title={formatCount(unreadCount, 'new message')}
          subtitle={`From ${name}`}
          onPress={() => navigation.navigate('CoachInbox', { linkId })}
        />
      )}
      {isCheckInDue && (
        <ListRow
          icon={ClipboardCheck}
          iconColor={colors.teal}
          title="Weekly check-in is due"
          subtitle={`For ${name}`}
          onPress={() => navigation.navigate('CoachCheckIn', { linkId })}
        />
      )}
    </ListCard>
  );
}

function ClientMessagesPrompt() {
  const navigation = useNavigation();
  const { data: clients } = useClients(usePolling(POLL_INTERVAL_MS));
  const unreadCount = sumBy(clients, 'unreadCount');
  if (unreadCount === 0) return null;

  return (
    <ListCard tint={colors.blue}>
      <ListRow
        icon={MessageCircle}
        iconColor={colors.blue}
        title={formatCount(unreadCount, 'new message')}
        subtitle="From your clients"
        onPress={() => navigation.navigate('Coach')}
      />
    </ListCard>
  );
}

/** Today's prompts for unread messages and a due check-in. It renders nothing while it loads. */
export function CoachBanner({ today }) {
  // BackgroundTasks fetches the list, which keeps its request out of the launch.
  const { data: coaches = [] } = useCoaches({ enabled: false });
  const isCoach = useAccount().role === 'coach';

  return (
    <>
      {coaches.map((coach) => (
        <CoachPrompts key={coach.linkId} coach={coach} today={today} />
      ))}
      {isCoach && <ClientMessagesPrompt />}
    </>
  );
}
