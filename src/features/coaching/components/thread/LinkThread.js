import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { EmptyState, ErrorNotice } from '../../../../shared/components';
import { ChatCard, ChatThread } from '../../../../shared/components/chat';
import { colors } from '../../../../shared/theme';
import { useThread } from '../../hooks/useThread';
import { CheckInContent } from '../check-in/CheckInContent';
import { QueryFallback } from '../QueryFallback';
import { FeedbackCard } from './FeedbackCard';
import { MessageComposer } from './MessageComposer';

/** The messages, feedback and `checkIns` of `link`, for either of its sides. */
export function LinkThread({
  link: { linkId, name },
  checkIns = [],
  isClient = false,
  onOpenSession,
}) {
  const { items, query } = useThread(linkId, { checkIns, isClient });

  function renderCard({ message, checkIn }) {
    if (message)
      return message.sessionId && <FeedbackCard message={message} onOpenSession={onOpenSession} />;
    return (
      <ChatCard title="Weekly check-in" icon={ClipboardCheck} color={colors.teal}>
        <CheckInContent checkIn={checkIn} />
      </ChatCard>
    );
  }

  const emptyState = query.data ? (
    <EmptyState
      icon={MessageCircle}
      color={colors.blue}
      title="Say hello"
      message={`Messages, workout feedback and check-ins with ${name} appear here.`}
    />
  ) : (
    <QueryFallback query={query} title="Couldn't load the messages" heights={[56, 96, 56]} />
  );

  return (
    <ChatThread
      messages={items}
      renderCard={renderCard}
      emptyState={emptyState}
      footer={!query.data && <ErrorNotice error={query.error} />}
      hasEarlierMessages={query.hasNextPage}
      onLoadEarlier={query.fetchNextPage}
    >
      <MessageComposer linkId={linkId} />
    </ChatThread>
  );
}
