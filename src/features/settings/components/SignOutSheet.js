import { ConfirmSheet } from '../../../shared/components';
import { useSyncStatus } from '../../../sync';
import { useAuthActions } from '../../auth';
import { usePendingCheckInIds } from '../../coaching';
import { usePendingPhotos } from '../../nutrition';
import { describeSignOutLoss } from '../utils/syncDescriptions';

export function SignOutSheet({ onClose }) {
  const { signOut } = useAuthActions();
  const unsyncedCount = useSyncStatus(
    ({ pendingCount, failedCount }) => pendingCount + failedCount,
  );
  const mealPhotoCount = usePendingPhotos().photos.length;
  const checkInPhotoCount = usePendingCheckInIds().value.length;
  const warning = describeSignOutLoss({
    unsyncedCount: unsyncedCount + checkInPhotoCount,
    mealPhotoCount,
  });

  return (
    <ConfirmSheet
      title="Sign out?"
      message={warning || 'Your data is removed from this phone and stays in your account.'}
      confirmLabel={warning ? 'Sign out anyway' : 'Sign out'}
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}
