import { once } from 'node:events';
import { noop } from 'lodash-es';
import { expect, test } from 'vitest';
import { createFakeLanguageModel } from '../dev/createFakeLanguageModel.js';
import { estimateMeal } from '../src/modules/meal-estimates/estimateMeal.js';
import { createTestServer } from './support/createTestServer.js';
import { uploadPhoto } from './support/photos.js';
import { createCompletionHandler, startModelStub } from './support/startModelStub.js';

const MEAL = { name: 'Pasta', grams: 350, kcal: 560, proteinG: 20, carbsG: 90, fatG: 13 };

const stub = await startModelStub();
const server = await createTestServer({ environment: stub.environment });
const { api, id: userId, email } = await server.createUser();
const photoKey = await uploadPhoto(api);

const requestEstimate = (client = api) => client.post('/ai/meal').send({ photoKey });

test("returns the model's estimate", async () => {
  stub.setHandlers(createCompletionHandler({ meal: MEAL }));

  const response = await requestEstimate();

  expect(response.body).toEqual({ ...MEAL, isSample: false });
});

test('sends the photo as a JPEG data URI, without the e-mail address', async () => {
  const requests = stub.setHandlers(createCompletionHandler({ meal: MEAL }));

  await requestEstimate();

  const { messages } = requests[0].body;
  expect(messages[1].content[1].image_url.url).toMatch(/^data:image\/jpeg;base64,\/9j\//);
  expect(JSON.stringify(messages)).not.toContain(email);
});

test('answers 422 for a photo without food', async () => {
  stub.setHandlers(createCompletionHandler({ meal: null }));

  const response = await requestEstimate();

  expect(response.body).toMatchObject({ status: 422, code: 'no_food' });
});

test.each([{ kcal: 4000 }, { proteinG: 300 }, { fatG: -1 }, { grams: 0 }, { name: ' \0' }])(
  'refuses an estimate with %o',
  async (fields) => {
    const sendEstimate = createCompletionHandler({ meal: { ...MEAL, ...fields } });
    stub.setHandlers(sendEstimate, sendEstimate);

    const response = await requestEstimate();

    expect(response.body.code).toBe('ai_failed');
  },
);

test("answers 404 for another user's photo", async () => {
  const otherUser = await server.createUser();

  await requestEstimate(otherUser.api).expect(404);
});

test('cancels the model request when the app disconnects', async () => {
  const modelResponse = new Promise((resolve) => stub.setHandlers(resolve));
  const request = requestEstimate();
  request.end(noop);
  const closeEvent = once(await modelResponse, 'close');

  request.abort();

  await expect(closeEvent).resolves.toBeDefined();
}, 10_000);

test('the dev fake estimates 300 g and 450 kcal, marked as a sample', async () => {
  const dependencies = { ...server, languageModel: createFakeLanguageModel() };

  const estimate = await estimateMeal(dependencies, { userId, photoKey });

  expect(estimate).toMatchObject({ grams: 300, kcal: 450, isSample: true });
});
