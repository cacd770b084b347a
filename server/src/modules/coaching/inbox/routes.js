import { Router } from 'express';
import { sendPhoto } from '../../media/service.js';
import { saveClientRecord } from '../../records/service.js';
import { coachCheckIns } from '../collections.js';
import { createLinkGuard } from '../guards.js';
import { assertCheckInPhoto, listCheckIns, markCheckInRead } from './checkIns.js';
import { listMessages, markMessagesRead, saveMessage } from './messages.js';

export function createInboxRoutes(dependencies) {
  const { database } = dependencies;
  const router = Router({ mergeParams: true });
  const requireMember = createLinkGuard(database, { sides: ['coach', 'client'] });
  const requireClient = createLinkGuard(database, { sides: ['client'] });

  router.get('/messages', requireMember, async ({ link, query }, response) => {
    response.json(await listMessages(database, link, query.cursor));
  });

  router.put('/messages/:messageId', requireMember, async (request, response) => {
    const { link, user, params, body } = request;
    const message = { ...body, id: params.messageId, senderId: user.id };
    response.json(await saveMessage(database, link, message));
  });

  router.get('/check-ins', requireMember, async ({ link, query }, response) => {
    response.json(await listCheckIns(database, link, query.cursor));
  });

  router.put('/check-ins/:checkInId', requireClient, async ({ link, params, body }, response) => {
    const checkIn = { ...body, id: params.checkInId, linkId: link.id };
    response.json(await saveClientRecord(database, coachCheckIns, link.clientId, checkIn));
  });

  router.get('/photos/:photoKey', requireMember, async ({ link, params }, response) => {
    await assertCheckInPhoto(database, link, params.photoKey);
    await sendPhoto(dependencies, response, { userId: link.clientId, photoKey: params.photoKey });
  });

  router.post('/read-receipts', requireMember, async ({ link, user, body }, response) => {
    const { messageId, checkInId } = body;
    if (messageId) await markMessagesRead(database, link, { readerId: user.id, messageId });
    if (checkInId && user.id === link.coachId) await markCheckInRead(database, link, checkInId);
    response.status(204).end();
  });

  return Router().use('/coach-links/:id', router);
}
