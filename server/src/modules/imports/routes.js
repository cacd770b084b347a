import { Router } from 'express';
import { getUploadedBytes } from '../../http/getUploadedBytes.js';
import { consumeRateLimit } from '../../http/rateLimit.js';
import { importWorkouts } from './importWorkouts.js';
import { parseImportOptions } from './parseImportOptions.js';
import { listImports } from './repository.js';
import { undoImport } from './undoImport.js';

const UPLOAD_LIMIT = { name: 'workoutImport', maxCount: 200, windowSec: 3600 };

export function createImportRoutes({ database }) {
  const router = Router();

  router.get('/imports/workouts', async ({ user }, response) => {
    response.json({ items: await listImports(database, user.id) });
  });

  router.post('/imports/workouts', async ({ user, files, body }, response) => {
    const fileBytes = getUploadedBytes(files);
    const options = parseImportOptions(body);
    await consumeRateLimit(database, UPLOAD_LIMIT, user.id);
    response.json(await importWorkouts(database, user.id, fileBytes, options));
  });

  router.delete('/imports/workouts/:id', async ({ user, params }, response) => {
    response.json(await undoImport(database, user.id, params.id));
  });

  return router;
}
