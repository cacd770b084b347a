import { ApiError } from './ApiError';

const DEFAULT_TIMEOUT_MS = 15_000;

/**
 * Runs `transport(signal)`, which resolves to `{ status, data }` for any HTTP status, and returns
 * that response. Throws an ApiError for a status from 400, a timeout or a connection failure.
 */
export async function sendRequest(transport, { timeoutMs = DEFAULT_TIMEOUT_MS, signal } = {}) {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);
  if (signal?.aborted) abortRequest();

  let response;
  try {
    response = await transport(controller.signal);
  } catch {
    // Android reports a timeout as a network error, so the signals identify the cause.
    if (signal?.aborted) throw new ApiError({ code: 'cancelled' });
    throw new ApiError({ code: controller.signal.aborted ? 'timeout' : 'network_error' });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }

  const { status, data } = response;
  if (status >= 400)
    throw new ApiError({ code: data?.code ?? 'http_error', status, problem: data });
  return response;
}
