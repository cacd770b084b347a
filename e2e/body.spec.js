import { createAccount, expect, test } from './support/fixtures';
import { logBodyWeight } from './support/flows';

async function openTodaysEntry(phone) {
  await phone.openTab('Body');
  await phone.press(/^All entries/);
  await phone.press(/^Today/);
}

test('a weight in pounds reads back unchanged on a second phone', async ({
  phone,
  secondPhone,
}) => {
  const account = await createAccount({ profile: { units: 'imperial' } });
  await phone.launchApp(account);
  await logBodyWeight(phone, '233');
  await expect.poll(() => account.listServerRecords('bodyEntries')).toHaveLength(2);

  await secondPhone.launchApp(account);
  await secondPhone.openTab('Body');

  await expect(secondPhone.getText('Last reading 233 lb')).toBeVisible();
});

test('a measurement can be added to an entry', async ({ phone }) => {
  await phone.launchApp(await createAccount());
  await openTodaysEntry(phone);

  await phone.press('More measurements');
  await phone.fill('Waist', '84,5');
  await phone.press('Save entry');

  await expect(phone.getControl(/Waist 84.5 cm/)).toBeVisible();
});

test('Undo restores a deleted entry', async ({ phone }) => {
  await phone.launchApp(await createAccount());
  await openTodaysEntry(phone);
  await phone.press('Delete entry');
  await phone.getText('No entries yet').waitFor();

  await phone.press('Undo');

  await expect(phone.getText('80.2 kg')).toBeVisible();
});
