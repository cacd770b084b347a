import { createNotFoundError } from '../../../http/HttpError.js';
import { toRecord } from '../../records/repository.js';
import { readPage } from '../readPage.js';

const PAGE_SIZE = 8;

function selectCheckIns(database, link) {
  return database('coachCheckIns').where({ userId: link.clientId, linkId: link.id });
}

export async function listCheckIns(database, link, cursor) {
  const query = selectCheckIns(database, link).orderByRaw('date desc, updated_at desc, id');
  const page = await readPage(query, { cursor, pageSize: PAGE_SIZE });
  return { ...page, items: page.items.map(toRecord) };
}

/** Throws a 404 for any other photo of the client, such as that of a meal. */
export async function assertCheckInPhoto(database, link, photoKey) {
  const checkIn = await selectCheckIns(database, link).where({ photoKey }).first('id');
  if (!checkIn) throw createNotFoundError('photoKey', photoKey);
}

/** Changes nothing when another check-in has arrived since `checkInId`. */
export async function markCheckInRead(database, link, checkInId) {
  await database('coachLinks')
    .where({ id: link.id, unreadCheckInId: checkInId })
    .update({ unreadCheckInId: null });
}
