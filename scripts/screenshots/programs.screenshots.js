import { createAccount, test } from '../../e2e/support/fixtures';
import { completeDay, saveProgram } from '../../e2e/support/programs';
import { captureScreen } from './captureScreen';

const LONG_TITLE = 'Heavy Lower Body with Posterior Chain Accessories';
const PROGRAMS_BY_TODAY_STATE = {
  trained: { dayTitles: ['Upper Volume', LONG_TITLE] },
  'week-complete': { weeks: 2, dayTitles: ['Full Body'] },
  'program-complete': { dayTitles: [LONG_TITLE] },
};

test('train with a program', async ({ phone }) => {
  await phone.launchApp(await createAccount({ persona: 'pro' }));
  await phone.getControl('Start workout').waitFor();
  await captureScreen(phone, 'today-training-ready');
  await phone.openTab('Train');
  await captureScreen(phone, 'train-program');
  await phone.press('Lower Strength, next');
  await captureScreen(phone, 'program-day-next');
  await phone.press('Back');
  await phone.press('Upper Volume, done');
  await captureScreen(phone, 'program-day-done', phone.getText(/^Sets per muscle/));
  await phone.press('Back');
  await phone.press(/^All programs/);
  await captureScreen(phone, 'programs-default');
  await phone.press(/^Full Body Foundations/);
  await captureScreen(phone, 'program-detail-archived');
  await phone.press('Program options');
  await captureScreen(phone, 'program-detail-menu');
});

test('program editor', async ({ phone }) => {
  await phone.launchApp(await createAccount({ persona: 'pro' }));
  await phone.press(/Week 3 of 8/);
  await phone.press('Edit program');
  await captureScreen(phone, 'program-editor-default');
  await phone.getControl('Reorder exercises').first().click();
  await captureScreen(phone, 'program-editor-reordering');
  await phone.press(/^Back Squat/);
  await phone.fill('RPE', '7.3');
  await phone.press('Done');
  await captureScreen(phone, 'program-editor-targets');
  await phone.press('Close');
  await phone.press('Options for Bench Press');
  await phone.press('Swap exercise');
  await captureScreen(phone, 'exercise-picker-swap');
  await phone.press('Close');
  await phone.press('Copy this week');
  await phone.press('Select all later weeks');
  await captureScreen(phone, 'program-editor-copy-week');
});

test('train without a program', async ({ phone }) => {
  await phone.launchApp(await createAccount());
  await captureScreen(phone, 'today-training-empty');
  await phone.openTab('Train');
  await captureScreen(phone, 'train-empty');
  await phone.press(/^All programs/);
  await captureScreen(phone, 'programs-empty');
  await phone.press('Back');
  await phone.press('Build my own');
  await captureScreen(phone, 'program-editor-new');
  await phone.press('Add exercises');
  await phone.press('Back Squat', 'checkbox');
  await captureScreen(phone, 'exercise-picker-selected');
  await phone.press('Add 1 exercise');
  await phone.press('Next week');
  await captureScreen(phone, 'program-editor-repeated-week', phone.getControl('Change this week'));
  await phone.press('Back');
  await captureScreen(phone, 'program-editor-discard');
});

for (const [state, program] of Object.entries(PROGRAMS_BY_TODAY_STATE)) {
  test(`training card: ${state}`, async ({ phone }) => {
    const account = await createAccount({ profile: { units: 'imperial' } });
    const { days } = await saveProgram(account, program);
    await completeDay(phone, account, days[0]);
    await phone.launchApp(account);
    await captureScreen(phone, `today-training-${state}`, phone.getControl('Start empty workout'));
  });
}
