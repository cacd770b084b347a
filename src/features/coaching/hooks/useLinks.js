import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../../api';
import { getToday } from '../../../shared/utils/days';
import { useAccount } from '../../auth';
import { getReadinessBand } from '../../readiness';
import { CLIENTS_KEY, COACHES_KEY, LINK_LISTS_KEY } from '../utils/queryKeys';

const POLL_INTERVAL_MS = 60_000;

function selectClients(clients) {
  return clients.map((client) => ({
    ...client,
    recentScores: client.recentScores.map((score) => ({
      ...score,
      band: getReadinessBand(score.readiness),
    })),
  }));
}

/** Queries the CoachSummary of each of the user's coaches. */
export function useCoaches(options) {
  const api = useApi();
  return useQuery({
    ...options,
    meta: { isPersisted: true },
    queryKey: COACHES_KEY,
    queryFn: async () => (await api.get('/coach-links/coaches')).items,
    refetchInterval: ({ state }) => state.data?.length > 0 && POLL_INTERVAL_MS,
  });
}

/** Queries the ClientSummary of a coach's clients and invites, with the `band` of each score. */
export function useClients(options) {
  const api = useApi();
  const { role } = useAccount();
  return useQuery({
    ...options,
    meta: { isPersisted: true },
    queryKey: CLIENTS_KEY,
    queryFn: async () => (await api.get('/coach-links', { params: { today: getToday() } })).items,
    select: selectClients,
    enabled: role === 'coach',
  });
}

/** Returns a function that refetches the lists of coaches and clients. */
export function useRefreshLinks() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: LINK_LISTS_KEY });
}

/** Returns the mutation that ends the link, or cancels the invite, `linkId`. */
export function useEndLink(linkId, { onEnded }) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.delete(`/coach-links/${linkId}`),
    onSuccess() {
      onEnded();
      queryClient.setQueriesData({ queryKey: LINK_LISTS_KEY }, (links) =>
        links?.filter((link) => link.linkId !== linkId),
      );
    },
    onSettled: useRefreshLinks(),
  });
}
