import { Router } from 'express';
import { createLinkGuard } from '../guards.js';
import { assignProgram, editAssignedProgram } from './assignedPrograms.js';
import { getActiveProgram, getSession, listReadiness, listSessions } from './repository.js';

export function createClientRoutes({ database }) {
  const router = Router({ mergeParams: true });
  const requireCoach = createLinkGuard(database, { sides: ['coach'] });

  router.get('/sessions', requireCoach, async ({ link, query }, response) => {
    response.json(await listSessions(database, link, query.cursor));
  });

  router.get('/sessions/:sessionId', requireCoach, async ({ link, params }, response) => {
    response.json(await getSession(database, link.clientId, params.sessionId));
  });

  router.get('/readiness', requireCoach, async ({ link }, response) => {
    response.json({ items: await listReadiness(database, link.clientId) });
  });

  router.get('/active-program', requireCoach, async ({ link }, response) => {
    response.json(await getActiveProgram(database, link.clientId));
  });

  router.post('/programs', requireCoach, async ({ link, user, body }, response) => {
    response.status(201).json(await assignProgram(database, link, user, body.programId));
  });

  router.put('/programs/:programId', requireCoach, async ({ link, params, body }, response) => {
    response.json(await editAssignedProgram(database, link, params.programId, body));
  });

  return Router().use('/coach-links/:id', router);
}
