import keyBy from 'lodash/keyBy';
import { calculateSessionTotals } from '../src/features/sessions/utils/volume';
import { createAccount, expect, test } from './support/fixtures';
import { openImports, pickCsvFile, readExport } from './support/imports';
import { openHistory, saveOneDayProgram } from './support/training';

async function previewFile(phone, text, account) {
  await phone.launchApp(account ?? (await createAccount()));
  await openImports(phone);
  await pickCsvFile(phone, text);
}

async function confirmImport(phone) {
  await phone.press(/^Import \d+ workout/);
  await phone.press('Done');
}

async function returnToToday(phone) {
  await phone.press('Back');
  await phone.getControl('Settings', 'heading').waitFor();
  await phone.press('Back');
}

test("a set card shows last time's numbers from an imported file", async ({ phone }) => {
  const account = await createAccount({ profile: { units: 'imperial' } });
  await saveOneDayProgram(account, [{ exerciseId: 'back-squat', sets: 1, repsTarget: '5' }]);
  await previewFile(phone, readExport('strong-comma'), account);

  await phone.press('Pounds', 'radio');
  await confirmImport(phone);
  await returnToToday(phone);
  await phone.press('Start workout');

  await expect(phone.getText(/Last\s205\slb\s×\s5/)).toBeVisible();
});

test('an exercise without a match is remapped in the preview', async ({ phone }) => {
  const account = await createAccount();
  await previewFile(
    phone,
    readExport('hevy-pounds').replaceAll('Squat (Barbell)', 'Leg day special'),
    account,
  );

  await phone.press(/^Leg day special/);
  await phone.page
    .getByRole('button', { name: /^Back Squat/ })
    .first()
    .click();
  await confirmImport(phone);

  const sets = await account.listServerRecords('setEntries');
  expect(sets.filter(({ exerciseId }) => exerciseId === 'back-squat')).toHaveLength(2);
});

test('an import is undone after a restart', async ({ phone }) => {
  await previewFile(phone, readExport('hevy-spanish'));
  await confirmImport(phone);
  await phone.restartApp();
  await openImports(phone);

  await phone.press('Undo 2 workouts from Hevy');
  await phone.press('Undo import');
  await phone.press('Done');
  await returnToToday(phone);
  await openHistory(phone);

  await expect(phone.getControl('Import from Strong or Hevy')).toBeVisible();
});

test('an imported session has the totals that the phone calculates', async ({ phone }) => {
  const rows = [
    'Squat (Barbell),W',
    'Squat (Barbell),1',
    'Bicep Curl (Dumbbell),D',
    'Pull Up (Assisted),1',
    'Pull Up (Weighted),F',
  ];
  const text = [
    'Date,Exercise Name,Set Order,lbs,Reps',
    ...rows.map((row) => `2026-03-02 18:05:00,${row},45,7`),
  ].join('\n');
  const account = await createAccount();
  await previewFile(phone, text, account);

  await confirmImport(phone);

  const exercisesById = keyBy((await account.api.get('/exercises')).items, 'id');
  const totals = calculateSessionTotals(
    await account.listServerRecords('setEntries'),
    exercisesById,
  );
  expect(await account.listServerRecords('sessions')).toMatchObject([totals]);
});
