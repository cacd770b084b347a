import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/interactions';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { PaywallScreen } from './PaywallScreen';

function createTierHandlers() {
  const account = { tier: 'starter' };
  return {
    'PUT /dev/tier': ({ body }) => ({ data: Object.assign(account, body) }),
    'GET /account': () => ({ data: account }),
  };
}

test('a purchase returns to the feature that opened the paywall', async () => {
  await renderWithProviders(PaywallScreen, {
    params: { feature: 'form_check' },
    http: createTierHandlers(),
  });

  await pressButton('Upgrade to Pro');

  expect(await screen.findByText('Previous screen')).toBeOnTheScreen();
});

test.each([
  ['Upgrade to Pro', { billingOutcome: 'cancelled' }, /Nothing was changed/],
  ['Upgrade to Pro', { billingOutcome: 'failed' }, /didn't go through/],
  ['Restore purchases', { storeTier: 'pro' }, /You're on Pro/],
  ['Restore purchases', { storeTier: 'starter' }, /No earlier purchase/],
  ['Restore purchases', { billingOutcome: 'failed' }, /Couldn't restore/],
])('%s with %j shows its result', async (buttonName, settings, expectedText) => {
  await renderWithProviders(PaywallScreen, { settings, http: createTierHandlers() });

  await pressButton(buttonName);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('uses the cached tier offline', async () => {
  await renderWithProviders(PaywallScreen, { localValues: { tier: 'pro' } });

  expect(await screen.findByText("You're on Pro")).toBeOnTheScreen();
});

test('ending the subscription returns to Starter', async () => {
  await renderWithProviders(PaywallScreen, {
    localValues: { tier: 'pro' },
    http: createTierHandlers(),
  });

  await pressButton('Manage subscription');

  expect(await screen.findByText(/You're on Starter/)).toBeOnTheScreen();
});
