import { Router } from 'express';
import { HttpError } from '../../http/HttpError.js';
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
    if (!files?.length)
      throw new HttpError(415, 'unsupported_media_type', 'file must be a file part');
    const options = parseImportOptions(body);
    await consumeRateLimit(database, UPLOAD_LIMIT, user.id);
    response.json(await importWorkouts(database, user.id, files[0].buffer, options));
  });

  router.delete('/imports/workouts/:id', async ({ user, params }, response) => {
    response.json(await undoImport(database, user.id, params.id));
  });

  return router;
}
