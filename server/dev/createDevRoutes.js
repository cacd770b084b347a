import express, { Router } from 'express';
import { createAuthentication } from '../src/modules/auth/createAuthentication.js';
import { updateUser } from '../src/modules/users/repository.js';
import { createDemoContext } from './demo/createDemoContext.js';
import { DEMO_ACCOUNTS, seedDemoData } from './demo/demoAccounts.js';
import { seedLongHistory } from './demo/seedLongHistory.js';

/** Routes for the app's dev panel and the end-to-end tests. Production never mounts them. */
export function createDevRoutes(dependencies) {
  const router = Router();

  router.get('/demo-accounts', (_request, response) => {
    response.json({ items: DEMO_ACCOUNTS });
  });

  router.use(express.json(), createAuthentication(dependencies), ({ user }, response, next) => {
    if (user) next();
    else response.status(401).end();
  });

  router.put('/tier', async ({ user, body }, response) => {
    await updateUser(dependencies.database, user.id, { tier: body.tier });
    response.status(204).end();
  });

  router.post('/demo-data', async ({ user, body }, response) => {
    await seedDemoData(dependencies, user.id, body);
    response.status(204).end();
  });

  router.post('/long-history', async ({ user, body }, response) => {
    await seedLongHistory(
      createDemoContext(dependencies, { userId: user.id, name: 'benchmark' }),
      body.yearCount,
    );
    response.status(204).end();
  });

  return router;
}
