import { useMutation } from '@tanstack/react-query';
import { useBilling } from './useTier';

/** A mutation of `{ action, plan? }` that resolves to `{ action, status, tier }`. */
export function useBillingAction() {
  const { billing, refreshTier } = useBilling();

  async function runAction({ action, plan }) {
    const { status } = await billing[action](plan);
    return { action, status, tier: status === 'success' ? await refreshTier() : null };
  }

  return useMutation({ mutationFn: runAction });
}
