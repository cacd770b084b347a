export async function seedFoods() {}
