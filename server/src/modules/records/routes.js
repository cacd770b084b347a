import { Router } from 'express';
import { COLLECTIONS } from './collections.js';
import { listChanges } from './listChanges.js';
import { deleteClientRecord, saveClientRecord } from './service.js';

function sendStoredRecord(response, record) {
  if (record) response.json(record);
  else response.status(204).end();
}

export function createRecordRoutes({ database }) {
  const router = Router();

  router.get('/sync/changes', async ({ user, query }, response) => {
    response.json(await listChanges(database, user, Number(query.cursor ?? 0)));
  });

  for (const collection of COLLECTIONS.filter(({ path }) => path)) {
    router.put(`${collection.path}/:id`, async ({ user, params, body }, response) => {
      const record = { ...body, id: params.id };
      sendStoredRecord(response, await saveClientRecord(database, collection, user.id, record));
    });

    router.delete(`${collection.path}/:id`, async ({ user, params, query }, response) => {
      const version = { id: params.id, updatedAt: query.updatedAt ?? new Date().toISOString() };
      sendStoredRecord(response, await deleteClientRecord(database, collection, user.id, version));
    });
  }

  return router;
}
