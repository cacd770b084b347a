import { createAccount, expect, test } from './support/fixtures';
import { completeDay, saveProgram } from './support/programs';

async function openLibrary(phone) {
  await phone.openTab('Train');
  await phone.press('Exercise library');
  await phone.getText('Popular').waitFor();
}

test('the library is searchable after a restart without the server', async ({ phone }) => {
  await phone.launchApp(await createAccount());
  await openLibrary(phone);
  await phone.setServerReachable(false);
  await phone.restartApp();
  await openLibrary(phone);

  await phone.fill('Search exercises', 'rdl');
  await phone.press('Romanian Deadlift');

  await expect(phone.getText('Common mistake')).toBeVisible();
});

test('a program built offline syncs after reconnecting', async ({ phone }) => {
  const account = await createAccount();
  await phone.launchApp(account);
  await openLibrary(phone);
  await phone.press('Back');
  await phone.setAirplaneMode(true);

  await phone.press('Build my own');
  await phone.fill('Program name', 'Garage');
  await phone.press('Add exercises');
  await phone.press('Back Squat', 'checkbox');
  await phone.press('Add 1 exercise');
  await phone.press('Save program');
  await phone.getControl('Day 1, next').waitFor();
  await phone.setAirplaneMode(false);

  await expect
    .poll(() => account.listServerRecords('programs'))
    .toMatchObject([{ title: 'Garage', status: 'active', weeks: 4, daysPerWeek: 1 }]);
});

test('skipping the next day moves Today to the day after it', async ({ phone }) => {
  const account = await createAccount();
  await saveProgram(account);
  await phone.launchApp(account);

  await phone.press(/Week 1 of 1 Legs/);
  await phone.press('Skip this day');
  await phone.press('Back');

  await expect(phone.getText('Push')).toBeVisible();
});

test('a reactivated program resumes at its next day and archives the other', async ({ phone }) => {
  const account = await createAccount();
  const { days } = await saveProgram(account, { title: 'Autumn', status: 'archived' });
  await completeDay(phone, account, days[0]);
  await saveProgram(account, { title: 'Winter' });
  await phone.launchApp(account);
  await phone.openTab('Train');

  await phone.press(/^All programs/);
  await phone.press(/^Autumn/);
  await phone.press('Make active');

  await expect(phone.getControl('Push, next')).toBeVisible();
  await expect
    .poll(async () =>
      (await account.listServerRecords('programs')).filter(({ status }) => status === 'active'),
    )
    .toMatchObject([{ title: 'Autumn' }]);
});

test('a custom exercise reaches the server', async ({ phone }) => {
  const account = await createAccount();
  await phone.launchApp(account);
  await openLibrary(phone);

  await phone.press('New exercise');
  await phone.fill('Name', 'Keg Toss');
  await phone.press('Core', 'checkbox');
  await phone.press('Save exercise');

  await expect
    .poll(() => account.listServerRecords('customExercises'))
    .toMatchObject([{ name: 'Keg Toss', category: 'core' }]);
});
