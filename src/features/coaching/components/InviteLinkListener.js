import { useIncomingLink } from '../../../shared/hooks/useIncomingLink';
import { usePendingInviteCode } from '../hooks/usePendingInviteCode';

const INVITE_LINK_PATTERN = /\/invite\/([0-9a-z]{10})\b/i;

/** Stores the code of an invite link, also while signed out. BackgroundTasks opens the invite. */
export function InviteLinkListener() {
  const { setInviteCode } = usePendingInviteCode();
  useIncomingLink(INVITE_LINK_PATTERN, ([, inviteCode]) => setInviteCode(inviteCode));
  return null;
}
