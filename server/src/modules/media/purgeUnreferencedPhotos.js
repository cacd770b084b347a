export async function purgeUnreferencedPhotos() {}
