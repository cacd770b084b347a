import { PROFILE_ID, profiles } from '../profile/collections.js';
import { findRecord } from '../records/repository.js';

/** Returns the name in the profile of `user`, or else their address. */
export async function getDisplayName(database, user) {
  const profile = await findRecord(database, profiles, user.id, PROFILE_ID);
  return profile?.name.trim() || user.email;
}
