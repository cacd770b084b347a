export function createMediaStore() {
  return { async deleteUserPhotos() {} };
}
