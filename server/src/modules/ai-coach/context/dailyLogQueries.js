export const NUTRIENT_FIELDS = ['kcal', 'proteinG', 'carbsG', 'fatG'];

export function listCheckIns(database, userId, dayRange) {
  return database('checkIns')
    .where({ userId })
    .whereBetween('date', dayRange)
    .orderBy('date', 'desc');
}

/** Returns the nutrient totals of each day of `dayRange` that has a meal. */
export function listDailyIntakes(database, userId, dayRange) {
  return database('meals')
    .where({ userId })
    .whereBetween('date', dayRange)
    .groupBy('date')
    .select('date')
    .sum(Object.fromEntries(NUTRIENT_FIELDS.map((field) => [field, field])));
}

export function findNutritionTarget(database, userId, day) {
  return database('nutritionTargets')
    .where({ userId })
    .where('id', '<=', day)
    .orderBy('id', 'desc')
    .first(NUTRIENT_FIELDS);
}

function selectWeights(database, userId) {
  return database('bodyEntries').where({ userId }).whereNotNull('weightKg');
}

export function findLatestWeight(database, userId) {
  return selectWeights(database, userId)
    .orderBy('date', 'desc')
    .orderBy('updatedAt', 'desc')
    .first('date', 'weightKg');
}

/** Returns `{ weekStart, weightKg }` with the mean of each week of `dayRange`, oldest first. */
export function listWeeklyWeights(database, userId, dayRange) {
  return selectWeights(database, userId)
    .whereBetween('date', dayRange)
    .select(database.raw("date_trunc('week', date::timestamp)::date as week_start"))
    .avg({ weightKg: 'weightKg' })
    .groupBy('weekStart')
    .orderBy('weekStart');
}
