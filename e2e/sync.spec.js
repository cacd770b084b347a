import { createAccount, expect, test } from './support/fixtures';
import { logBodyWeight, signInWithPassword } from './support/flows';

/** Launches the app and logs 82.5 kg while the server is unreachable. */
async function queueBodyWeight(phone) {
  const account = await createAccount();
  await phone.launchApp(account);
  await phone.setServerReachable(false);
  await logBodyWeight(phone, '82,5');
  return account;
}

async function expectOneUploadedWeight(account) {
  const listWeights = async () =>
    (await account.listServerRecords('bodyEntries')).map(({ weightKg }) => weightKg);
  await expect.poll(listWeights, { timeout: 45_000 }).toEqual([80.2, 82.5]);
}

test('an entry queued while the server is unreachable survives a restart', async ({ phone }) => {
  const account = await queueBodyWeight(phone);

  await phone.restartApp();
  await expect(phone.getText(/^Saved on this phone/)).toBeVisible();
  await phone.setServerReachable(true);

  await expectOneUploadedWeight(account);
});

test('an entry whose response was dropped is stored once', async ({ phone }) => {
  const account = await createAccount();
  await phone.launchApp(account);
  const dropResponse = (route) => route.fetch().then(() => route.abort());
  await phone.page.route('**/body-entries/*', dropResponse, { times: 1 });
  const retryResponse = phone.page.waitForResponse('**/body-entries/*', { timeout: 45_000 });

  await logBodyWeight(phone, '82,5');
  await retryResponse;

  await expectOneUploadedWeight(account);
});

test('an entry is uploaded after the access token expired offline', async ({ phone }) => {
  const account = await queueBodyWeight(phone);
  const refreshResponse = phone.page.waitForResponse('**/auth/refresh', { timeout: 45_000 });

  await phone.page.clock.setSystemTime(Date.now() + 20 * 60_000);
  await phone.setServerReachable(true);

  expect((await refreshResponse).ok()).toBe(true);
  await expectOneUploadedWeight(account);
});

test('a forced sign-out keeps queued entries for the next sign-in', async ({ phone }) => {
  const account = await queueBodyWeight(phone);
  const newPassword = 'another password';
  Object.assign(
    account.tokens,
    await account.api.put('/account/password', { currentPassword: account.password, newPassword }),
  );

  await phone.setServerReachable(true);
  await phone.restartApp();
  await signInWithPassword(phone, { email: account.email, password: newPassword });

  await expectOneUploadedWeight(account);
});

test("another account on the same phone sees none of the first one's entries", async ({
  phone,
}) => {
  await queueBodyWeight(phone);
  await phone.openTab('Today');
  await phone.press('Settings');
  await phone.press('Sign out');
  await phone.press('Sign out anyway');
  await phone.setServerReachable(true);

  await signInWithPassword(phone, await createAccount());
  await phone.openTab('Body');

  await expect(phone.getText('Last reading 80.2 kg')).toBeVisible();
});
