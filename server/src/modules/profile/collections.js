/** A user has one profile record, which always has this id. */
export const PROFILE_ID = 'self';

export const profiles = { name: 'profiles', hasNaturalKey: true };
