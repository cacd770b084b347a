import { Router } from 'express';
import { sendArchive } from './export/sendArchive.js';
import { changePassword, deleteAccount, toAccount, verifyEmail } from './service.js';

export function createAccountRoutes(dependencies) {
  const router = Router();

  router.get('/account', ({ user }, response) => {
    response.json(toAccount(user));
  });

  router.get('/account/export', ({ user }, response) => sendArchive(dependencies, user, response));

  router.delete('/account', async ({ user }, response) => {
    await deleteAccount(dependencies, user.id);
    response.status(204).end();
  });

  router.post('/account/email-verification', async ({ user, body }, response) => {
    response.json(toAccount(await verifyEmail(dependencies, user, body.code)));
  });

  router.put('/account/password', async ({ user, body }, response) => {
    response.json(await changePassword(dependencies, user, body));
  });

  return router;
}
