import { findRecord } from '../records/repository.js';
import { PROFILE_ID, profiles } from './collections.js';

/** Returns the profile record of `userId`, which is null before onboarding. */
export function findProfile(database, userId) {
  return findRecord(database, profiles, userId, PROFILE_ID);
}
