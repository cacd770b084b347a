import Sparkles from 'lucide-react-native/icons/sparkles';
import { Button, EmptyState, ErrorState, Screen, Skeleton } from '../../../shared/components';
import { useChatTurns } from '../hooks/useChatTurns';
import { CoachConversation } from './CoachConversation';
import { CoachHeader } from './CoachHeader';

function ChatPlaceholder({ query: { isPending, error, refetch } }) {
  if (isPending) return <Skeleton heights={[96, 64, 64, 64]} />;
  if (error) return <ErrorState title="Couldn't load your chat" error={error} onRetry={refetch} />;
  return (
    <EmptyState
      icon={Sparkles}
      title="The coach isn't available"
      message="AI isn't switched on for this Tercet server. Everything else works as usual."
    >
      <Button label="Check again" variant="outline" isCompact onPress={refetch} />
    </EmptyState>
  );
}

export function CoachChat() {
  const query = useChatTurns();
  const { data: chat, hasNextPage, fetchNextPage } = query;

  if (chat && (chat.isModelAvailable || chat.turns.length > 0)) {
    return (
      <CoachConversation
        turns={chat.turns}
        hasEarlierMessages={hasNextPage}
        onLoadEarlier={fetchNextPage}
      />
    );
  }
  return (
    <Screen header={<CoachHeader />}>
      <ChatPlaceholder query={query} />
    </Screen>
  );
}
