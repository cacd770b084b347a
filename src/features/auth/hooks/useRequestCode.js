import { useMutation } from '@tanstack/react-query';
import { useApi } from '../../../api';

/** A mutation of `{ email }` that mails a six-digit code. */
export function useRequestCode({ onSuccess } = {}) {
  const api = useApi();
  return useMutation({
    mutationFn: ({ email }) => api.post('/auth/code/request', { email }),
    onSuccess,
  });
}
