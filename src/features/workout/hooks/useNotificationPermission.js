import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../../shared/hooks/useServices';

/** Returns the permission's `status`, undefined until it is known, and a function that asks. */
export function useNotificationPermission() {
  const { notifications } = useServices();
  const { data: status, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: notifications.getPermissionStatus,
    networkMode: 'always',
    staleTime: 0,
  });

  async function requestPermission() {
    const nextStatus = await notifications.requestPermission();
    await refetch();
    return nextStatus;
  }

  return { status, requestPermission };
}
