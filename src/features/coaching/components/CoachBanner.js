import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { ListCard, ListRow } from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { formatCount } from '../../../shared/utils/numbers';
import { useCoaches } from '../hooks/useLinks';
import { useIsCheckInDue } from '../hooks/useOwnCheckIns';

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

/** Today's prompts for unread messages and a due check-in. It renders nothing while it loads. */
export function CoachBanner({ today }) {
  const { data: coaches = [] } = useCoaches();
  return coaches.map((coach) => <CoachPrompts key={coach.linkId} coach={coach} today={today} />);
}
