import { resolvePhotoKey } from '../media/service.js';

export const meals = {
  name: 'meals',
  path: '/meals',
  prepareRecord: async (transaction, userId, meal) => ({
    ...meal,
    photoKey: await resolvePhotoKey(transaction, userId, meal.photoKey),
  }),
};

export const customFoods = { name: 'customFoods', path: '/foods' };

/** The id is the first day on which the target applies. */
export const nutritionTargets = {
  name: 'nutritionTargets',
  path: '/nutrition-targets',
  hasNaturalKey: true,
};
