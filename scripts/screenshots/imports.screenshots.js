import { createAccount, test } from '../../e2e/support/fixtures';
import { openImports, pickCsvFile, readExport } from '../../e2e/support/imports';
import { captureScreen } from './captureScreen';

const EXTRA_ROWS = [
  'Bicep Curl (Dumbbell),1,30,10,0,0',
  'Push Up,1,0,150,0,0',
  'Running,1,0,0,3.1,1500',
  'Iso-Lateral Incline Chest Press by the window (Plate Loaded),1,90,8,0,0',
  'Leg Press,1,1200,5,0,0',
].map((row) => `2026-03-06 07:30:00,Full Body,48m,${row}\n`);

test('import, from the file to its undo', async ({ phone }) => {
  const text = readExport('strong-comma') + EXTRA_ROWS.join('');
  await phone.launchApp(await createAccount());
  await openImports(phone);
  await pickCsvFile(phone, text);
  await phone.getText('Pounds').waitFor();
  await captureScreen(phone, 'import-unit');
  await phone.press('Pounds', 'radio');
  await phone.getText('3 workouts').waitFor();
  await captureScreen(phone, 'import-preview');
  await phone.press('Show more');
  await captureScreen(phone, 'import-exercises');

  let heldRoute;
  await phone.page.route(
    '**/imports/workouts',
    (route) => {
      heldRoute = route;
    },
    { times: 1 },
  );
  await phone.press('Import 3 workouts');
  await captureScreen(phone, 'import-progress');
  await heldRoute.continue();
  await phone.getControl('Done').waitFor();
  await captureScreen(phone, 'import-done');
  await phone.press('Done');
  await captureScreen(phone, 'import-history', phone.getControl(/^Undo/));
  await phone.press(/^Undo/);
  await captureScreen(phone, 'import-undo');
});

test('import failures', async ({ phone }) => {
  await phone.launchApp(await createAccount());
  await openImports(phone);
  await pickCsvFile(phone, 'date,weight_kg\n2026-03-02,80');
  await phone.getText("Can't import this file").waitFor();
  await captureScreen(phone, 'import-unknown-file');
  await phone.press('Choose another file');
  await phone.setAirplaneMode(true);
  await captureScreen(phone, 'import-offline');
});
