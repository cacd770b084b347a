import { Router } from 'express';
import { createNotFoundError } from '../../http/HttpError.js';
import { requirePro } from '../../http/requirePro.js';
import { createDisconnectSignal } from '../language-model/createDisconnectSignal.js';
import { answerQuestion } from './answerQuestion.js';
import { deleteTurns, listTurns, updateProposalStatus } from './repository.js';

export function createAiCoachRoutes(dependencies) {
  const { database, languageModel } = dependencies;
  const router = Router();
  router.use('/ai/chat', requirePro);

  router.get('/ai/chat', async ({ user, query }, response) => {
    const page = await listTurns(database, user.id, query.cursor);
    response.json({ ...page, isModelAvailable: Boolean(languageModel) });
  });

  router.post('/ai/chat', async ({ user, body }, response) => {
    const signal = createDisconnectSignal(response);
    response.json(await answerQuestion(dependencies, body, { userId: user.id, signal }));
  });

  router.delete('/ai/chat', async ({ user }, response) => {
    await deleteTurns(database, user.id);
    response.status(204).end();
  });

  router.put('/ai/chat/:id', async ({ user, params: { id }, body: { status } }, response) => {
    const turn = await updateProposalStatus(database, user.id, id, status);
    if (!turn) throw createNotFoundError('id', id);
    response.json(turn);
  });

  return router;
}
