import { jwtDecode } from 'jwt-decode';
import noop from 'lodash/noop';
import { createStore } from 'zustand/vanilla';
import { createApiClient } from '../../api/createApiClient';
import { createTokenManager } from '../../api/createTokenManager';
import { openRecordStore } from '../../storage/openRecordStore';

const SIGNED_OUT_STATE = {
  isRestoring: false,
  restoreError: null,
  connection: null,
  isRevoked: false,
  shouldOfferPassword: false,
};

/**
 * Holds who is signed in. `connection` is null or `{ apiClient, tokenManager, recordStore }`. Each
 * sign-in has its own, so a queued request never carries another account's token.
 */
export function createAuthStore({
  apiUrl,
  httpAdapter,
  tokenStore,
  keyValueStore,
  fileStore,
  notifications,
}) {
  const clientOptions = { baseUrl: apiUrl, httpAdapter };
  const anonymousClient = createApiClient(clientOptions);
  const stateStore = createStore(() => ({ ...SIGNED_OUT_STATE, isRestoring: true }));

  async function closeConnection({ isRevoked }) {
    stateStore.setState({ ...SIGNED_OUT_STATE, isRevoked });
    await tokenStore.clearTokens();
    await notifications.cancelAll();
  }

  async function openConnection(initialTokens) {
    const isCurrent = () => stateStore.getState().connection?.tokenManager === tokenManager;
    const tokenManager = createTokenManager({
      anonymousClient,
      initialTokens,
      onTokensChange: (tokens) => isCurrent() && tokenStore.setTokens(tokens),
      // The records and the outbox stay on the phone for the account's next sign-in.
      onRevocation: () => isCurrent() && closeConnection({ isRevoked: true }),
    });
    const recordStore = await openRecordStore(
      keyValueStore,
      jwtDecode(initialTokens.accessToken).sub,
    );
    return {
      tokenManager,
      recordStore,
      apiClient: createApiClient({ ...clientOptions, tokenManager }),
    };
  }

  async function restoreSignIn() {
    try {
      const tokens = await tokenStore.getTokens();
      stateStore.setState({
        ...SIGNED_OUT_STATE,
        connection: tokens && (await openConnection(tokens)),
      });
    } catch (restoreError) {
      stateStore.setState({ restoreError });
    }
  }

  async function signIn({ accessToken, refreshToken }, { shouldOfferPassword = false } = {}) {
    const tokens = { accessToken, refreshToken };
    await tokenStore.setTokens(tokens);
    stateStore.setState({ connection: await openConnection(tokens), shouldOfferPassword });
  }

  /** Signs out and removes the account's data from the phone, unsynced entries included. */
  async function signOut() {
    const { tokenManager, recordStore } = stateStore.getState().connection;
    // Offline, the refresh token cannot be revoked. It is still erased here, and later expires.
    anonymousClient
      .post('/auth/logout', { refreshToken: tokenManager.getTokens().refreshToken })
      .catch(noop);
    await Promise.all([
      closeConnection({ isRevoked: false }),
      recordStore.eraseAllData(),
      fileStore.deleteAccountFiles(recordStore.userId),
    ]);
  }

  return {
    stateStore,
    anonymousClient,
    actions: {
      restoreSignIn,
      signIn,
      signOut,
      replaceTokens: (tokens) => stateStore.getState().connection.tokenManager.setTokens(tokens),
      dismissPasswordOffer: () => stateStore.setState({ shouldOfferPassword: false }),
    },
  };
}
