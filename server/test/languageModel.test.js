import { once } from 'node:events';
import { times } from 'lodash-es';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { createLanguageModel } from '../src/modules/language-model/createLanguageModel.js';
import { generateReply } from '../src/modules/language-model/generateReply.js';
import { createTestServer } from './support/createTestServer.js';
import {
  createCompletionHandler,
  createErrorHandler,
  startModelStub,
} from './support/startModelStub.js';

const stub = await startModelStub();
const server = await createTestServer({ environment: stub.environment });
const user = await server.createUser();

const sendValidReply = createCompletionHandler({ count: 3 });

function requestReply({ prompt, dependencies, ...options } = {}) {
  return generateReply(
    { ...server, ...dependencies },
    {
      name: 'count',
      instructions: 'Count the items.',
      replySchema: z.object({ count: z.number().max(10) }),
      maxOutputTokens: 100,
      ...prompt,
    },
    { userId: user.id, ...options },
  );
}

test('returns a valid reply, not marked as a sample', async () => {
  stub.setHandlers(sendValidReply);

  expect(await requestReply()).toEqual({ reply: { count: 3 }, isSample: false });
});

test('sends the model, the token limit and a named JSON schema', async () => {
  const requests = stub.setHandlers(sendValidReply);

  await requestReply();

  expect(requests[0].body).toMatchObject({
    model: 'stub-model',
    max_tokens: 100,
    response_format: {
      type: 'json_schema',
      json_schema: { name: 'count', schema: { required: ['count'] } },
    },
  });
});

test.each([
  [undefined, undefined],
  ['test-key', 'Bearer test-key'],
])('with the API key %s, sends the Authorization header %s', async (aiApiKey, expectedHeader) => {
  const requests = stub.setHandlers(sendValidReply);
  const languageModel = createLanguageModel({ ...server.config, aiApiKey });

  await requestReply({ dependencies: { languageModel } });

  expect(requests[0].headers.authorization).toBe(expectedHeader);
});

test('sends user text only as a JSON value of the user message', async () => {
  const requests = stub.setHandlers(sendValidReply);

  await requestReply({ prompt: { input: { text: 'Two "large" eggs\nand toast' } } });

  const [systemMessage, userMessage] = requests[0].body.messages;
  expect(systemMessage.content).not.toContain('eggs');
  expect(userMessage.content).toBe('{"text":"Two \\"large\\" eggs\\nand toast"}');
});

test('drops the oldest turns of a history that exceeds the context', async () => {
  const requests = stub.setHandlers(sendValidReply);
  const history = times(10, (index) => ({
    role: index % 2 === 0 ? 'user' : 'assistant',
    text: String(index).repeat(3000),
  }));

  await requestReply({ prompt: { history } });

  const sentTurns = requests[0].body.messages.slice(1, -1);
  expect(sentTurns.map(({ content }) => content[0])).toEqual(['8', '9']);
});

test('refuses an input that exceeds the context', async () => {
  const prompt = { input: { text: 'a'.repeat(12_000) } };

  await expect(requestReply({ prompt })).rejects.toThrow(RangeError);
});

test('accepts JSON inside a Markdown code fence', async () => {
  stub.setHandlers(createCompletionHandler('```json\n{"count":3}\n```'));

  expect((await requestReply()).reply).toEqual({ count: 3 });
});

test.each([
  ['a truncated reply', createCompletionHandler({ count: 1 }, 'length'), 'cut off'],
  ['null content', createCompletionHandler(null), 'not valid JSON'],
  ['invalid JSON', createCompletionHandler('{"count":'), 'not valid JSON'],
  ['a value outside the schema', createCompletionHandler({ count: 11 }), '<=10'],
])('repairs %s by naming the failure', async (_description, sendInvalidReply, expectedText) => {
  const requests = stub.setHandlers(sendInvalidReply, sendValidReply);

  const { reply } = await requestReply();

  expect(reply).toEqual({ count: 3 });
  expect(requests[1].body.messages[0].content).toContain(expectedText);
});

test('fails after one repair attempt', async () => {
  const sendInvalidReply = createCompletionHandler('Three');
  stub.setHandlers(sendInvalidReply, sendInvalidReply, sendValidReply);

  await expect(requestReply()).rejects.toMatchObject({ status: 502, code: 'ai_failed' });
});

test.each([
  ['a 429', createErrorHandler(429), { status: 503, code: 'ai_busy' }],
  ['a 500', createErrorHandler(500), { status: 502, code: 'ai_failed' }],
  ['a 401', createErrorHandler(401), { status: 502, code: 'ai_failed' }],
  ['an HTML page', (response) => response.send('<html>'), { status: 502, code: 'ai_failed' }],
  ['a closed connection', (response) => response.destroy(), { status: 502, code: 'ai_failed' }],
])('reports %s from the host without retrying', async (_description, handler, expectedError) => {
  stub.setHandlers(handler, sendValidReply);

  await expect(requestReply()).rejects.toMatchObject(expectedError);
});

test.each([
  ['before the headers', [() => {}]],
  ['within the body', [(response) => response.type('json').write('{')]],
  ['during the repair', [createCompletionHandler(null), () => {}]],
])('times out when the host hangs %s', async (_description, handlers) => {
  stub.setHandlers(...handlers);

  await expect(requestReply({ timeoutMs: 300 })).rejects.toMatchObject({
    status: 504,
    code: 'ai_timeout',
  });
});

test('closes the connection to the host on cancellation', async () => {
  const controller = new AbortController();
  let closeEvent;
  stub.setHandlers((response) => {
    closeEvent = once(response, 'close');
    controller.abort();
  });

  await expect(requestReply({ signal: controller.signal })).rejects.toThrow();

  await expect(closeEvent).resolves.toBeDefined();
});

test('refuses a user, and no other, after 100 requests in a day', async () => {
  const { id: userId } = await server.createUser();
  stub.setHandlers(...times(101, () => sendValidReply));

  await Promise.all(times(100, () => requestReply({ userId })));

  await expect(requestReply({ userId })).rejects.toMatchObject({ code: 'ai_quota_exceeded' });
  await expect(requestReply()).resolves.toBeDefined();
});

test('answers 503 without a model', async () => {
  await expect(requestReply({ dependencies: { languageModel: null } })).rejects.toMatchObject({
    status: 503,
    code: 'ai_unavailable',
  });
});
