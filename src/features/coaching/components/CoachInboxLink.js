import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { ListCard, ListRow } from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { formatList } from '../../../shared/utils/formatList';
import { useCoaches } from '../hooks/useLinks';

/** Opens the coach inbox. It renders nothing for a user without a coach. */
export function CoachInboxLink() {
  const navigation = useNavigation();
  const { data: coaches = [] } = useCoaches();
  if (coaches.length === 0) return null;

  return (
    <ListCard>
      <ListRow
        icon={MessageCircle}
        iconColor={colors.blue}
        title="Message your coach"
        subtitle={formatList(coaches.map(({ name }) => name))}
        onPress={() => navigation.navigate('CoachInbox')}
      />
    </ListCard>
  );
}
