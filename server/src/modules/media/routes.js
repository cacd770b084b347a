import { Router } from 'express';
import { HttpError } from '../../http/HttpError.js';
import { savePhoto, sendPhoto } from './service.js';

export function createMediaRoutes(dependencies) {
  const router = Router();

  router.post('/media', async ({ user, files }, response) => {
    // The validator also accepts a text field named `file`.
    if (!files?.length)
      throw new HttpError(415, 'unsupported_media_type', 'file must be a file part');
    response
      .status(201)
      .json({ photoKey: await savePhoto(dependencies, user.id, files[0].buffer) });
  });

  router.get('/media/:photoKey', ({ user, params }, response) =>
    sendPhoto(dependencies, response, { userId: user.id, photoKey: params.photoKey }),
  );

  return router;
}
