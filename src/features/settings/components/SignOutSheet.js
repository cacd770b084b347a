import { ConfirmSheet } from '../../../shared/components';
import { formatCount } from '../../../shared/utils/numbers';
import { useSyncStatus } from '../../../sync';
import { useAuthActions } from '../../auth';

export function SignOutSheet({ onClose }) {
  const { signOut } = useAuthActions();
  const unsyncedCount = useSyncStatus(
    ({ pendingCount, failedCount }) => pendingCount + failedCount,
  );
  const hasUnsyncedEntries = unsyncedCount > 0;
  const message = hasUnsyncedEntries
    ? `${formatCount(unsyncedCount, 'entry has', 'entries have')} not synced yet and will be lost. Connect to the internet first to keep everything.`
    : 'Your data is removed from this phone and stays in your account.';

  return (
    <ConfirmSheet
      title="Sign out?"
      message={message}
      confirmLabel={hasUnsyncedEntries ? 'Sign out anyway' : 'Sign out'}
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}
