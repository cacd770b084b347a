import {
  askCoach,
  createProblemHandler,
  interceptRequests,
  saveArchivedAiProgram,
} from '../../e2e/support/ai';
import { createAccount, test } from '../../e2e/support/fixtures';
import { captureScreen } from './captureScreen';

const leavePending = () => {};

test('program designer', async ({ phone }) => {
  await phone.launchApp(await createAccount());
  await phone.press('Design a program');
  await captureScreen(phone, 'designer-form');
  await phone.fill('Preferences', 'No bench press');
  await captureScreen(phone, 'designer-form-equipment', phone.getField('Preferences'));
  await phone.press('Design program');
  await phone.getControl('Save program').waitFor();
  await captureScreen(phone, 'designer-preview');
  await captureScreen(phone, 'designer-preview-muscles', phone.getText(/^Sets per muscle/));
  await captureScreen(
    phone,
    'designer-preview-reasoning',
    phone.getText(/^This is not medical advice/),
  );
  await phone.press('Lower A, upcoming');
  await captureScreen(phone, 'designer-day');
});

test('program designer without an answer from the model', async ({ phone }) => {
  await phone.launchApp(await createAccount({ persona: 'coach' }));
  await phone.press('Design a program');
  await phone.fill('Preferences', 'My knee hurts');
  const stopPending = await interceptRequests(phone, 'POST', '/ai/program', leavePending);
  await phone.press('Design program');
  await captureScreen(phone, 'designer-loading');
  await phone.press('Cancel');
  await stopPending();
  const stopFailing = await interceptRequests(
    phone,
    'POST',
    '/ai/program',
    createProblemHandler(504, 'ai_timeout'),
  );
  await phone.press('Design program');
  await captureScreen(phone, 'designer-error');
  await stopFailing();
  await phone.press('Build it without AI');
  await phone.getControl('Save program').waitFor();
  await captureScreen(phone, 'designer-preview-rules');
});

test('ai coach', async ({ phone }) => {
  await phone.launchApp(await createAccount({ persona: 'pro', profile: { units: 'imperial' } }));
  await phone.press('AI coach');
  await phone.getField('Ask your coach').waitFor();
  await captureScreen(phone, 'ai-coach-empty');
  await phone.press('How did I train this week?');
  await askCoach(phone, 'Should I eat more?');
  await phone.getControl('Apply').waitFor();
  await captureScreen(phone, 'ai-coach-targets');
  await phone.press('Apply');
  await askCoach(phone, 'Can I swap the Romanian deadlift?');
  await phone.getText('Exercise swap').waitFor();
  await captureScreen(phone, 'ai-coach-swap');
  await askCoach(phone, 'My knee hurts when I squat');
  await phone.getText(/^I can't assess pain/).waitFor();
  await interceptRequests(phone, 'POST', '/ai/chat', leavePending);
  await askCoach(phone, 'How hard should I go today?');
  await captureScreen(phone, 'ai-coach-typing');
  await phone.press('Cancel');
  await phone.setAirplaneMode(true);
  await phone.press('Send');
  await phone.getControl('Retry').waitFor();
  await captureScreen(phone, 'ai-coach-offline');
});

test('ai coach when locked or unavailable', async ({ phone }) => {
  await phone.launchApp(await createAccount());
  await interceptRequests(phone, 'GET', '/ai/chat', async (route) =>
    route.fulfill({
      response: await route.fetch(),
      json: { items: [], nextCursor: null, isModelAvailable: false },
    }),
  );
  await phone.press('AI coach');
  await captureScreen(phone, 'paywall-ai-coach', phone.getControl('Upgrade to Pro'));
  await phone.press('Close');
  await captureScreen(phone, 'ai-coach-locked');
  await phone.press('See Tercet Pro');
  await phone.press('Upgrade to Pro');
  await phone.getControl('Check again').waitFor();
  await phone.getText('Tercet Pro is active').waitFor({ state: 'hidden' });
  await captureScreen(phone, 'ai-coach-unavailable');
});

test("program designer at a Starter's limit", async ({ phone }) => {
  const account = await createAccount();
  await saveArchivedAiProgram(account);
  await phone.launchApp(account);
  await phone.press('Design a program');
  await phone.setAirplaneMode(true);
  await captureScreen(phone, 'designer-offline');
  await phone.setAirplaneMode(false);
  await phone.press('Design program');
  await phone.press('Save program');
  await captureScreen(phone, 'paywall-ai-programs', phone.getControl('Upgrade to Pro'));
});
