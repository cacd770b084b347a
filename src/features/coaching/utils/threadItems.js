import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';

const FAILED_CAPTION = 'Not sent. Retry in Settings, under Sync.';

/** Adds the messages written on this phone that are too new to be among `serverMessages`. */
function mergeMessages(serverMessages, localMessages) {
  const lastSentAt = serverMessages[0]?.sentAt ?? '';
  const newMessages = localMessages.filter(({ sentAt }) => !sentAt || sentAt > lastSentAt);
  return uniqBy([...serverMessages, ...newMessages], 'id');
}

// A message has no `senderId` or `sentAt` until the server acknowledges it.
function toMessageItem(message, userId) {
  const { id, body, senderId = userId, sentAt = message.updatedAt } = message;
  return { id, text: body, isOwn: senderId === userId, sentAt, message };
}

/**
 * Returns a thread's ChatThread messages, newest first. Each has its `message` or its `checkIn`.
 * Unsent items stay at the end of the thread, whatever the phone's clock says.
 */
export function buildThreadItems(
  { serverMessages, localMessages, checkIns, outboxEntries },
  { userId, isClient, isConnected, hasEarlierMessages },
) {
  const firstShownTime = hasEarlierMessages ? serverMessages.at(-1).sentAt : '';
  const findEntry = (item) => outboxEntries.find(({ id }) => id === item.id);
  const messageItems = mergeMessages(serverMessages, localMessages).map((message) =>
    toMessageItem(message, userId),
  );
  const checkInItems = checkIns
    .filter(({ updatedAt }) => updatedAt >= firstShownTime)
    .map((checkIn) => ({ id: checkIn.id, isOwn: isClient, sentAt: checkIn.updatedAt, checkIn }));

  const items = orderBy(
    [...messageItems, ...checkInItems],
    [(item) => Boolean(findEntry(item)), 'sentAt'],
    ['desc', 'desc'],
  );
  const lastDeliveredItem = items.find((item) => item.isOwn && !findEntry(item));

  function getDeliveryFields(item) {
    const entry = findEntry(item);
    if (entry?.failureCode) return { caption: FAILED_CAPTION, isFailed: true };
    if (entry) return { caption: isConnected ? 'Sending…' : 'Will send when online' };
    if (item === lastDeliveredItem) return { caption: item.message?.readAt ? 'Read' : 'Delivered' };
    return {};
  }

  return items.map((item) => ({ ...item, ...getDeliveryFields(item) }));
}
