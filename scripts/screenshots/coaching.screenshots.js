import {
  addCheckInPhoto,
  createCoach,
  linkAccounts,
  openCoachTab,
  openInviteLink,
} from '../../e2e/support/coaching';
import { createAccount, test } from '../../e2e/support/fixtures';
import { completeDay } from '../../e2e/support/programs';
import { captureScreen } from './captureScreen';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley';

async function captureWithText(phone, text, name) {
  await phone.getText(text).first().waitFor();
  await captureScreen(phone, name);
}

test('client list', async ({ phone }) => {
  await openCoachTab(phone, await createAccount({ persona: 'coach' }));
  await captureWithText(phone, 'Needs attention', 'clients-default');
  await phone.press(/^emma/);
  await captureScreen(phone, 'clients-pending-invite');
  await phone.press('Close');
  await captureScreen(phone, 'clients-end-of-list', phone.getControl(/^emma/));
  await phone.setAirplaneMode(true);
  await phone.fill('Search clients', 'zz');
  await captureScreen(phone, 'clients-offline-no-match');
});

test('client detail', async ({ phone }) => {
  await openCoachTab(phone, await createAccount({ persona: 'coach' }));
  await phone.press(/^Priya/);
  await captureWithText(phone, 'Run down', 'client-overview');
  await captureScreen(phone, 'client-program', phone.getControl('Edit remaining days'));
  await phone.press('Edit remaining days');
  await captureWithText(phone, 'Edit program', 'client-program-editor');
  await phone.press('Back');
  await phone.press('Coaching options');
  await phone.press('Assign a program');
  await captureScreen(phone, 'client-assign');
  await phone.press(/^Full Body/);
  await captureScreen(phone, 'client-assign-confirm');
});

test("a client's workouts, check-ins and messages", async ({ phone }) => {
  await openCoachTab(
    phone,
    await createAccount({ persona: 'coach', profile: { units: 'imperial' } }),
  );
  await phone.press(/^Tom/);
  await captureWithText(phone, /^Belt is/, 'client-check-ins');
  await phone.press('View photo');
  await captureScreen(phone, 'client-check-in-photo');
  await phone.press('Close');
  await phone.press('Back');
  await phone.press(/^Maya/);
  await phone.press('Workouts', 'radio');
  await captureWithText(phone, 'Feedback sent', 'client-workouts');
  await phone
    .getControl(/^Lower Strength/)
    .first()
    .click();
  await captureWithText(phone, 'Back Squat', 'client-workout');
  await phone.press('Give feedback');
  await captureScreen(phone, 'client-workout-feedback');
  await phone.press('Close');
  await phone.press('Back');
  await phone.press('Read 2 messages');
  await captureWithText(phone, /^Should I/, 'client-thread');
});

test('a new coach', async ({ phone }) => {
  const [coach, client] = await Promise.all([
    createCoach(),
    createAccount({ profile: { name: LONG_NAME } }),
  ]);
  await openCoachTab(phone, coach);
  await captureWithText(phone, 'No clients yet', 'clients-empty');
  await phone.press('Invite a client');
  await phone.press('Send invite');
  await captureScreen(phone, 'clients-invite-invalid');
  await phone.press('Close');

  const linkPath = await linkAccounts(coach, client);
  await phone.resumeApp();
  await phone.press(/^Maximiliana/);
  await captureWithText(phone, 'No active program', 'client-empty');
  await phone.press('Check-ins', 'radio');
  await captureWithText(phone, 'No check-ins yet', 'client-check-ins-empty');
  await phone.press('Coaching options');
  await phone.press(/^End/);
  await captureScreen(phone, 'client-end-confirm');
  await phone.press('Cancel');
  await phone.setServerReachable(false);
  await phone.press('Workouts', 'radio');
  await captureWithText(phone, "Couldn't load the workouts", 'client-error');
  await client.api.delete(linkPath);
  await phone.setServerReachable(true);
  await phone.press('Retry');
  await captureWithText(phone, 'This coaching has ended', 'client-ended');
});

test('joining a coach', async ({ phone }) => {
  const [coach, client] = await Promise.all([createCoach(), createAccount()]);
  const { inviteCode } = await coach.api.post('/coach-links', { email: client.email });
  await phone.launchApp(client);
  await openInviteLink(phone, '0000000000');
  await captureWithText(phone, "This invite can't be used", 'coach-invite-expired');
  await phone.press('Enter another code');
  await captureScreen(phone, 'coach-invite-code');
  await phone.fill('Invite code', inviteCode);
  await phone.press('Continue');
  await captureWithText(phone, 'Never shared', 'coach-invite-consent');
  await phone.press('Accept invite');
  await captureWithText(phone, 'Say hello', 'coach-inbox-empty');
  await phone.launchApp(client);
  await phone.openTab('Train');
  await captureScreen(phone, 'train-coached', phone.getControl(/^Message your coach/));
  await phone.page.goto(`${process.env.E2E_API_URL}/invites/${inviteCode}`);
  await captureScreen(phone, 'coach-invite-page');
});

test('coach inbox', async ({ phone }) => {
  const [coach, client] = await Promise.all([createCoach(), createAccount()]);
  const messagesPath = `${await linkAccounts(coach, client)}/messages`;
  const { id: sessionId } = await completeDay(phone, client, { title: 'Lower Strength' });
  await client.saveServerRecord(messagesPath, { body: 'Squats moved well today.' });
  await coach.saveServerRecord(messagesPath, {
    sessionId,
    body: 'Full depth on every rep. Add 2.5 kg next week.',
  });
  await phone.launchApp(client);
  await captureWithText(phone, '1 new message', 'coach-banner');
  await phone.press(/^1 new message/);
  await captureWithText(phone, 'Feedback', 'coach-inbox-default');

  await phone.press(/^Send a check-in/);
  await phone.press('Send check-in');
  await captureScreen(phone, 'coach-check-in-invalid');
  await phone.press('4', 'radio');
  await phone.fill('Notes', 'Slept badly on Tuesday, otherwise a solid week.');
  await addCheckInPhoto(phone);
  await captureScreen(phone, 'coach-check-in-filled', phone.getControl('Remove photo'));
  await phone.setAirplaneMode(true);
  await phone.press('Send check-in');
  await phone.fill('Message', 'Will do!');
  await phone.getText(/^Check-in will send/).waitFor({ state: 'hidden' });
  await captureScreen(phone, 'coach-inbox-offline');
});

test('client list without an answer from the server', async ({ phone }) => {
  const requestPattern = /\/coach-links\?/;
  await phone.page.route(requestPattern, () => {});
  await openCoachTab(phone, await createCoach());
  await captureScreen(phone, 'clients-loading');
  await phone.page.route(requestPattern, (route) => route.abort());
  await phone.restartApp();
  await phone.openTab('Coach');
  await captureWithText(phone, "Couldn't load your clients", 'clients-error');
});
