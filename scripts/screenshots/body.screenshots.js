import { createAccount, test } from '../../e2e/support/fixtures';
import { captureScreen } from './captureScreen';

test('body with history', async ({ phone }) => {
  await phone.launchApp(await createAccount({ persona: 'pro' }));
  await phone.openTab('Body');
  await phone.getText('Trend weight').waitFor();
  await captureScreen(phone, 'body-weight');
  await phone.press('Add entry');
  await captureScreen(phone, 'body-entry-weight');
  await phone.press('More measurements');
  await phone.fill('Body fat', '80');
  await phone.press('Save entry');
  await captureScreen(phone, 'body-entry-invalid');
  await phone.press('Close');
  await phone.press('Fat', 'radio');
  await captureScreen(phone, 'body-fat');
  await phone.press('Muscle', 'radio');
  await captureScreen(phone, 'body-muscle');
  await phone.press('Girths', 'radio');
  await phone.page.getByLabel(/Waist chart/).click();
  await captureScreen(phone, 'body-girths');
  await phone.press(/^All entries/);
  await captureScreen(phone, 'body-entries-default');
  await phone.getControl(/Waist/).first().click();
  await captureScreen(phone, 'body-entry-edit');
});

test('body with one reading', async ({ phone }) => {
  await phone.launchApp(await createAccount({ profile: { units: 'imperial' } }));
  await phone.openTab('Body');
  await phone.getText('Trend weight').waitFor();
  await captureScreen(phone, 'body-one-reading');
  await phone.press('Fat', 'radio');
  await captureScreen(phone, 'body-empty');
});
