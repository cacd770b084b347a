import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import { DetailHeader, EmptyState, Screen, Skeleton } from '../../../shared/components';

/** Shown while a program or day loads, or after it was deleted. */
export function ProgramFallbackScreen({ isPending }) {
  return (
    <Screen header={<DetailHeader />}>
      {isPending ? (
        <Skeleton heights={[64, 72, 300]} />
      ) : (
        <EmptyState
          icon={ClipboardX}
          title="No longer in your plan"
          message="It was changed or deleted. Go back to see what's current."
        />
      )}
    </Screen>
  );
}
