import { useIsOnline } from '../../../shared/hooks/useIsOnline';
import { useRecordQuery, useRecordStore } from '../../../storage';
import { useOutboxEntries, useSyncStatus } from '../../../sync';
import { buildThreadItems } from '../utils/threadItems';
import { useLinkItems } from './useLinkData';
import { useReadReceipt } from './useReadReceipt';
import { usePolling } from './useRefetch';

const POLL_INTERVAL_MS = 4000;
// An older message that is still unsent is listed in Settings.
const LOCAL_MONTH_COUNT = 2;

function useLocalMessages(linkId) {
  async function readMessages(recordStore) {
    const months = recordStore.getPartitionKeys('coachMessages').slice(-LOCAL_MONTH_COUNT);
    const partitions = await Promise.all(
      months.map((month) => recordStore.getPartition('coachMessages', month)),
    );
    return partitions.flat().filter((message) => message.linkId === linkId);
  }

  return useRecordQuery({
    queryKey: ['localCoachMessages', linkId],
    collections: ['coachMessages'],
    readData: readMessages,
  });
}

/**
 * Returns the thread's `items`, with `checkIns` among them, and the `query` of its messages. While
 * the screen is focused, it polls and marks received messages as read.
 */
export function useThread(linkId, { checkIns, isClient }) {
  const { userId } = useRecordStore();
  const isOnline = useIsOnline();
  const hasSyncError = useSyncStatus(({ error }) => error !== null);
  const outboxEntries = useOutboxEntries();
  const { data: localMessages = [] } = useLocalMessages(linkId);
  const query = useLinkItems(linkId, 'messages', usePolling(POLL_INTERVAL_MS));
  const serverMessages = query.data ?? [];

  const unreadMessage = serverMessages.find(
    ({ senderId, readAt }) => senderId !== userId && !readAt,
  );
  useReadReceipt(linkId, unreadMessage && { messageId: unreadMessage.id });

  const items = buildThreadItems(
    { serverMessages, localMessages, checkIns, outboxEntries },
    {
      userId,
      isClient,
      isConnected: isOnline && !hasSyncError,
      hasEarlierMessages: query.hasNextPage,
    },
  );
  return { items, query };
}
