import { Router } from 'express';
import { createNotFoundError } from '../../http/HttpError.js';
import { findFoodByBarcode, listCommonFoods } from './repository.js';
import { searchFoods } from './search/searchFoods.js';

export function createFoodRoutes({ database }) {
  const router = Router();

  router.get('/foods', async ({ user, query }, response) => {
    response.json({ items: await searchFoods(database, user.id, query.query) });
  });

  router.get('/foods/common', async (_request, response) => {
    response.json({ items: await listCommonFoods(database) });
  });

  router.get('/foods/barcode/:barcode', async ({ user, params }, response) => {
    const food = await findFoodByBarcode(database, user.id, params.barcode);
    if (!food) throw createNotFoundError('barcode', params.barcode);
    response.json(food);
  });

  return router;
}
