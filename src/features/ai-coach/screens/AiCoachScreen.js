import { useEffect } from 'react';
import { Screen } from '../../../shared/components';
import { useTier } from '../../subscription';
import { ChatStatus } from '../components/ChatStatus';
import { CoachConversation } from '../components/CoachConversation';
import { CoachHeader } from '../components/CoachHeader';
import { CoachLockedState } from '../components/CoachLockedState';
import { useChatTurns } from '../hooks/useChatTurns';

export function AiCoachScreen() {
  const { isPro } = useTier();
  const query = useChatTurns();
  const { data: chat, isSuccess, isFetchedAfterMount, refetch } = query;
  // The server is asked first, because a phone that just signed in has not cached the tier yet.
  const isLocked = !isPro && isFetchedAfterMount && !isSuccess;

  // A purchase ends the server's refusal.
  useEffect(() => {
    if (isPro) refetch({ cancelRefetch: false });
  }, [isPro, refetch]);

  if (!isLocked && chat && (chat.isModelAvailable || chat.turns.length > 0)) {
    return (
      <CoachConversation
        turns={chat.turns}
        hasEarlierMessages={query.hasNextPage}
        onLoadEarlier={query.fetchNextPage}
      />
    );
  }
  return (
    <Screen header={<CoachHeader />}>
      {isLocked ? <CoachLockedState /> : <ChatStatus query={query} />}
    </Screen>
  );
}
