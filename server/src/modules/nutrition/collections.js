import { resolvePhotoKey } from '../media/service.js';

export const meals = {
  name: 'meals',
  path: '/meals',
  isPreparedSql: 'incoming.photo_key is null',
  prepareRecord: async (database, userId, meal) => ({
    ...meal,
    photoKey: await resolvePhotoKey(database, userId, meal.photoKey),
  }),
};

export const customFoods = { name: 'customFoods', path: '/foods' };

/** The id is the first day on which the target applies. */
export const nutritionTargets = {
  name: 'nutritionTargets',
  path: '/nutrition-targets',
  hasNaturalKey: true,
};
