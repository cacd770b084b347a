import sharp from 'sharp';

/** Returns a sharp pipeline for a plain image. */
export function createImage({ width = 40, height = 20 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } });
}

export function postMedia(api, file) {
  return api.post('/media').attach('file', file, 'photo.jpg');
}

/** Uploads a small photo as the user of `api`, and returns its photoKey. */
export async function uploadPhoto(api) {
  const response = await postMedia(api, await createImage().jpeg().toBuffer()).expect(201);
  return response.body.photoKey;
}
