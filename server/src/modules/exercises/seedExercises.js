export async function seedExercises() {}
