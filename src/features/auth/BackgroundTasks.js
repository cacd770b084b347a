import { useQuery } from '@tanstack/react-query';
import { useRefreshAccount } from './hooks/useAccount';

/** Refreshes the cached account at launch, on resume and on reconnection. */
export function BackgroundTasks() {
  useQuery({ queryKey: ['account'], queryFn: useRefreshAccount() });
  return null;
}
