import { useMutation } from '@tanstack/react-query';
import { useApi } from '../../../api';
import { showToast } from '../../../shared/components';
import { useRefreshLinks } from './useLinks';

const PREVIEW_CACHE_TIME_MS = 10_000;

function useInviteMail(sendRequest, { onSent }) {
  const refreshLinks = useRefreshLinks();
  return useMutation({
    mutationFn: sendRequest,
    async onSuccess({ inviteEmail }) {
      await refreshLinks();
      onSent();
      showToast({ message: `Invite sent to ${inviteEmail}` });
    },
  });
}

/** Returns the mutation that invites `{ email }`. */
export function useSendInvite(callbacks) {
  const api = useApi();
  return useInviteMail((body) => api.post('/coach-links', body), callbacks);
}

export function useResendInvite(linkId, callbacks) {
  const api = useApi();
  return useInviteMail(() => api.post(`/coach-links/${linkId}/resend`), callbacks);
}

/**
 * Returns a function that builds the query of who sent an invite. Each request counts toward the
 * server's limit on guesses, so the query never refetches by itself.
 */
export function useInvitePreviewQuery() {
  const api = useApi();
  return (inviteCode) => ({
    queryKey: ['invitePreview', inviteCode],
    queryFn: () => api.post('/coach-links/preview', { inviteCode }),
    staleTime: Infinity,
    gcTime: PREVIEW_CACHE_TIME_MS,
    refetchOnWindowFocus: false,
  });
}

/** Returns the mutation that accepts an invite code. It settles once the new coach is listed. */
export function useAcceptInvite() {
  const api = useApi();
  return useMutation({
    mutationFn: (inviteCode) => api.post('/coach-links/accept', { inviteCode }),
    onSettled: useRefreshLinks(),
  });
}
