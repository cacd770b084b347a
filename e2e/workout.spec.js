import { createAccount, expect, test } from './support/fixtures';
import {
  completeSetAndSkipRest,
  openHistory,
  saveLowCheckIn,
  saveOneDayProgram,
  saveSession,
} from './support/training';

const SQUAT_ITEM = { exerciseId: 'back-squat', sets: 2, repsTarget: '4-6', restSec: 150 };
const LAST_SQUATS = { exerciseId: 'back-squat', setCount: 2, weightKg: 100, reps: 6 };

async function startWorkout(phone, items) {
  const account = await createAccount();
  await saveOneDayProgram(account, items);
  await saveSession(account, { daysAgo: 7, exercises: [LAST_SQUATS] });
  await phone.launchApp(account);
  await phone.press('Start workout');
  await phone.getControl('Back Squat', 'heading').waitFor();
  return account;
}

test("Done starts the rest timer at the exercise's rest seconds", async ({ phone }) => {
  const account = await startWorkout(phone, [{ ...SQUAT_ITEM, restSec: null }]);
  const { items: exercises } = await account.api.get('/exercises');
  const { defaultRestSec } = exercises.find(({ id }) => id === 'back-squat');
  await phone.page.clock.setFixedTime(Date.now());

  await phone.press('Done');

  const [minutes, seconds] = (await phone.page.getByRole('timer').innerText())
    .split(':')
    .map(Number);
  expect(minutes * 60 + seconds).toBe(defaultRestSec);
});

test('a planned workout done offline reaches its summary and syncs later', async ({ phone }) => {
  const plankItem = { exerciseId: 'plank', sets: 1, repsTarget: '45s' };
  const account = await startWorkout(phone, [SQUAT_ITEM, plankItem]);
  await phone.setAirplaneMode(true);

  await completeSetAndSkipRest(phone);
  await completeSetAndSkipRest(phone);
  await phone.press('Done');
  await phone.press('Finish workout');
  await expect(phone.getText('32% less volume than last time')).toBeVisible();
  await phone.fill('Notes', 'Felt strong');
  await phone.press('Done');
  await phone.setAirplaneMode(false);

  await expect.poll(() => account.listServerRecords('setEntries')).toHaveLength(5);
  expect(await account.listServerRecords('sessions')).toContainEqual(
    expect.objectContaining({
      status: 'completed',
      volumeKg: 820,
      setCount: 3,
      notes: 'Felt strong',
    }),
  );
});

test('a superset alternates its exercises and rests after the round', async ({ phone }) => {
  await startWorkout(phone, [
    { ...SQUAT_ITEM, supersetGroup: 0 },
    { exerciseId: 'bench-press', sets: 2, repsTarget: '8', supersetGroup: 0 },
  ]);

  await phone.getControl('Done').dblclick();
  await expect(phone.getControl('Bench Press', 'heading')).toBeVisible();
  await phone.press('Done');

  await expect(phone.getControl(/^Up next: Back Squat/)).toBeVisible();
  await expect(phone.getText('2/4')).toBeVisible();
});

test('a kill during rest restores the timer, the logged set and the next card', async ({
  phone,
}) => {
  const account = await startWorkout(phone, [SQUAT_ITEM]);
  await phone.fill('Weight', '107,5');
  await phone.press('Done');
  await expect.poll(() => account.listServerRecords('setEntries')).toHaveLength(3);

  await phone.restartApp();

  await expect(phone.page.getByRole('timer')).toHaveText(/^[12]:\d\d$/);
  await phone.press('Skip rest');
  await expect(phone.getText('Set 2 of 2')).toBeVisible();
  await expect(phone.getField('Weight')).toHaveValue('107.5');
});

test('a swipe to the left shows the next set', async ({ phone }) => {
  await startWorkout(phone, [SQUAT_ITEM]);
  const { x, y, width, height } = await phone.getControl('Back Squat', 'heading').boundingBox();

  await phone.page.mouse.move(x + width - 10, y + height);
  await phone.page.mouse.down();
  await phone.page.mouse.move(x + 10, y + height, { steps: 10 });
  await phone.page.mouse.up();

  await expect(phone.getText('Set 2 of 2')).toBeVisible();
});

test('minimising leaves a bar that resumes the same card', async ({ phone }) => {
  await startWorkout(phone, [SQUAT_ITEM]);
  await phone.fill('Reps', '3');

  await phone.press('Minimise');
  await phone.press('Resume Lower Strength');

  await expect(phone.getField('Reps')).toHaveValue('3');
});

test('changing reps from 8 to 10 shows 10 and an edited label', async ({ phone }) => {
  const account = await createAccount();
  await saveSession(account, { daysAgo: 2, exercises: [{ ...LAST_SQUATS, setCount: 1, reps: 8 }] });
  await phone.launchApp(account);
  await openHistory(phone);
  await phone.press(/Lower Strength/);

  await phone.press('Set 1: 100 kg × 8');
  await phone.fill('Reps', '10');
  await phone.press('Save set');

  await expect(phone.getText('100 kg × 10')).toBeVisible();
  await expect(phone.getText('Edited')).toBeVisible();
  await expect(phone.getText('1,000')).toBeVisible();
});

test('a low readiness score offers a lighter session', async ({ phone }) => {
  const account = await createAccount();
  await saveOneDayProgram(account, [SQUAT_ITEM]);
  await saveSession(account, { daysAgo: 7, exercises: [LAST_SQUATS] });
  await saveLowCheckIn(account);
  await phone.launchApp(account);
  await phone.getText('Run down').waitFor();

  await phone.press('Start workout');
  await phone.press('Start lighter');

  await expect(phone.getText('Set 1 of 1')).toBeVisible();
  await expect(phone.getField('Weight')).toHaveValue('97.5');
});
