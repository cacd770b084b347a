import { createAccount, test } from '../../e2e/support/fixtures';
import { answerQuestions, openAssessments, openSupplements } from '../../e2e/support/wellness';
import { captureScreen } from './captureScreen';

const RESULT_CASES = [
  { type: 'intake', title: /^Intake/, optionIndexes: '01110111110101111111' },
  { type: 'metabolic', title: /^Metabolic type/, optionIndexes: '010201001200102' },
  { type: 'dosha', title: /^Ayurveda dosha/, optionIndexes: '101101201012101021102' },
  {
    type: 'tcm',
    title: /^TCM constitution/,
    optionIndexes: '322311103232101111211001011021210101',
  },
];

test('assessments', async ({ phone }) => {
  await phone.launchApp(await createAccount({ persona: 'pro' }));
  await openAssessments(phone);
  await captureScreen(phone, 'assessments-default');
  await phone.press(/^Holistic life coaching/);
  await captureScreen(phone, 'assessment-result-hlc');
  await phone.getControl('Compare with', 'group').getByRole('checkbox').click();
  await captureScreen(phone, 'assessment-result-compared', phone.getControl('Food', 'progressbar'));
  await captureScreen(
    phone,
    'assessment-result-history',
    phone.getControl('All results', 'radiogroup'),
  );
  await phone.press('Take again');
  await answerQuestions(phone, [1, 2]);
  await phone.press('Back');
  await captureScreen(phone, 'assessment-question-answered');
});

for (const { type, title, optionIndexes } of RESULT_CASES) {
  test(`${type} result`, async ({ phone }) => {
    await phone.launchApp(await createAccount());
    await openAssessments(phone);
    await phone.press(title);
    await answerQuestions(phone, [...optionIndexes].map(Number));
    await phone.press('See result');
    await phone.getText('Suggestions').waitFor();
    await captureScreen(phone, `assessment-result-${type}`);
  });
}

test('supplements with history', async ({ phone }) => {
  await phone.launchApp(await createAccount({ persona: 'pro' }));
  await captureScreen(phone, 'today-supplements', phone.getControl('Zinc, evening', 'checkbox'));
  await openSupplements(phone);
  await captureScreen(phone, 'supplements-default');
  await phone.press('Reminders', 'switch');
  await phone.press('Evening later');
  await captureScreen(phone, 'supplements-reminders', phone.getControl('Evening later'));
  await phone.press('Edit Zinc');
  await captureScreen(phone, 'supplements-edit');
});

test('supplements without a plan', async ({ phone }) => {
  await phone.launchApp(await createAccount());
  await openSupplements(phone);
  await captureScreen(phone, 'supplements-empty');
  await phone.press('Add a supplement');
  await phone.press('Save supplement');
  await captureScreen(phone, 'supplements-invalid');
  await phone.fill('Name', 'Magnesium bisglycinate with vitamin B6, slow release');
  await phone.fill('Dose', '2');
  await phone.press('capsule', 'radio');
  await phone.press('Save supplement');
  await captureScreen(phone, 'supplements-first-day');
});
