import { createDecoder } from 'fast-jwt';
import { times } from 'lodash-es';
import { expect, test } from 'vitest';
import { createTestServer } from './support/createTestServer.js';
import { buildCredentials } from './support/factories.js';

const server = await createTestServer();

const decodeJwt = createDecoder();
const signUp = (credentials) => server.api.post('/auth/signup').send(credentials);
const signIn = (credentials) => server.api.post('/auth/login').send(credentials);

test('issues a 15-minute access token that carries the role', async () => {
  const { body } = await signUp(buildCredentials());

  const { role, iat, exp } = decodeJwt(body.accessToken);

  expect({ role, lifetimeSec: exp - iat }).toEqual({ role: 'athlete', lifetimeSec: 900 });
});

test('stores the password as an Argon2id hash', async () => {
  const credentials = buildCredentials();

  await signUp(credentials);

  const user = await server.database('users').where({ email: credentials.email }).first();
  expect(user.passwordHash).toMatch(/^\$argon2id\$/);
});

test('ignores letter case and surrounding spaces in the address', async () => {
  await signUp(buildCredentials({ email: 'Case@Example.com ' }));

  const response = await signIn(buildCredentials({ email: ' case@example.COM' }));

  expect(response.status).toBe(200);
});

test('refuses a second account for one address', async () => {
  const credentials = buildCredentials();
  await signUp(credentials);

  const response = await signUp(credentials);

  expect(response.body).toMatchObject({ status: 409, code: 'email_taken' });
});

test('refuses a list of addresses', async () => {
  const response = await signUp(buildCredentials({ email: 'a@example.com, b@example.com' }));

  expect(response.body).toMatchObject({ status: 400, code: 'invalid_email' });
});

test('answers an unknown address and a wrong password identically', async () => {
  const credentials = buildCredentials();
  await signUp(credentials);

  const wrongPasswordResponse = await signIn({ ...credentials, password: 'incorrect' });
  const unknownAddressResponse = await signIn(buildCredentials());

  expect(wrongPasswordResponse.status).toBe(401);
  expect(unknownAddressResponse.body).toEqual(wrongPasswordResponse.body);
});

test('limits one account after ten failures, and no other account at that IP address', async () => {
  const [credentials, otherCredentials] = times(2, () => buildCredentials());
  await Promise.all([signUp(credentials), signUp(otherCredentials)]);

  await Promise.all(times(10, () => signIn({ ...credentials, password: 'incorrect' })));

  expect((await signIn(credentials)).status).toBe(429);
  expect((await signIn(otherCredentials)).status).toBe(200);
});
