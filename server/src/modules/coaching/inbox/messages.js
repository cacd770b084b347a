import { createNotFoundError } from '../../../http/HttpError.js';
import { findOwnerId } from '../../records/repository.js';
import { sessions } from '../../training/collections.js';
import { readPage } from '../readPage.js';

const PAGE_SIZE = 50;
const MESSAGE_COLUMNS = [
  'id',
  'linkId',
  'senderId',
  'kind',
  'body',
  'sessionId',
  'sentAt',
  'readAt',
  'updatedAt',
].map((field) => `coachMessages.${field}`);

function selectMessages(database, link) {
  return database('coachMessages').where({ linkId: link.id });
}

export function listMessages(database, link, cursor) {
  const query = selectMessages(database, link)
    .leftJoin('sessions', (join) =>
      join.on('sessions.id', 'sessionId').andOnVal('sessions.userId', link.clientId),
    )
    .select(...MESSAGE_COLUMNS, { sessionTitle: 'sessions.title', sessionDate: 'sessions.date' })
    .orderBy('sequenceNumber', 'desc');
  return readPage(query, { cursor, pageSize: PAGE_SIZE });
}

/** Stores the message unless its id exists, and returns the stored one. A message never changes. */
export async function saveMessage(database, link, message) {
  const { id, senderId, sessionId } = message;
  // A tombstone has an owner too, so feedback that was queued before a deletion still arrives.
  if (sessionId && (await findOwnerId(database, sessions, sessionId)) !== link.clientId) {
    throw createNotFoundError('sessionId', sessionId);
  }

  await database('coachMessages')
    .insert({ ...message, linkId: link.id, kind: sessionId ? 'feedback' : 'message' })
    .onConflict('id')
    .ignore();
  const storedMessage = await selectMessages(database, link)
    .where({ id, senderId })
    .first(MESSAGE_COLUMNS);
  if (!storedMessage) throw createNotFoundError('messageId', id);
  return storedMessage;
}

/** Marks the messages that `readerId` received, up to and including `messageId`. */
export async function markMessagesRead(database, link, { readerId, messageId }) {
  const lastNumber = selectMessages(database, link)
    .where({ id: messageId })
    .select('sequenceNumber');
  await selectMessages(database, link)
    .where({ readAt: null })
    .whereNot({ senderId: readerId })
    .where('sequenceNumber', '<=', lastNumber)
    .update({ readAt: database.fn.now() });
}
