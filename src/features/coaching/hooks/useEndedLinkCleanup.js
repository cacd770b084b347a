import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '../../auth';
import { CLIENTS_KEY, LINK_DATA_KEY } from '../utils/queryKeys';
import { useClients, useCoaches } from './useLinks';

/** Drops the cached data of every link that is no longer listed, from memory and from storage. */
export function useEndedLinkCleanup() {
  const queryClient = useQueryClient();
  const isCoach = useAccount().role === 'coach';
  const { data: coaches } = useCoaches();
  const { data: clients } = useClients();

  useEffect(() => {
    if (!isCoach && clients) queryClient.resetQueries({ queryKey: CLIENTS_KEY });
  }, [isCoach, clients, queryClient]);

  useEffect(() => {
    if (!coaches || (isCoach && !clients)) return;
    const activeLinkIds = new Set([...coaches, ...(clients ?? [])].map(({ linkId }) => linkId));
    queryClient.removeQueries({
      queryKey: LINK_DATA_KEY,
      predicate: ({ queryKey: [, linkId] }) => !activeLinkIds.has(linkId),
    });
  }, [isCoach, coaches, clients, queryClient]);
}
