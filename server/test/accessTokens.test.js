import { expect, onTestFinished, test, vi } from 'vitest';
import { signAccessToken, verifyAccessToken } from '../src/modules/auth/accessTokens.js';

const CONFIG = { jwtSecret: 'first-secret-first-secret-first-secret' };
const USER = { id: 'user-1', role: 'athlete', tokenVersion: 0 };

test('returns the claims of its own token', () => {
  const claims = verifyAccessToken(CONFIG, signAccessToken(CONFIG, USER));

  expect(claims).toMatchObject({ sub: 'user-1', tokenVersion: 0, isCodeVerified: false });
});

test('refuses a token after 15 minutes', () => {
  const accessToken = signAccessToken(CONFIG, USER);
  onTestFinished(() => vi.useRealTimers());

  vi.setSystemTime(Date.now() + 901_000);

  expect(verifyAccessToken(CONFIG, accessToken)).toBeNull();
});

test('refuses a token signed with another secret', () => {
  const accessToken = signAccessToken({ jwtSecret: 'second-secret-second-secret-second' }, USER);

  expect(verifyAccessToken(CONFIG, accessToken)).toBeNull();
});

test('refuses a token without a signature', () => {
  const header = Buffer.from('{"alg":"none"}').toString('base64url');
  const [, payload] = signAccessToken(CONFIG, USER).split('.');

  expect(verifyAccessToken(CONFIG, `${header}.${payload}.`)).toBeNull();
});

test.each(['text', 'a.b.c', 'bnVsbA.bnVsbA.bnVsbA'])('refuses the malformed token %s', (text) => {
  expect(verifyAccessToken(CONFIG, text)).toBeNull();
});
