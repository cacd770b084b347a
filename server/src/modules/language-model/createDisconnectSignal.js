/** Returns a signal that aborts when the client of `response` disconnects. */
export function createDisconnectSignal(response) {
  if (response.closed) return AbortSignal.abort();
  const controller = new AbortController();
  response.once('close', () => controller.abort());
  return controller.signal;
}
