import { jwtDecode } from 'jwt-decode';

const EXPIRY_MARGIN_MS = 30_000;

/**
 * Holds one account's tokens and refreshes them, with one request shared by all callers.
 *
 * @param options.anonymousClient An API client without a token manager.
 * @param options.onTokensChange Persists a new pair. The pair is used only after it resolves.
 * @param options.onRevocation Called when the server refuses the refresh token.
 */
export function createTokenManager({
  anonymousClient,
  initialTokens,
  onTokensChange,
  onRevocation,
}) {
  let tokens = initialTokens;
  let expiresAtMs = jwtDecode(tokens.accessToken).exp * 1000;
  let pendingRefresh = null;

  async function setTokens({ accessToken, refreshToken }) {
    await onTokensChange({ accessToken, refreshToken });
    tokens = { accessToken, refreshToken };
    // Measured from now, so that a wrong clock does not make every new token look expired.
    const { iat, exp } = jwtDecode(accessToken);
    expiresAtMs = Date.now() + (exp - iat) * 1000;
  }

  async function refreshTokens() {
    const { refreshToken } = tokens;
    try {
      await setTokens(await anonymousClient.post('/auth/refresh', { refreshToken }));
    } catch (error) {
      if (error.code === 'invalid_refresh_token' && refreshToken === tokens.refreshToken)
        await onRevocation();
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  /** Returns a newer access token than `staleAccessToken`. */
  async function replaceAccessToken(staleAccessToken) {
    if (staleAccessToken === tokens.accessToken) {
      pendingRefresh ??= refreshTokens();
      await pendingRefresh;
    }
    return tokens.accessToken;
  }

  async function getAccessToken() {
    const isExpired = Date.now() > expiresAtMs - EXPIRY_MARGIN_MS;
    return isExpired ? replaceAccessToken(tokens.accessToken) : tokens.accessToken;
  }

  return { getTokens: () => tokens, setTokens, getAccessToken, replaceAccessToken };
}
