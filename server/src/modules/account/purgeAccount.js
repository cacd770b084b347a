/** Removes a deleted user's photos and rows. Every table of user data cascades from `users`. */
export async function purgeAccount({ database, mediaStore }, userId) {
  await mediaStore.deleteUserPhotos(userId);
  await database('users').where({ id: userId }).whereNotNull('deletedAt').delete();
}
