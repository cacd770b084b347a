import { once } from 'node:events';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import archiver from 'archiver';
import { consumeRateLimit } from '../../../http/rateLimit.js';
import { createCsvFiles } from './csvFiles.js';
import { streamJson } from './streamJson.js';

const EXPORT_LIMIT = { name: 'accountExport', maxCount: 10, windowSec: 60 * 60 };

/** Resolves when the entry is written, so that only one source is open at a time. */
async function appendEntry(archive, source, entry) {
  // archiver does not observe a source's errors.
  source.once('error', (error) => archive.destroy(error));
  archive.append(source, entry);
  await once(archive, 'entry').finally(() => source.destroy());
}

async function fillArchive({ database, mediaStore }, user, archive) {
  const textFiles = {
    'tercet.json': streamJson(database, user),
    ...createCsvFiles(database, user.id),
  };
  for (const [name, chunks] of Object.entries(textFiles)) {
    await appendEntry(archive, Readable.from(chunks, { objectMode: false }), { name });
  }

  for (const { photoKey } of await database('photos').where({ userId: user.id, isPurged: false })) {
    await appendEntry(archive, mediaStore.createPhotoStream(user.id, photoKey), {
      name: `photos/${photoKey}.jpg`,
      store: true,
    });
  }
  await archive.finalize();
}

/** Streams a ZIP file of all of `user`'s data to `response`. */
export async function sendArchive(dependencies, user, response) {
  await consumeRateLimit(dependencies.database, EXPORT_LIMIT, user.id);
  const archive = archiver('zip');
  response.attachment('tercet-export.zip');
  await Promise.all([pipeline(archive, response), fillArchive(dependencies, user, archive)]);
}
