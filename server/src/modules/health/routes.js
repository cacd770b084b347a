import { Router } from 'express';
import { HttpError } from '../../http/HttpError.js';

export function createHealthRoutes({ database }) {
  return Router().get('/health', async (_request, response) => {
    try {
      await database.raw('select 1');
    } catch {
      throw new HttpError(503, 'database_unavailable', 'PostgreSQL did not answer');
    }
    response.json({ status: 'ok' });
  });
}
