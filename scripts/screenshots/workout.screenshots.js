import { createAccount, test } from '../../e2e/support/fixtures';
import {
  completeSetAndSkipRest,
  openHistory,
  saveLowCheckIn,
  saveOneDayProgram,
  saveSession,
} from '../../e2e/support/training';
import { captureScreen } from './captureScreen';

const ITEMS = [
  { exerciseId: 'back-squat', sets: 4, repsTarget: '4-6', rpeTarget: 8 },
  { exerciseId: 'romanian-deadlift', sets: 3, repsTarget: '8-10', rpeTarget: 8 },
  { exerciseId: 'dumbbell-bench-press', sets: 3, repsTarget: '10-12', supersetGroup: 0 },
  { exerciseId: 'assisted-pull-up', sets: 3, repsTarget: '8-12', supersetGroup: 0 },
  { exerciseId: 'plank', sets: 2, repsTarget: '45s' },
  { exerciseId: 'running', sets: 1, repsTarget: '2000m' },
];
const HISTORY_WEEK_COUNT = 10;
const OVERNIGHT_MS = 11 * 3_600_000;

async function createLifter(options) {
  const account = await createAccount(options);
  await saveOneDayProgram(account, ITEMS);
  for (let weeksAgo = 0; weeksAgo < HISTORY_WEEK_COUNT; weeksAgo += 1) {
    const exercises = [
      {
        exerciseId: 'back-squat',
        setCount: 4,
        weightKg: 100 - 2.5 * weeksAgo,
        reps: 6 - (weeksAgo % 3),
      },
      { exerciseId: 'romanian-deadlift', setCount: 3, weightKg: 90, reps: 8 },
    ];
    await saveSession(account, { daysAgo: 3 + 7 * weeksAgo, exercises });
  }
  await saveSession(account, {
    daysAgo: 100,
    title: 'Upper Strength',
    exercises: [{ exerciseId: 'assisted-pull-up', setCount: 3, weightKg: 20, reps: 9 }],
  });
  return account;
}

async function captureSheet(phone, name, ...controlNames) {
  for (const controlName of controlNames) await phone.press(controlName);
  await captureScreen(phone, name);
  await phone.press('Close');
}

test('workout from the first set to the summary', async ({ phone }) => {
  await phone.launchApp(await createLifter(), { notificationPermission: 'undetermined' });
  await phone.press('Start workout');
  await phone.getText('8').click();
  await captureScreen(phone, 'workout-set');
  await phone.press('Done');
  await captureScreen(phone, 'workout-rest-permission');
  await phone.press('Alert me when rest ends');
  await captureScreen(phone, 'workout-rest');
  await phone.press(/^Correct/);
  await phone.fill('Weight', '600');
  await captureScreen(phone, 'workout-set-invalid');
  await phone.fill('Weight', '105');
  await phone.press('Save set');
  await completeSetAndSkipRest(phone);
  await captureSheet(phone, 'workout-sheet-sets', 'All sets');
  await phone.press('Minimise');
  await captureScreen(phone, 'workout-minimised');
  await phone.press('Resume Lower Strength');
  await phone.press('Go to Romanian Deadlift');
  await phone.press('Done');
  await phone.press('Workout options');
  await phone.press('Finish workout');
  await captureScreen(phone, 'workout-sheet-finish');
  await phone.press('Finish workout');
  await phone.getText('Workout complete').waitFor();
  await captureScreen(phone, 'workout-summary');
});

test('workout sheets', async ({ phone }) => {
  await phone.launchApp(await createLifter(), { notificationPermission: 'denied' });
  await phone.press('Start workout');
  await captureSheet(phone, 'paywall-form-check', 'Form check');
  await captureSheet(phone, 'workout-sheet-menu', 'Workout options');
  await captureSheet(phone, 'workout-sheet-discard', 'Workout options', 'Discard workout');
  await captureSheet(phone, 'workout-sheet-exercise', 'Exercise options');
  await captureSheet(phone, 'workout-sheet-set-type', /change set type/);
  await captureSheet(phone, 'workout-sheet-plates', /^Plates/);
  await captureSheet(phone, 'workout-sheet-reorder', 'Workout options', 'Reorder exercises');
  await captureSheet(phone, 'workout-sheet-alerts-denied', 'Workout options', 'Rest alerts');
  await phone.press('Done');
  await phone.page.clock.setFixedTime(Date.now() + OVERNIGHT_MS);
  await phone.resumeApp();
  await captureSheet(phone, 'workout-sheet-overnight');
  await captureScreen(phone, 'workout-rest-over');
});

