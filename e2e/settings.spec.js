import { createAccount, expect, findInMail, test } from './support/fixtures';
import { signInWithPassword } from './support/flows';

async function openSettings(phone) {
  const account = await createAccount();
  await phone.launchApp(account);
  await phone.press('Settings');
  return account;
}

test('a profile edit in imperial units reaches the server in metric', async ({ phone }) => {
  const account = await openSettings(phone);

  await phone.press('Imperial', 'radio');
  await phone.press('Edit profile');
  await phone.fill('Feet', '6');
  await phone.fill('Inches', '1');
  await phone.press('Save profile');

  await expect
    .poll(() => account.api.get('/profile'))
    .toMatchObject({ units: 'imperial', heightCm: 185.42 });
});

test('"Coach others" adds the Coach tab once the address is verified', async ({ phone }) => {
  const { email } = await openSettings(phone);

  await phone.press('Coach others', 'switch');
  await phone.press('Send code');
  await phone.fill('Six-digit code', await findInMail(email, /\d{6}/));
  await phone.press('Verify');
  await phone.press('Back');

  await expect(phone.getControl('Coach', 'tab')).toBeVisible();
});

test('a deleted account can no longer sign in', async ({ phone }) => {
  const account = await openSettings(phone);

  await phone.press('Delete account');
  await phone.fill('Type DELETE to confirm', 'delete ');
  await phone.press('Delete everything');
  await signInWithPassword(phone, account);

  await expect(phone.getText("That e-mail and password don't match.")).toBeVisible();
});
