export async function seedWellness() {}
