import { Router } from 'express';
import { consumeRateLimit } from '../../http/rateLimit.js';
import { parseEmail } from '../users/parseEmail.js';
import { signInWithCode, signInWithPassword, signUpWithPassword } from './service.js';
import { sendSignInCode } from './signInCodes.js';
import { revokeTokenFamily, rotateTokenPair } from './tokenPairs.js';

// Sized for a gym whose members share one address. The per-account limits are much lower.
const IP_ADDRESS_LIMIT = { name: 'authByIpAddress', maxCount: 600, windowSec: 10 * 60 };

export function createAuthRoutes(dependencies) {
  const router = Router();

  async function limitByIpAddress(request, _response, next) {
    await consumeRateLimit(dependencies.database, IP_ADDRESS_LIMIT, request.ip);
    next();
  }

  router.post('/auth/signup', limitByIpAddress, async ({ body }, response) => {
    response
      .status(201)
      .json(await signUpWithPassword(dependencies, parseEmail(body.email), body.password));
  });

  router.post('/auth/login', limitByIpAddress, async ({ body }, response) => {
    response.json(await signInWithPassword(dependencies, parseEmail(body.email), body.password));
  });

  router.post('/auth/code/request', limitByIpAddress, async ({ body }, response) => {
    await sendSignInCode(dependencies, parseEmail(body.email));
    response.status(204).end();
  });

  router.post('/auth/code/verify', limitByIpAddress, async ({ body }, response) => {
    response.json(await signInWithCode(dependencies, parseEmail(body.email), body.code));
  });

  router.post('/auth/refresh', async ({ body }, response) => {
    response.json(await rotateTokenPair(dependencies, body.refreshToken));
  });

  router.post('/auth/logout', async ({ body }, response) => {
    await revokeTokenFamily(dependencies.database, body.refreshToken);
    response.status(204).end();
  });

  return router;
}