test('workout cards in pounds', async ({ phone }) => {
  await phone.launchApp(await createLifter({ profile: { units: 'imperial' } }));
  await phone.press('Start workout');
  await phone.press('Go to Dumbbell Bench Press');
  await captureSheet(phone, 'workout-sheet-units', 'Exercise options', 'Rest and units');
  await phone.press('Exercise options');
  await phone.press('Add a note');
  await phone.fill('Note', 'Bench on the second notch. Pause at the chest.');
  await captureScreen(phone, 'workout-sheet-note');
  await phone.press('Save note');
  await phone.fill('Weight', '22.5');
  await captureScreen(phone, 'workout-card-dumbbell');
  await phone.press('Done');
  await captureScreen(phone, 'workout-card-superset');
  await phone.press('Go to Running');
  await phone.fill('Time', '1130');
  await captureScreen(phone, 'workout-card-distance');
  await phone.press('Go to Plank');
  await phone.press('Start timer');
  await captureScreen(phone, 'workout-card-countdown');
});

test('lighter session', async ({ phone }) => {
  const account = await createLifter();
  await saveLowCheckIn(account);
  await phone.launchApp(account);
  await phone.getText('Run down').waitFor();
  await captureSheet(phone, 'workout-lighter', 'Start workout');
});

test('history and progress', async ({ phone }) => {
  await phone.launchApp(await createLifter());
  await openHistory(phone);
  await captureScreen(phone, 'history-list');
  await phone
    .getControl(/Lower Strength/)
    .first()
    .click();
  await captureScreen(phone, 'history-session');
  await phone.press(/^Set 1: 100 kg/);
  await phone.fill('Reps', '8');
  await captureScreen(phone, 'history-edit-set');
  await phone.press('Save set');
  await captureScreen(phone, 'history-session-edited', phone.getText('Edited'));
  await captureSheet(phone, 'history-edit-session', 'Edit workout');
  await captureSheet(phone, 'history-delete', 'Delete workout');
  await phone.press('Repeat workout');
  await captureScreen(phone, 'history-repeat');
  await phone.press('Back');
  await phone.press('Back');
  await phone.press('Progress', 'radio');
  await captureScreen(phone, 'history-progress');
  await captureScreen(phone, 'history-progress-strength', phone.getControl('All', 'radio'));
});

test('empty history and workout', async ({ phone }) => {
  await phone.launchApp(await createAccount());
  await openHistory(phone);
  await captureScreen(phone, 'history-empty');
  await phone.press('Progress', 'radio');
  await captureScreen(phone, 'history-progress-empty');
  await phone.openTab('Today');
  await phone.press('Start empty workout');
  await captureScreen(phone, 'workout-empty');
  await phone.press('Add exercise');
  await phone.fill('Search exercises', 'single-leg dumbbell romanian');
  await phone.page
    .getByRole('checkbox', { name: /Romanian/ })
    .first()
    .click();
  await phone.press(/^Add 1/);
  await captureScreen(phone, 'workout-card-unplanned');
  await phone.press('Exercise options');
  await phone.press('Swap exercise');
  await captureScreen(phone, 'workout-swap');
  await phone
    .getControl(/Deadlift/)
    .first()
    .click();
  await phone.press('Exercise options');
  await phone.press('Add warm-up sets');
  await captureScreen(phone, 'workout-card-warm-up');
  await completeSetAndSkipRest(phone);
  while (await phone.getControl('Skip').isVisible()) await phone.press('Skip');
  await captureScreen(phone, 'workout-no-sets-left');
  await phone.press('Minimise');
  await captureSheet(phone, 'workout-sheet-in-progress', 'Start empty workout');
});
