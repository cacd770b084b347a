import { createAccount, test } from '../../e2e/support/fixtures';
import { submitCheckIn } from '../../e2e/support/flows';
import { captureScreen } from './captureScreen';

test('readiness with history', async ({ phone }) => {
  await phone.launchApp(await createAccount({ persona: 'pro' }));
  await captureScreen(phone, 'today-default');
  await phone.press(/^Readiness \d+/);
  await captureScreen(phone, 'readiness-default');
  await captureScreen(phone, 'readiness-trend', phone.getText(/not a diagnosis/));
  await phone.press('Edit check-in');
  await phone.press('Soreness: Sore', 'radio');
  await captureScreen(phone, 'check-in-prefilled');
});

test('a first, low check-in without health access', async ({ phone }) => {
  await phone.launchApp(await createAccount({ profile: { healthSyncEnabled: true } }), {
    healthStatus: 'denied',
  });
  await submitCheckIn(phone, ['Sleep quality: Awful', 'Soreness: Very sore']);
  await captureScreen(phone, 'today-low-readiness');
  await phone.press(/^Readiness \d+/);
  await captureScreen(phone, 'readiness-first');
  await phone.press('Previous day');
  await captureScreen(phone, 'readiness-no-check-in', phone.getText('No check-in'));
  await phone.press('Next day');
  await phone.press('Edit check-in');
  await captureScreen(phone, 'check-in-denied', phone.getControl('Allow access'));
  await phone.press('Sleep: not set');
  await captureScreen(phone, 'check-in-sleep');
});
