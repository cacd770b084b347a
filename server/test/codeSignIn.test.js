import { times } from 'lodash-es';
import { describe, expect, test } from 'vitest';
import { createTestServer } from './support/createTestServer.js';
import { buildCredentials } from './support/factories.js';
import { requestCode } from './support/requestCode.js';

const server = await createTestServer();

const verifyCode = (email, code) => server.api.post('/auth/code/verify').send({ email, code });
const signInWithCode = async (email) => verifyCode(email, await requestCode(server, email));

test('creates a verified account for a new address', async () => {
  const { body } = await signInWithCode(buildCredentials().email);

  const account = await server.createClient(body.accessToken).get('/account');

  expect(account.body).toMatchObject({ isEmailVerified: true, hasPassword: false });
});

test('accepts a code once, even from concurrent requests', async () => {
  const { email } = buildCredentials();
  const code = await requestCode(server, email);

  const responses = await Promise.all(times(2, () => verifyCode(email, code)));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
});

test.each([
  [4, 200],
  [5, 401],
])('after %i wrong attempts the correct code gets %i', async (attemptCount, expectedStatus) => {
  const { email } = buildCredentials();
  const code = await requestCode(server, email);
  const wrongCode = code === '000000' ? '000001' : '000000';
  await Promise.all(times(attemptCount, () => verifyCode(email, wrongCode)));

  const response = await verifyCode(email, code);

  expect(response.status).toBe(expectedStatus);
});

test('refuses a code after ten minutes', async () => {
  const { email } = buildCredentials();
  const code = await requestCode(server, email);
  await server
    .database('signInCodes')
    .where({ email })
    .update({ expiresAt: server.database.raw("expires_at - interval '10 minutes'") });

  const response = await verifyCode(email, code);

  expect(response.status).toBe(401);
});

test('limits code requests for one address', async () => {
  const { email } = buildCredentials();
  await Promise.all(times(5, () => requestCode(server, email)));

  const response = await server.api.post('/auth/code/request').send({ email });

  expect(response.status).toBe(429);
});

describe('the first code sign-in to an unverified address', () => {
  test('revokes the earlier password', async () => {
    const credentials = buildCredentials();
    await server.api.post('/auth/signup').send(credentials);

    const { body } = await signInWithCode(credentials.email);

    expect(body.isPasswordRevoked).toBe(true);
    expect((await server.api.post('/auth/login').send(credentials)).status).toBe(401);
  });

  test('revokes the earlier tokens', async () => {
    const { email, refreshToken, api } = await server.createUser();

    await signInWithCode(email);

    expect((await api.get('/account')).status).toBe(401);
    expect((await server.api.post('/auth/refresh').send({ refreshToken })).status).toBe(401);
  });

  test('ends the earlier coach links', async () => {
    const [coach, client] = await Promise.all(times(2, () => server.createUser()));
    await server
      .database('coachLinks')
      .insert({ coachId: coach.id, clientId: client.id, status: 'active' });

    await signInWithCode(client.email);

    expect(
      await server.database('coachLinks').where({ clientId: client.id }).pluck('status'),
    ).toEqual(['ended']);
  });
});

test('a code sign-in to a verified address keeps other devices signed in', async () => {
  const { email, api } = await server.createUser({ isEmailVerified: true });

  await signInWithCode(email);

  expect((await api.get('/account')).status).toBe(200);
});

test('a code sign-in can set a new password without the forgotten one', async () => {
  const { email, password } = buildCredentials();
  const { body } = await signInWithCode(email);

  await server
    .createClient(body.accessToken)
    .put('/account/password')
    .send({ newPassword: password });

  expect((await server.api.post('/auth/login').send({ email, password })).status).toBe(200);
});

test('verifying the address while signed in keeps the password and tokens', async () => {
  const { email, api } = await server.createUser({ passwordHash: 'hash' });

  await api.post('/account/email-verification').send({ code: await requestCode(server, email) });

  expect((await api.get('/account')).body).toMatchObject({
    isEmailVerified: true,
    hasPassword: true,
  });
});
