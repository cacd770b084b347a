import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { createApiClient } from '../../src/api/createApiClient';

/**
 * Signs up a new account. `persona` ('starter', 'pro' or 'coach') gives it that demo account's
 * data; null leaves it before onboarding. `tier` overrides the persona's.
 */
export async function createAccount({ persona = 'starter', tier, profile, today } = {}) {
  const baseUrl = process.env.E2E_API_URL;
  const credentials = {
    email: `${randomUUID().slice(0, 8)}@example.com`,
    password: 'correct horse',
  };
  const tokens = await createApiClient({ baseUrl }).post('/auth/signup', credentials);
  const api = createApiClient({
    baseUrl,
    tokenManager: { getAccessToken: () => tokens.accessToken },
  });

  if (persona) await api.post('/dev/demo-data', { persona, today }, { timeoutMs: 60_000 });
  if (tier) await api.put('/dev/tier', { tier });
  if (profile)
    await api.put('/profile', {
      ...(await api.get('/profile')),
      ...profile,
      updatedAt: new Date().toISOString(),
    });

  /** Returns the records of `collection` that the server holds. */
  async function listServerRecords(collection) {
    const records = [];
    for (let page = { hasMore: true }; page.hasMore;) {
      page = await api.get('/sync/changes', { params: { cursor: page.cursor } });
      records.push(
        ...page.changes
          .filter((change) => change.collection === collection)
          .flatMap(({ record }) => record ?? []),
      );
    }
    return records;
  }

  /** Stores `record` on the server under `collectionPath`, such as '/meals'. */
  function saveServerRecord(collectionPath, { id = randomUUID(), ...record }) {
    return api.put(`${collectionPath}/${id}`, { updatedAt: new Date().toISOString(), ...record });
  }

  return { ...credentials, tokens, api, listServerRecords, saveServerRecord };
}

/** Waits for a mail to `email` that matches `pattern`, and returns the match in the latest one. */
export async function findInMail(email, pattern) {
  let match;
  await expect(async () => {
    const mails = await (await fetch(`${process.env.E2E_INBOX_URL}/api/email`)).json();
    const ownMails = mails
      .filter(({ to }) => to[0].address === email)
      .sort((first, second) => first.time.localeCompare(second.time));
    match = ownMails.map(({ text }) => text.match(pattern)).findLast(Boolean);
    expect(match).toBeTruthy();
  }).toPass({ timeout: 15_000 });
  return match[0];
}
