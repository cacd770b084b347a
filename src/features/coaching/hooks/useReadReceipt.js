import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../../api';
import { useRefreshLinks } from './useLinks';

/**
 * While the screen is focused, sends `receipt` once: `{ messageId }`, `{ checkInId }`, or nothing.
 * As a query, a failed request is repeated on reconnection.
 */
export function useReadReceipt(linkId, receipt) {
  const api = useApi();
  const refreshLinks = useRefreshLinks();
  const isFocused = useIsFocused();

  async function sendReceipt() {
    await api.post(`/coach-links/${linkId}/read-receipts`, receipt);
    await refreshLinks();
    return null;
  }

  useQuery({
    queryKey: ['readReceipt', receipt],
    queryFn: sendReceipt,
    enabled: isFocused && Boolean(receipt),
    staleTime: Infinity,
    gcTime: 0,
  });
}
