import {
  addCheckInPhoto,
  createCoach,
  linkAccounts,
  openCoachInbox,
  openCoachTab,
  openInviteLink,
} from './support/coaching';
import { createAccount, expect, findInMail, test } from './support/fixtures';
import { completeOnboarding } from './support/flows';
import { completeDay, saveProgram } from './support/programs';

async function createLinkedAccounts() {
  const [coach, client] = await Promise.all([createCoach(), createAccount()]);
  return { coach, client, linkPath: await linkAccounts(coach, client) };
}

/** Resolves to the text of everything that the app has stored on `phone`. */
async function readStoredText(phone) {
  return JSON.stringify(await phone.page.context().storageState({ indexedDB: true }));
}

test("a program assigned after an accepted invite appears in the client's Train tab", async ({
  phone: coachPhone,
  secondPhone: clientPhone,
}) => {
  const [coach, client] = await Promise.all([createCoach(), createAccount()]);
  await saveProgram(coach, { status: 'archived' });
  await Promise.all([openCoachTab(coachPhone, coach), clientPhone.launchApp(client)]);

  await coachPhone.press('Invite a client');
  await coachPhone.fill("Client's e-mail", client.email);
  await coachPhone.press('Send invite');
  const inviteCode = await findInMail(client.email, /(?<=invite code is )\w+/);
  await openCoachInbox(clientPhone);
  await clientPhone.fill('Invite code', inviteCode.toLowerCase());
  await clientPhone.press('Continue');
  await clientPhone.press('Accept invite');
  await clientPhone.getText('Say hello').waitFor();
  await coachPhone.resumeApp();
  await coachPhone.press(/^Sam/);
  await coachPhone.press('Assign a program');
  await coachPhone.press(/^Basics/);
  await coachPhone.press('Assign program');
  await coachPhone.getText('Program assigned').waitFor();
  await clientPhone.press('Back');
  await clientPhone.press('Back');
  await clientPhone.openTab('Train');

  await expect(clientPhone.getText('From Jordan Reyes')).toBeVisible();
  await expect(clientPhone.getControl('Legs, next')).toBeVisible();
});

test('an invite link survives a restart, sign-up and onboarding', async ({ phone }) => {
  const coach = await createCoach();
  const email = `client.${coach.email}`;
  await coach.api.post('/coach-links', { email });
  const invitePage = await (await fetch(await findInMail(email, /http\S+/))).text();
  await phone.launchApp();

  await openInviteLink(phone, invitePage.match(/tercet:\/\/invite\/(\w+)/)[1]);
  await expect.poll(() => readStoredText(phone)).toContain('pendingInviteCode');
  await phone.launchApp();
  await phone.press('Get started');
  await phone.fill('E-mail', email);
  await phone.fill('Password', 'correct horse');
  await phone.press('Create account');
  await completeOnboarding(phone);
  await phone.press('Accept invite');

  await expect(phone.getText('Say hello')).toBeVisible();
  expect((await coach.api.get('/coach-links')).items).toMatchObject([
    { name: 'Alex', status: 'active' },
  ]);
});

test('the coach sees a check-in, and the client opens the feedback that follows', async ({
  phone: coachPhone,
  secondPhone: clientPhone,
}) => {
  const { coach, client } = await createLinkedAccounts();
  await completeDay(clientPhone, client, { title: 'Legs' });
  await clientPhone.launchApp(client);

  await clientPhone.press(/^Weekly check-in is due/);
  await clientPhone.press('4', 'radio');
  await clientPhone.fill('Notes', 'Knees felt good');
  await clientPhone.press('Send check-in');
  await expect
    .poll(() => client.listServerRecords('coachCheckIns'))
    .toMatchObject([{ weightKg: 80.2 }]);
  await openCoachTab(coachPhone, coach);
  await coachPhone.press(/^Sam.*New check-in/);
  await coachPhone.getText('Knees felt good').waitFor();
  await coachPhone.press('Workouts', 'radio');
  await coachPhone.press(/^Legs/);
  await coachPhone.press('Give feedback');
  await coachPhone.fill('Feedback', 'Great depth');
  await coachPhone.press('Send feedback');
  await coachPhone.press('Back');
  await coachPhone.press('Message');
  await coachPhone.getText('Delivered').waitFor();
  await clientPhone.resumeApp();
  await clientPhone.press(/^1 new message/);
  await clientPhone.press(/Great depth/);

  await expect(clientPhone.getControl('Repeat workout')).toBeVisible();
  await expect(coachPhone.getText('Read')).toBeVisible();
});

test('a message and a check-in with a photo survive an offline restart and arrive once', async ({
  phone,
}) => {
  const { coach, client, linkPath } = await createLinkedAccounts();
  const listItems = async (path) => (await coach.api.get(`${linkPath}/${path}`)).items;
  await phone.launchApp(client);
  await openCoachInbox(phone);
  await phone.getText('Say hello').waitFor();

  await phone.setServerReachable(false);
  await phone.press(/^Send a check-in/);
  await phone.press('5', 'radio');
  await addCheckInPhoto(phone);
  await phone.press('Send check-in');
  await phone.fill('Message', 'No signal in the gym');
  await phone.press('Send');
  await expect(phone.getText('Will send when online')).toHaveCount(2);
  await phone.page.goto('about:blank');
  await phone.setServerReachable(true);
  await phone.launchApp(client);

  await expect.poll(() => listItems('check-ins')).toMatchObject([{ photoKey: expect.any(String) }]);
  expect(await listItems('messages')).toMatchObject([{ body: 'No signal in the gym' }]);
});

test("editing an assigned program changes the client's remaining days", async ({ phone }) => {
  const { coach, client, linkPath } = await createLinkedAccounts();
  const { days } = await coach.api.post(`${linkPath}/programs`, {
    programId: (await saveProgram(coach)).id,
  });
  await completeDay(phone, client, days[0]);
  await openCoachTab(phone, coach);

  await phone.press(/^Sam/);
  await phone.press('Edit remaining days');
  await phone.fill('Name of day 2', 'Bench');
  await phone.press('Save and send');

  await expect(phone.getControl('Bench, next', 'group')).toBeVisible();
  await expect(phone.getText('1 of 2 done')).toBeVisible();
});

test("when the client ends the link, the coach's phone drops their data", async ({
  phone: coachPhone,
  secondPhone: clientPhone,
}) => {
  const { coach, client } = await createLinkedAccounts();
  await completeDay(clientPhone, client, { title: 'Sandbag Sunday' });
  await Promise.all([openCoachTab(coachPhone, coach), clientPhone.launchApp(client)]);
  await coachPhone.press(/^Sam/);
  await coachPhone.press('Workouts', 'radio');
  await expect.poll(() => readStoredText(coachPhone)).toContain('Sandbag Sunday');

  await openCoachInbox(clientPhone);
  await clientPhone.press('Coaching options');
  await clientPhone.press('End coaching');
  await clientPhone.press('Yes, end it');
  await clientPhone.getText('Coaching ended').waitFor();
  await coachPhone.press('Check-ins', 'radio');

  await expect(coachPhone.getText('This coaching has ended')).toBeVisible();
  await expect.poll(() => readStoredText(coachPhone)).not.toContain('Sandbag Sunday');
});

test('a client without unread messages opens the inbox from the Train tab', async ({ phone }) => {
  const { client } = await createLinkedAccounts();
  await phone.launchApp(client);

  await phone.openTab('Train');
  await phone.press(/^Message your coach/);

  await expect(phone.getField('Message')).toBeVisible();
});
