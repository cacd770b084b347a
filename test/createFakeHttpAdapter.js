/**
 * Returns an axios adapter that answers from `handlers`, such as
 * `{ 'GET /account': ({ body, params, headers }) => ({ status: 200, data }) }`. The status defaults
 * to 200. A request without a handler fails as it would offline.
 */
export function createFakeHttpAdapter(handlers) {
  return async function handleRequest(config) {
    const handler = handlers[`${config.method.toUpperCase()} ${config.url}`];
    if (!handler) throw new Error('Network Error');

    const body = config.data ? JSON.parse(config.data) : undefined;
    const {
      status = 200,
      data = null,
      headers = {},
    } = await handler({ body, params: config.params, headers: config.headers });
    return { status, data, headers, config };
  };
}
