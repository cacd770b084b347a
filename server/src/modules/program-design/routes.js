import { Router } from 'express';
import { createDisconnectSignal } from '../language-model/createDisconnectSignal.js';
import { designProgram } from './designProgram.js';
import { saveDesignedProgram } from './saveDesignedProgram.js';

export function createProgramDesignRoutes(dependencies) {
  const router = Router();

  router.post('/ai/program', async ({ user, body }, response) => {
    const signal = createDisconnectSignal(response);
    response.json(await designProgram(dependencies, body, { userId: user.id, signal }));
  });

  router.post('/programs', async ({ user, body }, response) => {
    response.status(201).json(await saveDesignedProgram(dependencies.database, user.id, body));
  });

  return router;
}
