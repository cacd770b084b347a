import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { purgeUnreferencedPhotos } from '../src/modules/media/purgeUnreferencedPhotos.js';
import { createTestServer } from './support/createTestServer.js';
import { buildMeal } from './support/factories.js';
import { createImage, postMedia, uploadPhoto } from './support/photos.js';

const server = await createTestServer();
const { api, id: userId } = await server.createUser();
const otherUser = await server.createUser();
const jpegImage = await createImage({ width: 800, height: 800 }).jpeg().toBuffer();

const saveMeal = (client, photoKey) =>
  client.put(`/meals/${randomUUID()}`).send(buildMeal({ photoKey }));

async function readStoredMetadata(image) {
  const { photoKey } = (await postMedia(api, await image.toBuffer())).body;
  return sharp((await api.get(`/media/${photoKey}`)).body).metadata();
}

async function uploadOldPhoto() {
  const photoKey = await uploadPhoto(api);
  await server.database('photos').where({ photoKey }).update({ createdAt: '2020-01-01T00:00Z' });
  return photoKey;
}

test('stores a large PNG as a JPEG of 1,600 pixels', async () => {
  const metadata = await readStoredMetadata(createImage({ width: 3200, height: 800 }).png());

  expect(metadata).toMatchObject({ format: 'jpeg', width: 1600, height: 400 });
});

test('removes the EXIF data', async () => {
  const image = createImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
    .jpeg();

  expect((await readStoredMetadata(image)).exif).toBeUndefined();
});

test('applies the EXIF orientation', async () => {
  const image = createImage({ width: 40, height: 20 }).withMetadata({ orientation: 6 }).jpeg();

  expect(await readStoredMetadata(image)).toMatchObject({ width: 20, height: 40 });
});

test.each([
  ['text', Buffer.from('not an image')],
  ['an empty file', Buffer.alloc(0)],
  ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a truncated JPEG', jpegImage.subarray(0, jpegImage.length / 2)],
])('answers 415 for %s', async (_description, file) => {
  await postMedia(api, file).expect(415);
});

test('answers 415 for a text field in place of the file', async () => {
  await api.post('/media').field('file', 'photo').expect(415);
});

test('answers 413 above 10 MiB', async () => {
  await postMedia(api, Buffer.concat([jpegImage], 10 * 1024 * 1024 + 1)).expect(413);
});

test('answers 413 above 50 megapixels', async () => {
  const image = await createImage({ width: 10_000, height: 5001 }).jpeg().toBuffer();

  await postMedia(api, image).expect(413);
});

test("answers 404 for another user's photo", async () => {
  const photoKey = await uploadPhoto(api);

  await otherUser.api.get(`/media/${photoKey}`).expect(404);
});

test("refuses a meal that refers to another user's photo", async () => {
  const photoKey = await uploadPhoto(api);

  await saveMeal(otherUser.api, photoKey).expect(404);
});

test('purges an old unreferenced photo', async () => {
  const photoKey = await uploadOldPhoto();

  await purgeUnreferencedPhotos(server);

  await api.get(`/media/${photoKey}`).expect(404);
  await expect(server.mediaStore.readPhoto(userId, photoKey)).rejects.toThrow('ENOENT');
});

test('keeps an old photo that a meal refers to', async () => {
  const photoKey = await uploadOldPhoto();
  await saveMeal(api, photoKey);

  await purgeUnreferencedPhotos(server);

  await api.get(`/media/${photoKey}`).expect(200);
});

test('keeps a new unreferenced photo', async () => {
  const photoKey = await uploadPhoto(api);

  await purgeUnreferencedPhotos(server);

  await api.get(`/media/${photoKey}`).expect(200);
});

test('saves a meal whose photo was purged, without the photo', async () => {
  const photoKey = await uploadOldPhoto();
  await purgeUnreferencedPhotos(server);

  const response = await saveMeal(api, photoKey);

  expect(response.body).toMatchObject({ name: 'Rice', photoKey: null });
});

test('deleting the account removes its photos', async () => {
  const user = await server.createUser();
  const photoKey = await uploadPhoto(user.api);

  await user.api.delete('/account');
  await server.runQueuedJobs();

  await expect(server.mediaStore.readPhoto(user.id, photoKey)).rejects.toThrow('ENOENT');
});
