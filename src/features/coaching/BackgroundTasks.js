import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSyncNow } from '../../sync';
import { useCheckInPhotoUpload } from './hooks/useCheckInPhotos';
import { useEndedLinkCleanup } from './hooks/useEndedLinkCleanup';
import { useCoaches } from './hooks/useLinks';
import { usePendingInviteCode } from './hooks/usePendingInviteCode';

const REFRESHED_TABS = ['Today', 'Train'];

function usePendingInviteNavigation() {
  const navigation = useNavigation();
  const { inviteCode, setInviteCode } = usePendingInviteCode();

  useEffect(() => {
    if (!inviteCode) return;
    navigation.navigate('CoachInvite', { inviteCode });
    setInviteCode(null);
  }, [inviteCode, navigation, setInviteCode]);
}

/** There are no push notifications, so the tabs that show a coach's changes refresh on focus. */
function useCoachedTabRefresh() {
  const navigation = useNavigation();
  const syncNow = useSyncNow();
  const { data: coaches, refetch } = useCoaches();
  const hasCoach = coaches?.length > 0;

  useEffect(() => {
    if (!hasCoach) return undefined;
    return navigation.addListener('state', () => {
      if (!REFRESHED_TABS.includes(navigation.getCurrentRoute()?.name)) return;
      syncNow();
      refetch();
    });
  }, [hasCoach, navigation, syncNow, refetch]);
}

export function BackgroundTasks() {
  usePendingInviteNavigation();
  useCoachedTabRefresh();
  useEndedLinkCleanup();
  useCheckInPhotoUpload();
  return null;
}
