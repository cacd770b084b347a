import { useCalendars } from 'expo-localization';
import { useEffect, useEffectEvent } from 'react';
import { useSyncNow } from '../../sync';
import { useProfile, useSaveProfile } from './hooks/useProfile';

/** Stores the phone's time zone on the profile, so that the server knows the user's local day. */
export function BackgroundTasks() {
  const [{ timeZone }] = useCalendars();
  const profile = useProfile();
  const saveProfile = useSaveProfile();
  const syncNow = useSyncNow();

  // Syncing first keeps this write from reverting a profile edit made on another phone.
  const storeTimeZone = useEffectEvent(async () => {
    if (profile.timeZone !== timeZone && (await syncNow())) await saveProfile({ timeZone });
  });

  useEffect(() => {
    storeTimeZone();
  }, [timeZone]);

  return null;
}
