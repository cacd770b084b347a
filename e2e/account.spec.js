import { randomUUID } from 'node:crypto';
import { createAccount, expect, findInMail, test } from './support/fixtures';
import { completeOnboarding, signInWithPassword } from './support/flows';

async function signUp(phone) {
  await phone.launchApp();
  await phone.press('Get started');
  await phone.fill('E-mail', `${randomUUID()}@example.com`);
  await phone.fill('Password', 'correct horse');
  await phone.press('Create account');
}

async function submitMailedCode(phone, email) {
  await phone.fill('E-mail', email);
  await phone.press('Send code');
  await phone.fill('Six-digit code', await findInMail(email, /\d{6}/));
  await phone.press('Continue');
}

test('a new user reaches Today with its empty states and a calorie target', async ({ phone }) => {
  await signUp(phone);

  await completeOnboarding(phone);

  await expect(phone.getText('2,207')).toBeVisible();
  for (const name of ['Do check-in', 'Design a program', 'Log a meal']) {
    await expect(phone.getControl(name)).toBeVisible();
  }
});

test('the onboarding weight becomes the first body entry', async ({ phone }) => {
  await signUp(phone);
  await completeOnboarding(phone);

  await phone.openTab('Body');

  await expect(phone.getText('Last reading 80 kg')).toBeVisible();
});

test('a mailed code creates an account and leads to onboarding', async ({ phone }) => {
  await phone.launchApp();
  await phone.press('Get started');
  await phone.press('E-mail me a code instead');

  await submitMailedCode(phone, `${randomUUID()}@example.com`);

  await expect(phone.getText('What should we call you?')).toBeVisible();
});

test('a forgotten password is replaced through a mailed code', async ({ phone, secondPhone }) => {
  const { email } = await createAccount();
  await phone.launchApp();
  await phone.press('I have an account');
  await phone.press('Forgot your password?');
  await submitMailedCode(phone, email);
  await phone.fill('New password', 'another password');
  await phone.press('Save password');
  await phone.getControl('Today', 'tab').waitFor();

  await secondPhone.launchApp();
  await signInWithPassword(secondPhone, { email, password: 'another password' });

  await expect(secondPhone.getControl('Today', 'tab')).toBeVisible();
});
