import { useQuery } from '@tanstack/react-query';
import { useBilling } from './hooks/useTier';

/** Refreshes the cached tier at launch, on resume and on reconnection. */
export function BackgroundTasks() {
  useQuery({ queryKey: ['tier'], queryFn: useBilling().refreshTier });
  return null;
}
