import MessageCircle from 'lucide-react-native/icons/message-circle';
import { DetailHeader, ListCard, ListRow, Screen } from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { formatCount } from '../../../shared/utils/numbers';
import { LinkFallbackScreen } from '../components/LinkFallbackScreen';
import { CoachConversation } from '../components/thread/CoachConversation';
import { useCoaches } from '../hooks/useLinks';
import { InviteCodeScreen } from './InviteCodeScreen';

function CoachChooser({ coaches, onSelect }) {
  return (
    <Screen header={<DetailHeader title="Your coaches" />}>
      <ListCard>
        {coaches.map(({ linkId, name, unreadCount }) => (
          <ListRow
            key={linkId}
            icon={MessageCircle}
            iconColor={colors.blue}
            title={name}
            subtitle={unreadCount > 0 && formatCount(unreadCount, 'new message')}
            onPress={() => onSelect(linkId)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}

/** Shows the conversation of `linkId`. Without that param, it serves any number of coaches. */
export function CoachInboxScreen({ navigation, route }) {
  const query = useCoaches();
  const requestedLinkId = route.params?.linkId;
  const coaches = query.data?.filter(
    ({ linkId }) => !requestedLinkId || linkId === requestedLinkId,
  );

  if (!coaches || (requestedLinkId && coaches.length === 0))
    return <LinkFallbackScreen query={query} />;
  if (coaches.length === 0) return <InviteCodeScreen navigation={navigation} />;
  if (coaches.length === 1) return <CoachConversation key={coaches[0].linkId} coach={coaches[0]} />;
  return (
    <CoachChooser
      coaches={coaches}
      onSelect={(linkId) => navigation.push('CoachInbox', { linkId })}
    />
  );
}
