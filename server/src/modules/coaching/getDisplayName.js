import { findProfile } from '../profile/repository.js';

/** Returns the name in the profile of `user`, or else their address. */
export async function getDisplayName(database, user) {
  const profile = await findProfile(database, user.id);
  return profile?.name.trim() || user.email;
}
