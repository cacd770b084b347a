export async function seedNutrition() {}
