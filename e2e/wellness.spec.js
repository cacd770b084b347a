import { addDays, getToday } from '../src/shared/utils/days';
import { createAccount, expect, test } from './support/fixtures';
import { answerQuestions, openAssessments, openSupplements } from './support/wellness';

async function launchWithCreatine(phone) {
  const account = await createAccount();
  await account.saveServerRecord('/supplement-items', {
    name: 'Creatine',
    dose: 5,
    unit: 'g',
    times: ['morning'],
    startDate: addDays(getToday(), -2),
  });
  await phone.launchApp(account);
  return account;
}

test('a questionnaire answered offline shows its result and syncs with its version', async ({
  phone,
}) => {
  const account = await createAccount();
  await phone.launchApp(account);
  await phone.setAirplaneMode(true);
  await openAssessments(phone);
  await phone.press(/^Metabolic type/);

  await answerQuestions(phone, Array(15).fill(0));
  await phone.press('See result');
  await phone.getText('Protein type').waitFor();
  await phone.setAirplaneMode(false);

  await expect(phone.getText(/unvalidated framework for reflection/)).toBeVisible();
  await expect
    .poll(() => account.listServerRecords('assessmentResults'))
    .toMatchObject([{ type: 'metabolic', version: 1, result: { outcome: 'protein' } }]);
});

test('a draft continues at the next question after a restart', async ({ phone }) => {
  await phone.launchApp(await createAccount());
  await openAssessments(phone);
  await phone.press(/^Intake/);
  await answerQuestions(phone, [0, 1]);
  await phone.getText('3 of 20').waitFor();

  await phone.restartApp();
  await openAssessments(phone);
  await phone.press(/^Intake.*2 of 20 answered/);

  await expect(phone.getText('3 of 20')).toBeVisible();
});

test('a result is compared with an earlier one', async ({ phone }) => {
  await phone.launchApp(await createAccount({ persona: 'pro' }));
  await openAssessments(phone);
  await phone.press(/^Holistic life coaching/);

  await phone.getControl('Compare with', 'group').getByRole('checkbox').click();

  await expect(phone.getText('-31')).toBeVisible();
});

test('a new supplement is ticked off on Today', async ({ phone }) => {
  const account = await createAccount();
  await phone.launchApp(account);
  await openSupplements(phone);
  await phone.press('Add a supplement');
  await phone.fill('Name', 'Zinc');
  await phone.fill('Dose', '12,5');
  await phone.press('Save supplement');
  await phone.press('Back');

  await phone.openTab('Today');
  await phone.press('Zinc, morning', 'checkbox');

  await expect(phone.getText('1/1')).toBeVisible();
  await expect
    .poll(() => account.listServerRecords('supplementLogs'))
    .toMatchObject([{ taken: true }]);
});

test('correcting a past day raises adherence', async ({ phone }) => {
  await launchWithCreatine(phone);
  await openSupplements(phone);

  await phone.press('Previous day');
  await phone.press('Creatine, 5 g, morning', 'checkbox');

  await expect(phone.getText('50% taken')).toBeVisible();
});

test('a changed dose leaves yesterday as it was', async ({ phone }) => {
  const account = await launchWithCreatine(phone);
  await openSupplements(phone);

  await phone.press('Edit Creatine');
  await phone.fill('Dose', '3');
  await phone.press('Save supplement');
  await phone.getText('3 g').waitFor();
  await phone.press('Previous day');

  await expect(phone.getText('5 g')).toBeVisible();
  await expect
    .poll(() => account.listServerRecords('supplementItems'))
    .toMatchObject([{ dose: 3, pastSchedules: [{ dose: 5 }] }]);
});

test('stopping a supplement cancels its reminders', async ({ phone }) => {
  const listReminders = async () => (await phone.getDevSettings()).reminders?.supplements;
  await launchWithCreatine(phone);
  await openSupplements(phone);
  await phone.press('Reminders', 'switch');
  await expect.poll(listReminders).toContainEqual(expect.objectContaining({ body: 'Creatine' }));

  await phone.press('Edit Creatine');
  await phone.press('Stop taking');

  await expect.poll(listReminders).toEqual([]);
});

test('a sheet that is taller than the phone keeps its Save button in view', async ({ phone }) => {
  await phone.page.setViewportSize({ width: 320, height: 568 });
  await phone.launchApp(await createAccount());
  await openSupplements(phone);

  await phone.press('Add a supplement');

  await expect(phone.getControl('Save supplement')).toBeInViewport({ ratio: 1 });
});
