import {
  createProblemHandler,
  dropResponse,
  interceptRequests,
  saveArchivedAiProgram,
} from './support/ai';
import { createAccount, expect, test } from './support/fixtures';

async function openPreview(phone, account) {
  await phone.launchApp(account);
  await phone.press('Design a program');
  await phone.press('Design program');
}

test('a swap in the preview is saved in every week of the new active program', async ({
  phone,
}) => {
  const account = await createAccount();
  await openPreview(phone, account);

  await phone.press('Lower A, upcoming');
  await phone.press(/^Back Squat/);
  await phone.press(/^Goblet Squat/);
  await phone.press('Back');
  await phone.press('Save program');

  await expect(phone.getControl('Start workout')).toBeVisible();
  const [program] = await account.listServerRecords('programs');
  const firstIds = program.days
    .filter(({ day }) => day === 2)
    .map(({ items }) => items[0].exerciseId);
  expect(firstIds).toEqual(Array(8).fill('goblet-squat'));
});

test("a Starter's second AI program opens the paywall, and saves only after a purchase", async ({
  phone,
}) => {
  const account = await createAccount();
  await saveArchivedAiProgram(account);
  await openPreview(phone, account);

  await phone.press('Save program');

  await expect(phone.getControl('Upgrade to Pro')).toBeVisible();
  expect(await account.listServerRecords('programs')).toHaveLength(1);

  await phone.press('Upgrade to Pro');
  await phone.press('Save program');

  await expect(phone.getControl('Start workout')).toBeVisible();
  expect(await account.listServerRecords('programs')).toHaveLength(2);
});

test('a failed design keeps the typed preferences and can be built without AI', async ({
  phone,
}) => {
  await phone.launchApp(await createAccount());
  const stopIntercepting = await interceptRequests(
    phone,
    'POST',
    '/ai/program',
    createProblemHandler(504, 'ai_timeout'),
  );
  await phone.press('Design a program');
  await phone.fill('Preferences', 'No bench press');

  await phone.press('Design program');
  await phone.getControl('Retry').waitFor();
  await stopIntercepting();
  await phone.press('Build it without AI');

  await expect(phone.getText(/without AI. Your written preferences weren't used/)).toBeVisible();
  await phone.press('Change answers');
  await expect(phone.getField('Preferences')).toHaveValue('No bench press');
});

test('a coach saves one inactive program, also after a lost response', async ({ phone }) => {
  const account = await createAccount({ persona: 'coach' });
  await openPreview(phone, account);
  const stopIntercepting = await interceptRequests(phone, 'POST', '/programs', dropResponse);

  await phone.press('Make it my active program', 'switch');
  await phone.press('Save program');
  await phone.getText(/^Can't reach Tercet/).waitFor();
  await stopIntercepting();
  await phone.press('Save program');

  await expect(phone.getText('Saved to your programs')).toBeVisible();
  const programs = await account.listServerRecords('programs');
  expect(programs.filter(({ source }) => source === 'ai')).toMatchObject([{ status: 'archived' }]);
});
