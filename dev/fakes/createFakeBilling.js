import { billing } from '../../src/services/billing';

export const BILLING_CONTROLS = [
  { name: 'billingOutcome', label: 'Billing outcome', values: ['success', 'cancelled', 'failed'] },
  { name: 'storeTier', label: 'Tier after Restore or Manage', values: ['starter', 'pro'] },
];

/** Simulates a store. A successful action sets the tier through the server's dev route. */
export function createFakeBilling(getSettings) {
  function connectAccount(apiClient) {
    async function simulateStoreAction(tier) {
      const status = getSettings().billingOutcome ?? 'success';
      if (status === 'success') await apiClient.put('/dev/tier', { tier });
      return { status };
    }

    const applyStoreTier = () => simulateStoreAction(getSettings().storeTier ?? 'starter');
    return {
      ...billing.connectAccount(apiClient),
      purchase: () => simulateStoreAction('pro'),
      restore: applyStoreTier,
      manage: applyStoreTier,
    };
  }

  return { connectAccount };
}
