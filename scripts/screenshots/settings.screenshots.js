import { createAccount, test } from '../../e2e/support/fixtures';
import { logBodyWeight } from '../../e2e/support/flows';
import { captureScreen } from './captureScreen';

const DESTINATIONS = [
  ['Edit profile', 'profile-default', 'Back'],
  [/^Subscription/, 'paywall-starter', 'Close'],
  [/^Sync/, 'sync-default', 'Back'],
  ['Privacy', 'privacy-default', 'Back'],
  ['Credits', 'credits-default', 'Back'],
  ['Verify e-mail', 'verify-email-default', 'Close'],
  ['Change password', 'change-password-default', 'Close'],
  ['Sign out', 'sign-out-default', 'Close'],
  ['Delete account', 'delete-account-default', 'Close'],
];

test('settings', async ({ phone }) => {
  await phone.launchApp(await createAccount());
  await phone.press('Settings');
  await phone.press('Check-in reminder', 'switch');
  await captureScreen(phone, 'settings-default');
  await captureScreen(phone, 'settings-account', phone.getControl('Delete account'));
  for (const [buttonName, screenshotName, exitButtonName] of DESTINATIONS) {
    await phone.press(buttonName);
    await captureScreen(phone, screenshotName);
    await phone.press(exitButtonName);
  }
});

test('a refused entry and a Pro subscription', async ({ phone }) => {
  await phone.launchApp(await createAccount({ tier: 'pro' }), { billingOutcome: 'failed' });
  await phone.page.route('**/body-entries/*', (route) =>
    route.fulfill({ status: 400, json: { code: 'invalid_request' } }),
  );
  await logBodyWeight(phone, '81');
  await phone.openTab('Today');
  await captureScreen(phone, 'today-needs-attention');
  await phone.press(/^Needs attention/);
  await captureScreen(phone, 'sync-failed');
  await phone.press('Back');
  await phone.press('Settings');
  await phone.press(/^Subscription/);
  await phone.press('Manage subscription');
  await captureScreen(phone, 'paywall-pro-error');
});

test('an entry logged offline', async ({ phone }) => {
  await phone.launchApp(await createAccount());
  await phone.setAirplaneMode(true);
  await logBodyWeight(phone, '81');
  await phone.openTab('Today');
  await captureScreen(phone, 'today-offline', phone.getControl(/^Saved on this phone/));
  await phone.press(/^Saved on this phone/);
  await captureScreen(phone, 'sync-offline');
  await phone.press('Back');
  await phone.press('Settings');
  await phone.press(/^Subscription/);
  await captureScreen(phone, 'paywall-offline');
});
