import { randomUUID } from 'node:crypto';
import { times } from 'lodash-es';
import { describe, expect, test } from 'vitest';
import { buildInviteMail } from '../src/modules/coaching/links/buildInviteMail.js';
import {
  acceptInvite,
  createActiveLink,
  createCoach,
  inviteClient,
  listItems,
} from './support/coaching.js';
import { createTestServer } from './support/createTestServer.js';

const DAY_MS = 24 * 60 * 60 * 1000;

const server = await createTestServer();

async function createInvite() {
  const coach = await createCoach(server);
  const client = await server.createUser();
  return { coach, client, invite: await inviteClient(coach, client.email) };
}

function updateInvite({ id }, fields) {
  return server.database('coachLinks').where({ id }).update(fields);
}

async function listMails(email) {
  await server.runQueuedJobs();
  return server.sentMails.filter(({ to }) => to === email);
}

describe('sending', () => {
  test('mails the code and a link to the public address, whatever the Host header', async () => {
    const coach = await createCoach(server);

    const { body: invite } = await coach.api
      .post('/coach-links')
      .set('Host', 'other.test')
      .send({ email: ' New.Client@Example.com ' });

    const [mail] = await listMails('new.client@example.com');
    expect(mail.subject).toBe('Jordan invited you to Tercet');
    expect(mail.text).toContain(`https://api.tercet.test/invites/${invite.inviteCode}`);
  });

  test('mails the code alone without a public address', () => {
    const mail = buildInviteMail({ inviteCode: 'ABCDE12345' }, { coachName: 'Jordan' });

    expect(mail.text).toContain('ABCDE12345');
    expect(mail.text).not.toContain('/invites/');
  });

  test("keeps the coach's name on one line", () => {
    const mail = buildInviteMail({}, { coachName: 'Jordan\r\n\r\nReyes' });

    expect(mail.subject).toBe('Jordan Reyes invited you to Tercet');
  });

  test('sets the expiry seven days ahead', async () => {
    const { invite } = await createInvite();

    expect((Date.parse(invite.expiresAt) - Date.now()) / DAY_MS).toBeCloseTo(7);
  });

  test('checks the stored role, not that of the token', async () => {
    const coach = await createCoach(server);
    await coach.api.put('/profile/role').send({ role: 'athlete' });

    const response = await coach.api.post('/coach-links').send({ email: 'a@example.com' });

    expect(response.body).toMatchObject({ status: 403, code: 'coach_required' });
  });

  test("refuses an active client's address", async () => {
    const { coach, client } = await createActiveLink(server);

    const response = await coach.api.post('/coach-links').send({ email: client.email });

    expect(response.body).toMatchObject({ status: 409, code: 'already_linked' });
  });

  test('refuses the sixth invite to one address in a day', async () => {
    const coach = await createCoach(server);
    const email = `${randomUUID()}@example.com`;
    await Promise.all(times(5, () => inviteClient(coach, email)));

    const response = await coach.api.post('/coach-links').send({ email });

    expect(response.status).toBe(429);
  });
});

describe('resending', () => {
  test('mails the same code and keeps one invite', async () => {
    const { coach, client, invite } = await createInvite();

    await coach.api.post(`/coach-links/${invite.id}/resend`).expect(200);

    expect(await listMails(client.email)).toHaveLength(2);
    expect(await listItems(coach, '/coach-links')).toMatchObject([
      { inviteCode: invite.inviteCode },
    ]);
  });

  test('replaces an expired code', async () => {
    const { coach, client, invite } = await createInvite();
    await updateInvite(invite, { expiresAt: new Date(0) });

    const { body: renewedInvite } = await coach.api.post(`/coach-links/${invite.id}/resend`);

    expect((await acceptInvite(client, invite)).status).toBe(404);
    expect((await acceptInvite(client, renewedInvite)).status).toBe(200);
  });
});

describe('accepting', () => {
  test('a preview names the coach and links nobody', async () => {
    const { coach, client, invite } = await createInvite();

    const response = await client.api
      .post('/coach-links/preview')
      .send({ inviteCode: invite.inviteCode });

    expect(response.body).toEqual({ name: 'Jordan', email: coach.email });
    expect(await listItems(client, '/coach-links/coaches')).toEqual([]);
  });

  test('ignores letter case, separators and look-alike letters', async () => {
    const { client, invite } = await createInvite();
    await updateInvite(invite, { inviteCode: 'AB0CD1EF1G' });

    const response = await acceptInvite(client, { inviteCode: ' abOcd-lefIg. ' });

    expect(response.body).toMatchObject({ id: invite.id, status: 'active', clientId: client.id });
  });

  test('succeeds for only one of several concurrent users', async () => {
    const { invite } = await createInvite();
    const users = await Promise.all(times(3, () => server.createUser()));

    const responses = await Promise.all(users.map((user) => acceptInvite(user, invite)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 404, 404]);
  });

  test('refuses an expired code', async () => {
    const { client, invite } = await createInvite();
    await updateInvite(invite, { expiresAt: new Date(Date.now() - 1000) });

    expect((await acceptInvite(client, invite)).body.code).toBe('invalid_invite');
  });

  test('refuses a cancelled invite', async () => {
    const { coach, client, invite } = await createInvite();
    await coach.api.delete(`/coach-links/${invite.id}`).expect(204);

    expect((await acceptInvite(client, invite)).body.code).toBe('invalid_invite');
  });

  test("refuses the coach's own invite", async () => {
    const { coach, invite } = await createInvite();

    expect((await acceptInvite(coach, invite)).body.code).toBe('own_invite');
  });

  test('refuses a second link to the same coach', async () => {
    const { coach, client } = await createActiveLink(server);

    expect((await acceptInvite(client, await inviteClient(coach))).body.code).toBe(
      'already_linked',
    );
  });

  test('refuses even the right code after ten guesses', async () => {
    const { client, invite } = await createInvite();
    await Promise.all(times(10, () => acceptInvite(client, { inviteCode: '0000000000' })));

    expect((await acceptInvite(client, invite)).status).toBe(429);
  });
});

describe('the invite page', () => {
  test('links to the app', async () => {
    const response = await server.api.get('/invites/abcde12345');

    expect(response.text).toContain('href="tercet://invite/ABCDE12345"');
  });

  test('refuses a code with markup', async () => {
    const response = await server.api.get(`/invites/${encodeURIComponent('"><b>12345')}`);

    expect(response.status).toBe(400);
  });
});
