import { Router } from 'express';
import { consumeRateLimit } from '../../../http/rateLimit.js';
import { parseEmail } from '../../users/parseEmail.js';
import { createLinkGuard, requireCoachRole } from '../guards.js';
import { acceptInvite, previewInvite, sendInvite } from './invites.js';
import { renderInvitePage } from './renderInvitePage.js';
import { listClients, listCoaches } from './summaries.js';

const USER_GUESS_LIMIT = { name: 'inviteGuess', maxCount: 10, windowSec: 15 * 60 };
const ADDRESS_GUESS_LIMIT = { name: 'inviteGuessByAddress', maxCount: 300, windowSec: 15 * 60 };

export function createLinkRoutes(dependencies) {
  const { database } = dependencies;
  const router = Router();
  const requireInvite = createLinkGuard(database, { sides: ['coach'], statuses: ['pending'] });
  const requireOpenLink = createLinkGuard(database, {
    sides: ['coach', 'client'],
    statuses: ['pending', 'active'],
  });

  async function limitGuesses({ user, ip }, _response, next) {
    await consumeRateLimit(database, USER_GUESS_LIMIT, user.id);
    await consumeRateLimit(database, ADDRESS_GUESS_LIMIT, ip);
    next();
  }

  router.get('/invites/:inviteCode', ({ params }, response) => {
    response.type('html').send(renderInvitePage(params.inviteCode));
  });

  router.get('/coach-links', requireCoachRole, async ({ user, query }, response) => {
    response.json({ items: await listClients(database, user.id, query.today) });
  });

  router.get('/coach-links/coaches', async ({ user }, response) => {
    response.json({ items: await listCoaches(database, user.id) });
  });

  router.post('/coach-links', requireCoachRole, async ({ user, body }, response) => {
    response.status(201).json(await sendInvite(dependencies, user, parseEmail(body.email)));
  });

  router.post('/coach-links/preview', limitGuesses, async ({ user, body }, response) => {
    response.json(await previewInvite(database, user, body.inviteCode));
  });

  router.post('/coach-links/accept', limitGuesses, async ({ user, body }, response) => {
    response.json(await acceptInvite(database, user, body.inviteCode));
  });

  router.post('/coach-links/:id/resend', requireInvite, async ({ user, link }, response) => {
    response.json(await sendInvite(dependencies, user, link.inviteEmail));
  });

  router.delete('/coach-links/:id', requireOpenLink, async ({ link }, response) => {
    await database('coachLinks').where({ id: link.id }).update({ status: 'ended' });
    response.status(204).end();
  });

  return router;
}
