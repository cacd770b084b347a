import { addDays, getToday } from '../src/shared/utils/days';
import { createAccount, expect, test } from './support/fixtures';
import { logBodyWeight } from './support/flows';
import {
  failNextEstimate,
  openFoodTab,
  quickAddKcal,
  showBarcode,
  takeMealPhoto,
} from './support/food';

const pollMeals = (account) => expect.poll(() => account.listServerRecords('meals'));

test('a 300 g, 450 kcal photo estimate changed to 150 g saves with 225 kcal', async ({ phone }) => {
  const account = await createAccount();
  await openFoodTab(phone, account);
  await takeMealPhoto(phone);

  await phone.fill('Amount', '150');
  await phone.press('Save meal');

  await expect(phone.getControl('Chicken rice bowl, about 225 kcal')).toBeVisible();
  await pollMeals(account).toMatchObject([{ grams: 150, kcal: 225, photoKey: expect.any(String) }]);
});

test('a queued photo survives a restart and is saved in its original day and slot', async ({
  phone,
}) => {
  const account = await createAccount();
  const yesterday = addDays(getToday(), -1);
  await phone.page.clock.install({ time: new Date(`${yesterday}T12:30`) });
  await openFoodTab(phone, account);
  await phone.setServerReachable(false);
  await takeMealPhoto(phone);
  await phone.getText('Will estimate when online').waitFor();

  await phone.page.clock.setSystemTime(new Date());
  await phone.setServerReachable(true);
  await phone.restartApp();
  await phone.openTab('Food');
  await phone.press(/Ready to review$/);
  await phone.press('Save meal');

  await pollMeals(account).toMatchObject([{ date: yesterday, slot: 'lunch', kcal: 450 }]);
});

test('a failed estimate offers manual entry, and succeeds on Retry', async ({ phone }) => {
  await openFoodTab(phone, await createAccount());
  await failNextEstimate(phone, { status: 502, code: 'ai_failed' });
  await takeMealPhoto(phone);
  await phone.getControl('Enter it manually').waitFor();

  await phone.press('Retry');

  await expect(phone.getField('Name')).toHaveValue('Chicken rice bowl');
});

test('with the camera denied, photo meal explains why and opens Settings', async ({ phone }) => {
  await openFoodTab(phone, await createAccount(), { cameraPermission: 'denied' });

  await phone.press('Photo');
  await phone.press('Open Settings');

  await expect(phone.getText(/needs the camera to photograph your meal/)).toBeVisible();
  expect(await phone.getDevSettings()).toMatchObject({ hasOpenedSystemSettings: true });
});

test('a scanned product is logged in two actions, and on the next day in one', async ({
  phone,
}) => {
  await phone.page.clock.install({ time: new Date(`${addDays(getToday(), -1)}T12:30`) });
  await openFoodTab(phone, await createAccount());
  await showBarcode(phone, '4001234567890');

  await phone.press('Barcode');
  await phone.press('Add food');
  await phone.getControl('Oat flakes, 372 kcal').waitFor();
  await phone.page.clock.setSystemTime(new Date());
  await phone.resumeApp();
  await phone.press('Add Oat flakes · 100 g');

  await expect(phone.getControl('Oat flakes, 372 kcal')).toBeVisible();
});

test('an unknown barcode opens manual entry prefilled, and is then found offline', async ({
  phone,
}) => {
  await openFoodTab(phone, await createAccount());
  await showBarcode(phone, '5000000000001');

  await phone.press('Barcode');
  await expect(phone.getField('Barcode')).toHaveValue('5000000000001');
  await phone.fill('Name', 'Flapjack');
  await phone.fill('Calories', '450');
  await phone.press('Save food');
  await phone.press('Add food');
  await phone.setAirplaneMode(true);
  await phone.press('Barcode');

  await expect(phone.getControl('Flapjack', 'dialog')).toBeVisible();
});

test('in airplane mode, a meal searched in five actions and a weight appear, then sync', async ({
  phone,
}) => {
  const account = await createAccount();
  await openFoodTab(phone, account);
  await phone.setAirplaneMode(true);

  await phone.press('Search');
  await phone.fill('Search foods', 'banana');
  await phone.press(/^Banana:/);
  await phone.fill('Amount', '200');
  await phone.press('Add food');
  await phone.press('Back');
  await expect(phone.getControl('Banana, 178 kcal')).toBeVisible();
  await logBodyWeight(phone, '79.5');
  await expect(phone.getText('Last reading 79.5 kg')).toBeVisible();
  await phone.setAirplaneMode(false);

  await pollMeals(account).toMatchObject([{ name: 'Banana', grams: 200, source: 'search' }]);
  await expect
    .poll(() => account.listServerRecords('bodyEntries'))
    .toContainEqual(expect.objectContaining({ weightKg: 79.5 }));
});

test('a new target applies from today, and last week keeps the old one', async ({ phone }) => {
  await openFoodTab(phone, await createAccount());
  await phone.press('Nutrition targets');

  await phone.fill('Calories', '2,400');
  await phone.press('Save targets');

  await expect(phone.getText('of 2,400')).toBeVisible();
  await phone.press('Previous week');
  await expect(phone.getText('of 2,630')).toBeVisible();
});

for (const [timezoneId, time] of [
  ['Pacific/Auckland', '2026-01-08T23:50+13:00'],
  ['America/Los_Angeles', '2026-01-08T23:50-08:00'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a meal logged at 23:50 stays on its day', async ({ phone }) => {
      const account = await createAccount();
      await phone.page.clock.install({ time: new Date(time) });
      await openFoodTab(phone, account);

      await quickAddKcal(phone, '320');
      await pollMeals(account).toMatchObject([{ date: '2026-01-08', slot: 'snack' }]);
      await phone.page.clock.fastForward('20:00');
      await phone.getText('Friday, 9 January').waitFor();
      await phone.press('Thursday, 8 January', 'radio');

      await expect(phone.getControl('Quick add, 320 kcal')).toBeVisible();
    });
  });
}
