import { once } from 'node:events';
import express from 'express';
import { afterAll } from 'vitest';

/** Returns a handler that answers with one chat completion. An object is sent as its JSON text. */
export function createCompletionHandler(content, finishReason = 'stop') {
  const text = content && typeof content === 'object' ? JSON.stringify(content) : content;
  return (response) =>
    response.json({ choices: [{ message: { content: text }, finish_reason: finishReason }] });
}

export function createErrorHandler(status) {
  return (response) =>
    response.status(status).json({ error: { message: 'failure', type: 'error', code: null } });
}

/** Starts a chat-completions server on loopback. Pass its `environment` to `createTestServer`. */
export async function startModelStub() {
  let pendingHandlers = [];
  let receivedRequests = [];
  const httpServer = express()
    .post('/v1/chat/completions', express.json({ limit: '5mb' }), ({ body, headers }, response) => {
      receivedRequests.push({ body, headers });
      pendingHandlers.shift()(response);
    })
    .listen(0, '127.0.0.1');
  await once(httpServer, 'listening');

  afterAll(() => httpServer.close().closeAllConnections());

  /** Answers the next requests with `handlers`, in order. Returns the live list of those requests. */
  function setHandlers(...handlers) {
    pendingHandlers = handlers;
    receivedRequests = [];
    return receivedRequests;
  }

  return {
    setHandlers,
    environment: {
      AI_BASE_URL: `http://127.0.0.1:${httpServer.address().port}/v1`,
      AI_MODEL: 'stub-model',
    },
  };
}
