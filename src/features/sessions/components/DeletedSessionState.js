import Trash from 'lucide-react-native/icons/trash';
import { EmptyState } from '../../../shared/components';

/** Shown when `useSession` finds no session, as after a deletion on another phone. */
export function DeletedSessionState() {
  return (
    <EmptyState
      icon={Trash}
      title="This workout was deleted"
      message="Go back to see your other workouts."
    />
  );
}
