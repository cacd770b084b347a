export const meals = { name: 'meals', path: '/meals' };

export const customFoods = { name: 'customFoods', path: '/foods' };

/** The id is the first day on which the target applies. */
export const nutritionTargets = {
  name: 'nutritionTargets',
  path: '/nutrition-targets',
  hasNaturalKey: true,
};
