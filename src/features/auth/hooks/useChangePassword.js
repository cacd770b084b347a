import { useMutation } from '@tanstack/react-query';
import { useApi } from '../../../api';
import { useAuthActions } from './useAuthState';

/** A mutation of `{ newPassword, currentPassword?, code? }` that keeps this phone signed in. */
export function useChangePassword({ onSuccess }) {
  const api = useApi();
  const { replaceTokens } = useAuthActions();
  return useMutation({
    mutationFn: async (body) => replaceTokens(await api.put('/account/password', body)),
    onSuccess,
  });
}
