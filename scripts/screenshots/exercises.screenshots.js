import { createAccount, test } from '../../e2e/support/fixtures';
import { captureScreen } from './captureScreen';

async function openLibrary(phone, accountOptions) {
  await phone.launchApp(await createAccount(accountOptions));
  await phone.openTab('Train');
  await phone.press('Exercise library');
}

test('library and detail', async ({ phone }) => {
  await openLibrary(phone, { persona: 'pro' });
  await captureScreen(phone, 'exercise-library-default');
  await phone.fill('Search exercises', 'sqaut');
  await captureScreen(phone, 'exercise-library-search');
  await phone.press('Back Squat');
  await captureScreen(phone, 'exercise-detail-guide');
  await phone.press('History', 'radio');
  await captureScreen(phone, 'exercise-detail-history');
  await phone.press('Records', 'radio');
  await captureScreen(phone, 'exercise-detail-records');
  await phone.page.getByLabel(/^Range of motion chart/).click();
  await captureScreen(
    phone,
    'exercise-detail-range-of-motion',
    phone.getControl('Range of motion range', 'radiogroup'),
  );
});

test('custom exercise', async ({ phone }) => {
  await openLibrary(phone);
  await phone.press('Equipment', 'checkbox');
  await captureScreen(phone, 'exercise-library-equipment');
  await phone.press('My equipment', 'radio');
  await phone.fill('Search exercises', 'Keg Toss');
  await captureScreen(phone, 'exercise-library-no-matches');
  await phone.press('Create exercise');
  await phone.press('Core', 'checkbox');
  await captureScreen(phone, 'exercise-editor-new');
  await phone.press('Save exercise');
  await phone.press('Records', 'radio');
  await captureScreen(phone, 'exercise-detail-empty');
});

test('library before its download', async ({ phone }) => {
  await phone.page.route('**/exercises', (route) => route.abort());
  await openLibrary(phone);
  await phone.getControl('Retry').waitFor();
  await captureScreen(phone, 'exercise-library-offline');
});
