import { Router } from 'express';
import { HttpError } from '../../http/HttpError.js';
import { saveClientRecord } from '../records/service.js';
import { updateUser } from '../users/repository.js';
import { PROFILE_ID, profiles } from './collections.js';
import { findProfile } from './repository.js';

function toProfile({ id, role, tier, createdAt }, record) {
  return { ...record, userId: id, role, tier, createdAt };
}

export function createProfileRoutes({ database }) {
  const router = Router();

  async function getProfile(user) {
    return toProfile(user, await findProfile(database, user.id));
  }

  router.get('/profile', async ({ user }, response) => {
    response.json(await getProfile(user));
  });

  router.put('/profile', async ({ user, body }, response) => {
    const record = { updatedAt: new Date().toISOString(), ...body, id: PROFILE_ID };
    response.json(toProfile(user, await saveClientRecord(database, profiles, user.id, record)));
  });

  router.put('/profile/role', async ({ user, body: { role } }, response) => {
    if (role === 'coach' && !user.isEmailVerified) {
      throw new HttpError(403, 'email_unverified', 'role coach requires a verified e-mail address');
    }
    response.json(await getProfile(await updateUser(database, user.id, { role })));
  });

  return router;
}
