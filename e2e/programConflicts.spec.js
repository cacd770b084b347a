import { createCoach, linkAccounts } from './support/coaching';
import { createAccount, expect, test } from './support/fixtures';
import { saveProgram } from './support/programs';

test("a day skipped offline and the coach's earlier edit both reach Today", async ({ phone }) => {
  const [coach, client] = await Promise.all([createCoach(), createAccount()]);
  const linkPath = await linkAccounts(coach, client);
  const { id: programId } = await saveProgram(coach);
  const { id, title, days } = await coach.api.post(`${linkPath}/programs`, { programId });
  await phone.launchApp(client);
  await phone.setAirplaneMode(true);
  await coach.api.put(`${linkPath}/programs/${id}`, {
    title,
    days: [days[0], { ...days[1], title: 'Pull' }],
  });

  await phone.press(/Week 1 of 1 Legs/);
  await phone.press('Skip this day');
  await phone.press('Back');
  await phone.setAirplaneMode(false);

  await expect(phone.getText('Pull')).toBeVisible();
});
