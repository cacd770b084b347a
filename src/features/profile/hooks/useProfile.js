import { UNITS_BY_SYSTEM } from '../../../shared/utils/units';
import { useRecordQuery, useRecordStore, useRecordWriter } from '../../../storage';

const PROFILE_ID = 'self';

function readProfile(recordStore) {
  return recordStore.findRecord('profiles', PROFILE_ID);
}

/** Queries the profile, which is null before onboarding. */
export function useProfileQuery() {
  return useRecordQuery({
    queryKey: ['profile'],
    collections: ['profiles'],
    readData: readProfile,
  });
}

/**
 * Returns the profile. The main screens mount only once it is loaded. Read the role from
 * `useAccount` and the tier from `useTier`.
 *
 * @returns {import('../../../api/schema').components['schemas']['Profile']}
 */
export function useProfile() {
  return useProfileQuery().data;
}

/** Returns `{ weightUnit, lengthUnit, distanceUnit }` for the user's unit system. */
export function useUnits() {
  return UNITS_BY_SYSTEM[useProfile().units];
}

/** Returns a function that merges `changes` into the profile, and resolves like `saveRecord`. */
export function useSaveProfile() {
  const recordStore = useRecordStore();
  const { saveRecord } = useRecordWriter();
  return async (changes) =>
    saveRecord('profiles', { ...(await readProfile(recordStore)), ...changes, id: PROFILE_ID });
}
