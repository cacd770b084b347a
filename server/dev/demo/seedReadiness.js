export async function seedReadiness() {}
