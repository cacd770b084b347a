import { createAccount, findInMail, test } from '../../e2e/support/fixtures';
import { completeOnboarding, signInWithPassword } from '../../e2e/support/flows';
import { captureScreen } from './captureScreen';

test('sign-up and onboarding', async ({ phone }) => {
  await phone.launchApp();
  await phone.getControl('Get started').waitFor();
  await captureScreen(phone, 'welcome-default');
  await phone.press('Get started');
  await phone.press('Create account');
  await captureScreen(phone, 'sign-up-invalid');
  await phone.fill('E-mail', 'alex@example.com');
  await phone.fill('Password', 'correct horse');
  await phone.press('Create account');
  await completeOnboarding(phone, (step) => captureScreen(phone, `onboarding-${step}`));
  await phone.getControl('Settings').waitFor();
  await captureScreen(phone, 'today-empty');
});

test('sign-in and password reset', async ({ phone }) => {
  const { email } = await createAccount();
  await phone.launchApp();
  await signInWithPassword(phone, { email, password: 'incorrect' });
  await phone.getText(/don't match/).waitFor();
  await captureScreen(phone, 'sign-in-error');
  await phone.press('Forgot your password?');
  await captureScreen(phone, 'request-code-default');
  await phone.press('Send code');
  await phone.fill('Six-digit code', await findInMail(email, /\d{6}/));
  await captureScreen(phone, 'enter-code-default');
  await phone.page.route('**/sync/changes*', (route) => route.abort());
  await phone.press('Continue');
  await phone.getField('New password').waitFor();
  await captureScreen(phone, 'new-password-default');
  await phone.press('Not now');
  await captureScreen(phone, 'first-sync-error');
  await phone.page.route('**/sync/changes*', () => {});
  await phone.restartApp();
  await captureScreen(phone, 'first-sync-loading', phone.getText('Setting up this phone'));
});

test('onboarding in pounds with missing answers', async ({ phone }) => {
  const account = await createAccount({ persona: null });
  await phone.launchApp();
  await signInWithPassword(phone, account);
  await phone.fill('Name', 'Dana');
  await phone.press('Continue');
  await phone.press(/^Imperial/, 'radio');
  await phone.press('Continue');
  await phone.fill('Year of birth', '94');
  await phone.press('Continue');
  await captureScreen(phone, 'onboarding-about-invalid');
  await phone.press('Female', 'radio');
  await phone.fill('Year of birth', '1994');
  await phone.press('Continue');
  await phone.fill('Feet', '5');
  await phone.fill('Inches', '6');
  await phone.press('Continue');
  await captureScreen(phone, 'onboarding-size-imperial');
});
