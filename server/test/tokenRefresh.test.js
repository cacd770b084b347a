import { expect, test } from 'vitest';
import { createTestServer } from './support/createTestServer.js';

const server = await createTestServer();

const refreshTokens = ({ refreshToken }) => server.api.post('/auth/refresh').send({ refreshToken });

test('repeats a refresh whose response was lost', async () => {
  const user = await server.createUser();
  await refreshTokens(user);

  const response = await refreshTokens(user);

  expect(response.status).toBe(200);
});

test('retires a refresh token once its successor is used', async () => {
  const user = await server.createUser();
  const successor = await refreshTokens(user);
  await refreshTokens(successor.body);

  const response = await refreshTokens(user);

  expect(response.status).toBe(401);
});

test('keeps a successor valid when a delayed duplicate request arrives', async () => {
  const user = await server.createUser();
  const successor = await refreshTokens(user);
  await refreshTokens(user);

  const response = await refreshTokens(successor.body);

  expect(response.status).toBe(200);
});

test('sign-out revokes the token and its predecessor', async () => {
  const user = await server.createUser();
  const { refreshToken } = (await refreshTokens(user)).body;

  await server.api.post('/auth/logout').send({ refreshToken });

  expect((await refreshTokens({ refreshToken })).status).toBe(401);
  expect((await refreshTokens(user)).status).toBe(401);
});
