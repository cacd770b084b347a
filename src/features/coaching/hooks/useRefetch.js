import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsOnline } from '../../../shared/hooks/useIsOnline';

/** Refetches a query each time its screen gains focus, unless it is fetching already. */
export function useRefetchOnFocus({ refetch }) {
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('focus', () => refetch({ cancelRefetch: false })),
    [navigation, refetch],
  );
}

/** Returns the query options that poll while the screen is focused and the phone is online. */
export function usePolling(intervalMs) {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  return { refetchInterval: isFocused && isOnline && intervalMs };
}
