import { buildMessage } from '../../../../test/coachingFactories';
import { buildThreadItems } from './threadItems';

const QUEUED_MESSAGE = { id: 'queued', body: 'Hi', updatedAt: '2020-01-01T00:00:00.000Z' };

function buildItems(sources, options) {
  return buildThreadItems(
    { serverMessages: [], localMessages: [], checkIns: [], outboxEntries: [], ...sources },
    { userId: 'self', isClient: true, isConnected: false, ...options },
  );
}

test("keeps a queued message last when the phone's clock is behind", () => {
  const items = buildItems({
    serverMessages: [buildMessage()],
    localMessages: [QUEUED_MESSAGE],
    outboxEntries: [{ id: 'queued' }],
  });

  expect(items).toMatchObject([
    { text: 'Hi', isOwn: true, caption: 'Will send when online' },
    { text: 'Hello', isOwn: false },
  ]);
});

test('marks a refused message as failed', () => {
  const items = buildItems({
    localMessages: [QUEUED_MESSAGE],
    outboxEntries: [{ id: 'queued', failureCode: 'not_found' }],
  });

  expect(items).toMatchObject([{ isFailed: true }]);
});

test('shows an acknowledged message before the next poll has it', () => {
  const items = buildItems({ localMessages: [buildMessage({ senderId: 'self' })] });

  expect(items).toMatchObject([{ text: 'Hello', caption: 'Delivered' }]);
});

test("shows a message once, with the server's read state", () => {
  const message = buildMessage({ senderId: 'self' });

  const items = buildItems({
    serverMessages: [{ ...message, readAt: message.sentAt }],
    localMessages: [message],
  });

  expect(items).toMatchObject([{ caption: 'Read' }]);
});

test('holds back a check-in that is older than the loaded messages', () => {
  const checkIns = [
    { id: 'old', updatedAt: '2027-01-01T10:00:00.000Z' },
    { id: 'new', updatedAt: '2027-01-08T11:00:00.000Z' },
  ];

  const items = buildItems(
    { serverMessages: [buildMessage()], checkIns },
    { hasEarlierMessages: true },
  );

  expect(items.map(({ id }) => id)).toEqual(['new', 'message-1']);
});
