import { useMemo } from 'react';
import { useApi } from '../../../api';
import { useServices } from '../../../shared/hooks/useServices';
import { useLocalValue } from '../../../storage';

/** Returns the cached tier as `{ isPro, isPending }`. It needs no connection. */
export function useTier() {
  const { value: tier, isPending } = useLocalValue('tier', 'starter');
  return { isPro: tier === 'pro', isPending };
}

/** Returns the account's Billing, and `refreshTier`, which reads the tier and caches it. */
export function useBilling() {
  const api = useApi();
  const services = useServices();
  const billing = useMemo(() => services.billing.connectAccount(api), [services, api]);
  const { setValue: cacheTier } = useLocalValue('tier');

  async function refreshTier() {
    const tier = await billing.getTier();
    await cacheTier(tier);
    return tier;
  }

  return { billing, refreshTier };
}
