import { createAccount, expect, test } from './support/fixtures';
import { BEST_RATINGS, submitCheckIn } from './support/flows';

const getScoreGauge = (phone, score) => phone.getControl(new RegExp(`^Readiness ${score} `));

test('the best five ratings score 100, in seven taps from Today', async ({ phone }) => {
  await phone.launchApp(await createAccount());

  await submitCheckIn(phone, BEST_RATINGS);

  await expect(getScoreGauge(phone, 100)).toBeVisible();
});

test("a second check-in edits the day's first", async ({ phone }) => {
  await phone.launchApp(await createAccount());
  await submitCheckIn(phone, ['Energy: High']);
  await getScoreGauge(phone, 60).click();

  await phone.press('Edit check-in');
  await phone.press('Mood: Great', 'radio');
  await phone.press('Save check-in');

  await expect(phone.getText("Your energy is good and you're in good spirits.")).toBeVisible();
});

test('sleep and HRV are prefilled from the health store', async ({ phone }) => {
  await phone.launchApp(await createAccount({ profile: { healthSyncEnabled: true } }));

  await phone.press('Do check-in');

  await expect(phone.getControl('Sleep: 7h 40m')).toBeVisible();
  await expect(phone.getControl('HRV: 68 ms')).toBeVisible();
});

test('a denied health permission is explained and does not block the check-in', async ({
  phone,
}) => {
  await phone.launchApp(await createAccount({ profile: { healthSyncEnabled: true } }), {
    healthStatus: 'denied',
  });

  await phone.press('Do check-in');
  await expect(phone.getText(/doesn't have access to sleep and HRV/)).toBeVisible();
  await phone.press('Save check-in');

  await expect(getScoreGauge(phone, 50)).toBeVisible();
});

test('two phones that check in offline on one day end with the later check-in', async ({
  phone,
  secondPhone,
}) => {
  const account = await createAccount();
  for (const device of [phone, secondPhone]) {
    await device.launchApp(account);
    await device.setAirplaneMode(true);
  }
  await submitCheckIn(phone, ['Energy: Low']);
  await submitCheckIn(secondPhone, ['Energy: High']);

  await secondPhone.setAirplaneMode(false);
  await expect.poll(() => account.listServerRecords('checkIns')).toHaveLength(1);
  await phone.setAirplaneMode(false);

  await expect(getScoreGauge(phone, 60)).toBeVisible();
  expect(await account.listServerRecords('checkIns')).toMatchObject([{ readiness: 60 }]);
});

test('Today asks for a new check-in after local midnight', async ({ phone }) => {
  await phone.page.clock.install({ time: new Date('2027-01-08T23:50') });
  await phone.launchApp(await createAccount());
  await submitCheckIn(phone, []);
  await getScoreGauge(phone, 50).waitFor();

  await phone.page.clock.fastForward('15:00');

  await expect(phone.getControl('Do check-in')).toBeVisible();
});
