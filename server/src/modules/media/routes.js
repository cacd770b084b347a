import { Router } from 'express';
import { getUploadedBytes } from '../../http/getUploadedBytes.js';
import { savePhoto, sendPhoto } from './service.js';

export function createMediaRoutes(dependencies) {
  const router = Router();

  router.post('/media', async ({ user, files }, response) => {
    const fileBytes = getUploadedBytes(files);
    response.status(201).json({ photoKey: await savePhoto(dependencies, user.id, fileBytes) });
  });

  router.get('/media/:photoKey', ({ user, params }, response) =>
    sendPhoto(dependencies, response, { userId: user.id, photoKey: params.photoKey }),
  );

  return router;
}
