import { jwtDecode } from 'jwt-decode';
import { useApi } from '../../../api';
import { useLocalValue } from '../../../storage';
import { useAuthState } from './useAuthState';

/**
 * Returns the cached result of `GET /account`. Until the first one arrives, it has only the
 * `userId` and `role` of the access token.
 */
export function useAccount() {
  const { value: account } = useLocalValue('account');
  const tokenManager = useAuthState((state) => state.connection?.tokenManager);
  if (account) return account;

  const { sub, role } = jwtDecode(tokenManager.getTokens().accessToken);
  return { userId: sub, role };
}

/** Returns a function that downloads the account and caches it. */
export function useRefreshAccount() {
  const api = useApi();
  const { setValue } = useLocalValue('account');
  return async function refreshAccount() {
    const account = await api.get('/account');
    await setValue(account);
    return account;
  };
}
