import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../../shared/hooks/useServices';

// Not scoped to an account, so that the code survives sign-up, onboarding and a restart.
const STORAGE_KEY = 'pendingInviteCode';

/** The code of an invite link that has not been shown yet. `setInviteCode(null)` clears it. */
export function usePendingInviteCode() {
  const { keyValueStore, crashReporter } = useServices();
  const queryClient = useQueryClient();
  const { data: inviteCode } = useQuery({
    queryKey: [STORAGE_KEY],
    queryFn: async () => (await keyValueStore.getItem(STORAGE_KEY)) ?? null,
    staleTime: Infinity,
  });

  const { mutate: setInviteCode } = useMutation({
    mutationFn: (code) =>
      code ? keyValueStore.setItem(STORAGE_KEY, code) : keyValueStore.removeItem(STORAGE_KEY),
    onSuccess: () => queryClient.resetQueries({ queryKey: [STORAGE_KEY] }),
    onError: (error) => crashReporter.reportError(error),
  });

  return { inviteCode, setInviteCode };
}
