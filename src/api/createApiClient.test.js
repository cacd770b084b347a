import { createFakeHttpAdapter } from '../../test/createFakeHttpAdapter';
import { buildTokens } from '../../test/factories';
import { createApiClient } from './createApiClient';
import { createTokenManager } from './createTokenManager';
import { sendRequest } from './sendRequest';

const NEW_TOKENS = buildTokens({ refreshToken: 'new' });

/** Returns a client whose first access token the server refuses. */
function createClient(handleRefresh, handlers) {
  const httpAdapter = createFakeHttpAdapter({
    'POST /auth/refresh': handleRefresh,
    'GET /account': ({ headers }) =>
      headers.Authorization.endsWith(NEW_TOKENS.accessToken)
        ? { data: { tier: 'pro' } }
        : { status: 401, data: { code: 'unauthorized' } },
    ...handlers,
  });
  const onRevocation = jest.fn();
  const tokenManager = createTokenManager({
    anonymousClient: createApiClient({ httpAdapter }),
    initialTokens: buildTokens(),
    onTokensChange: jest.fn(),
    onRevocation,
  });
  return { api: createApiClient({ httpAdapter, tokenManager }), onRevocation };
}

test('concurrent 401s share one refresh', async () => {
  const handleRefresh = jest.fn(() => ({ data: NEW_TOKENS }));
  const { api } = createClient(handleRefresh);

  const accounts = await Promise.all([api.get('/account'), api.get('/account')]);

  expect(accounts).toEqual([{ tier: 'pro' }, { tier: 'pro' }]);
  expect(handleRefresh).toHaveBeenCalledTimes(1);
});

test.each([
  ['a refused refresh signs the user out', 401, 'invalid_refresh_token', 1],
  ['a failed refresh does not sign the user out', 500, 'internal_error', 0],
])('%s', async (_description, status, code, expectedCallCount) => {
  const { api, onRevocation } = createClient(() => ({ status, data: { code } }));

  await expect(api.get('/account')).rejects.toMatchObject({ code });

  expect(onRevocation).toHaveBeenCalledTimes(expectedCallCount);
});

test("treats a captive portal's page as a connection failure", async () => {
  const { api } = createClient(jest.fn(), {
    'PUT /profile': () => ({ data: '<html>Sign in to Wi-Fi</html>' }),
  });

  await expect(api.put('/profile', {})).rejects.toMatchObject({ code: 'network_error' });
});

test('reports an aborted request as a timeout, whatever error the platform gives', async () => {
  const hangUntilAborted = (signal) =>
    new Promise((_resolve, reject) =>
      signal.addEventListener('abort', () => reject(new Error('Network Error'))),
    );

  await expect(sendRequest(hangUntilAborted, { timeoutMs: 1 })).rejects.toMatchObject({
    code: 'timeout',
  });
});
