/** Every table with an indexed `photo_key` column. A photo that none refers to is purged. */
const REFERENCING_TABLES = ['meals', 'coachCheckIns'];

// A photo is uploaded before its record is saved, and can wait that long for a review.
const RETENTION_DAY_COUNT = 7;
const BATCH_SIZE = 500;

function lockUnreferencedPhotos(transaction) {
  const query = transaction('photos')
    .where({ isPurged: false })
    .whereRaw('created_at < now() - make_interval(days => ?)', [RETENTION_DAY_COUNT]);
  for (const table of REFERENCING_TABLES) {
    query.whereNotExists(
      transaction(table).where(`${table}.photoKey`, transaction.ref('photos.photoKey')),
    );
  }
  return query.limit(BATCH_SIZE).forUpdate();
}

export async function purgeUnreferencedPhotos({ database, mediaStore }) {
  async function purgeBatch(transaction) {
    const photos = await lockUnreferencedPhotos(transaction);
    for (const { userId, photoKey } of photos) await mediaStore.deletePhoto(userId, photoKey);
    const photoKeys = photos.map(({ photoKey }) => photoKey);
    return transaction('photos').whereIn('photoKey', photoKeys).update({ isPurged: true });
  }

  let purgedCount;
  do {
    purgedCount = await database.transaction(purgeBatch);
  } while (purgedCount === BATCH_SIZE);
}
