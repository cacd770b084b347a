/**
 * @typedef {{ status: 'success' | 'cancelled' | 'failed' | 'unavailable' }} BillingResult
 *
 * @typedef {object} Billing
 * @property {() => Promise<'starter' | 'pro'>} getTier
 * @property {(plan: 'monthly' | 'yearly') => Promise<BillingResult>} purchase
 * @property {() => Promise<BillingResult>} restore
 * @property {() => Promise<BillingResult>} manage
 */

const reportUnavailable = async () => ({ status: 'unavailable' });

/** Reads the tier from the server. Store billing is not connected; see docs/subscription.md. */
export const billing = {
  /** @returns {Billing} */
  connectAccount: (apiClient) => ({
    getTier: async () => (await apiClient.get('/account')).tier,
    purchase: reportUnavailable,
    restore: reportUnavailable,
    manage: reportUnavailable,
  }),
};
