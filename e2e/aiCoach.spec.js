import { askCoach, dropResponse, interceptRequests } from './support/ai';
import { createAccount, expect, test } from './support/fixtures';
import { saveOneDayProgram, saveSession } from './support/training';

async function openCoach(phone, account) {
  await phone.launchApp(account);
  await phone.press('AI coach');
}

test("the coach's answer about this week references the logged session", async ({ phone }) => {
  const account = await createAccount({ tier: 'pro' });
  const exercises = [{ exerciseId: 'back-squat', weightKg: 105, reps: 5 }];
  await saveSession(account, { daysAgo: 0, title: 'Heavy Legs', exercises });
  await openCoach(phone, account);

  await askCoach(phone, 'how did I train this week?');

  await expect(phone.getText(/Heavy Legs .* Back Squat 105 kg x 5/)).toBeVisible();
});

test('a Starter sees the paywall, and reaches the chat after a purchase', async ({ phone }) => {
  await openCoach(phone, await createAccount());

  await phone.press('Upgrade to Pro');

  await expect(phone.getField('Ask your coach')).toBeVisible();
});

test('proposed targets and swaps change nothing until they are applied', async ({ phone }) => {
  const account = await createAccount({ tier: 'pro' });
  await saveOneDayProgram(account, [{ exerciseId: 'back-squat', sets: 3, repsTarget: '5' }]);
  const readPlan = async () => [
    (await account.listServerRecords('nutritionTargets')).at(-1).kcal,
    (await account.listServerRecords('programs'))[0].days[0].items[0].exerciseId,
  ];
  await openCoach(phone, account);
  await phone.press('Do my calories fit my goal?');
  await askCoach(phone, 'Swap my back squat');
  await expect(phone.getControl('Apply')).toHaveCount(2);
  expect(await readPlan()).toEqual([2630, 'back-squat']);

  await phone.getControl('Apply').first().click();
  await phone.getText('Applied').waitFor();
  await phone.press('Apply');

  await expect.poll(readPlan).toEqual([2830, 'goblet-squat']);
});

test('a question retried after a lost response is stored once, until the chat is cleared', async ({
  phone,
}) => {
  const account = await createAccount({ tier: 'pro' });
  await openCoach(phone, account);
  const stopIntercepting = await interceptRequests(phone, 'POST', '/ai/chat', dropResponse);
  await askCoach(phone, 'How was my week?');
  await phone.getControl('Retry').waitFor();
  await stopIntercepting();

  await phone.press('Retry');

  await expect(phone.getText(/haven't logged a session/)).toBeVisible();
  expect((await account.api.get('/ai/chat')).items).toHaveLength(2);

  await phone.press('Clear chat');
  await phone.press('Delete messages');

  await expect(phone.getText("What's on your mind?")).toBeVisible();
  expect((await account.api.get('/ai/chat')).items).toEqual([]);
});
