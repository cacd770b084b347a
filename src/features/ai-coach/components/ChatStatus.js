import Sparkles from 'lucide-react-native/icons/sparkles';
import { Button, EmptyState, ErrorState, Skeleton } from '../../../shared/components';

/** Shown while the chat's `query` is loading or has failed, or the server has no model. */
export function ChatStatus({ query: { isPending, error, refetch } }) {
  if (isPending) return <Skeleton heights={[110, 260]} />;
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
