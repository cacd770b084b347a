import { createAccount, findInMail } from './accounts';

/** Signs up a coach without clients, the way Settings does: by verifying the address. */
export async function createCoach(profile) {
  const coach = await createAccount({ profile: { name: 'Jordan Reyes', ...profile } });
  await coach.api.post('/auth/code/request', { email: coach.email });
  await coach.api.post('/account/email-verification', {
    code: await findInMail(coach.email, /\d{6}/),
  });
  await coach.api.put('/profile/role', { role: 'coach' });
  return coach;
}

/** Resolves to the API path of a new active link between the two accounts. */
export async function linkAccounts(coach, client) {
  const { id, inviteCode } = await coach.api.post('/coach-links', { email: client.email });
  await client.api.post('/coach-links/accept', { inviteCode });
  return `/coach-links/${id}`;
}

export async function openCoachTab(phone, coach) {
  await phone.launchApp(coach);
  await phone.openTab('Coach');
}

export async function openCoachInbox(phone) {
  await phone.press('Settings');
  await phone.press(/^Your coach/);
}

/** Launches the app by an invite link. A browser cannot open `tercet://`, so its URL carries it. */
export function openInviteLink(phone, inviteCode) {
  return phone.page.goto(`${process.env.E2E_APP_URL}/?tercet://invite/${inviteCode}`);
}

export async function addCheckInPhoto(phone) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.press('Add a photo');
  await (await fileChooser).setFiles('assets/icon.png');
  await phone.getControl('Remove photo').waitFor();
}
