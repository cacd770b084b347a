import { Router } from 'express';
import { createDisconnectSignal } from '../language-model/createDisconnectSignal.js';
import { estimateMeal } from './estimateMeal.js';

export function createMealEstimateRoutes(dependencies) {
  const router = Router();

  router.post('/ai/meal', async ({ user, body: { photoKey } }, response) => {
    const signal = createDisconnectSignal(response);
    response.json(await estimateMeal(dependencies, { userId: user.id, photoKey, signal }));
  });

  return router;
}
