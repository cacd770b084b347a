import { create as createAxios } from 'axios';
import once from 'lodash/once';
import { ApiError } from './ApiError';
import { sendRequest } from './sendRequest';

/**
 * Returns the HTTP client. `get`, `post`, `put` and `delete` resolve to the response body (null
 * when empty) and take the options `{ params, headers, timeoutMs, signal }`.
 *
 * @param tokenManager From `createTokenManager`. Without it, requests are anonymous.
 */
export function createApiClient({ baseUrl, httpAdapter, tokenManager }) {
  // Created at the first request, which keeps axios out of launch.
  const getAxios = once(() =>
    createAxios({ baseURL: baseUrl, adapter: httpAdapter, validateStatus: null }),
  );

  /** Runs `transport({ headers, signal })` with the bearer token, refreshing once after a 401. */
  async function sendAuthorizedRequest(transport, options) {
    function sendWithToken(accessToken) {
      const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
      return sendRequest((signal) => transport({ headers, signal }), options);
    }

    const accessToken = await tokenManager?.getAccessToken();
    try {
      return await sendWithToken(accessToken);
    } catch (error) {
      if (error.code !== 'unauthorized' || !tokenManager) throw error;
      return sendWithToken(await tokenManager.replaceAccessToken(accessToken));
    }
  }

  /** Resolves to the whole axios response, for callers that need its status or headers. */
  async function fetchResponse({ timeoutMs, signal, ...request }) {
    const response = await sendAuthorizedRequest(
      (init) =>
        getAxios().request({
          ...request,
          signal: init.signal,
          headers: { ...request.headers, ...init.headers },
        }),
      { timeoutMs, signal },
    );
    // A captive portal answers any request with an HTML page and status 200.
    if (response.status === 200 && typeof response.data === 'string')
      throw new ApiError({ code: 'network_error' });
    return response;
  }

  async function fetchBody(request) {
    return (await fetchResponse(request)).data || null;
  }

  return {
    baseUrl,
    get: (url, options) => fetchBody({ ...options, method: 'get', url }),
    post: (url, data, options) => fetchBody({ ...options, method: 'post', url, data }),
    put: (url, data, options) => fetchBody({ ...options, method: 'put', url, data }),
    delete: (url, options) => fetchBody({ ...options, method: 'delete', url }),
    fetchResponse,
    sendAuthorizedRequest,
  };
}
