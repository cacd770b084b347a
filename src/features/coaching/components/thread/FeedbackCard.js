import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { Divider, Row, Text } from '../../../../shared/components';
import { ChatCard } from '../../../../shared/components/chat';
import { colors } from '../../../../shared/theme';
import { formatDay } from '../../../../shared/utils/days';

/** Feedback that opens its session. A queued message, or one on a deleted session, opens nothing. */
export function FeedbackCard({
  message: { body, sessionId, sessionTitle, sessionDate },
  onOpenSession,
}) {
  const openSession = () => onOpenSession({ sessionId, date: sessionDate });

  return (
    <ChatCard
      title="Feedback"
      icon={Dumbbell}
      color={colors.blue}
      onPress={sessionDate ? openSession : undefined}
    >
      <Text color={colors.textPrimary}>{body}</Text>
      {Boolean(sessionDate) && (
        <>
          <Divider />
          <Row gap="xs">
            <Text variant="captionStrong" color={colors.textSecondary} isFlexible>
              {sessionTitle} · {formatDay(sessionDate, 'ddd D MMM')}
            </Text>
            <ChevronRight size={18} color={colors.textTertiary} />
          </Row>
        </>
      )}
    </ChatCard>
  );
}
