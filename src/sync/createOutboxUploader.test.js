import { buildEntry, openTestStore } from '../../test/syncFixtures';
import { ApiError } from '../api/ApiError';
import { createOutboxUploader } from './createOutboxUploader';

const REFUSAL = new ApiError({ status: 400, code: 'invalid_request' });

let store;
let apiClient;
let uploadOutbox;
beforeEach(async () => {
  store = await openTestStore();
  apiClient = { put: jest.fn(async (_path, record) => record), get: jest.fn() };
  uploadOutbox = createOutboxUploader({ recordStore: store, apiClient });
});

const listFailureCodes = () =>
  store.listOutboxEntries().map(({ failureCode }) => failureCode ?? 'pending');

function saveSessionWithSet() {
  return store.writeRecords([
    { collection: 'sessions', record: { id: 'session', date: '2027-01-08' } },
    { collection: 'setEntries', record: { id: 'set', sessionId: 'session', date: '2027-01-08' } },
  ]);
}

async function uploadRepeatedly(attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1)
    await Promise.allSettled([uploadOutbox()]);
}

test('sends a parent before its dependents, even after the parent is edited', async () => {
  const [session] = await saveSessionWithSet();
  await store.writeRecords([{ collection: 'sessions', record: session }]);

  await uploadOutbox();

  expect(apiClient.put.mock.calls.map(([path]) => path)).toEqual([
    '/sessions/session',
    '/set-entries/set',
  ]);
});

test.each([null, 401, 408, 429, 503])('keeps an entry pending after status %p', async (status) => {
  await store.saveEntry(buildEntry());
  apiClient.put.mockRejectedValue(new ApiError({ status, code: 'any' }));

  await uploadRepeatedly(6);

  expect(listFailureCodes()).toEqual(['pending']);
});

test('a refusal fails the entry and its dependents, and the queue continues', async () => {
  await saveSessionWithSet();
  await store.saveEntry(buildEntry());
  apiClient.put.mockRejectedValueOnce(REFUSAL);

  await uploadOutbox();

  expect(listFailureCodes()).toEqual(['invalid_request', 'invalid_request']);
});

test('a retry sends the entry and its dependents', async () => {
  await saveSessionWithSet();
  apiClient.put.mockRejectedValueOnce(REFUSAL);
  await uploadOutbox();

  await store.retryEntry(store.listOutboxEntries()[0]);
  await uploadOutbox();

  expect(store.listOutboxEntries()).toEqual([]);
});

test('a discard removes the local version and restarts the download', async () => {
  await store.downloadEntries([buildEntry()]);
  await store.saveEntry(buildEntry({ weightKg: 81 }));

  await store.discardEntry(store.listOutboxEntries()[0]);

  expect([await store.listEntries(), store.getCursor()]).toEqual([[], '0']);
});

test.each([
  ['fail an entry while the server is healthy', async () => {}, 'internal_error'],
  [
    'do not fail an entry during an outage',
    () => Promise.reject(new ApiError({ status: 503 })),
    'pending',
  ],
])('repeated 500s %s', async (_description, getHealth, expectedCode) => {
  await store.saveEntry(buildEntry());
  apiClient.put.mockRejectedValue(new ApiError({ status: 500, code: 'internal_error' }));
  apiClient.get.mockImplementation(getHealth);

  await uploadRepeatedly(5);

  expect(listFailureCodes()).toEqual([expectedCode]);
});
