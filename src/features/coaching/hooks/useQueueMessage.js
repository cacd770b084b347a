import { useRecordWriter } from '../../../storage';

/** Returns a function that puts `{ body, sessionId? }` in the outbox, like `saveRecord`. */
export function useQueueMessage(linkId) {
  const { saveRecord } = useRecordWriter();
  // A message has no date, so `updatedAt` selects its partition.
  return (message) =>
    saveRecord('coachMessages', { ...message, linkId, updatedAt: new Date().toISOString() });
}
