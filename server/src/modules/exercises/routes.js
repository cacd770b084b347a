import { Router } from 'express';
import { listExercises } from './repository.js';

export function createExerciseRoutes({ database }) {
  const router = Router();

  // Express derives the ETag from the body, and answers a matching If-None-Match with 304.
  router.get('/exercises', async (_request, response) => {
    response.json({ items: await listExercises(database) });
  });

  return router;
}
