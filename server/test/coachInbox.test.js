import { randomUUID } from 'node:crypto';
import { range } from 'lodash-es';
import { describe, expect, test } from 'vitest';
import { purgeUnreferencedPhotos } from '../src/modules/media/purgeUnreferencedPhotos.js';
import { buildCoachCheckIn, createActiveLink, listItems, putRecord } from './support/coaching.js';
import { createTestServer } from './support/createTestServer.js';
import { buildMeal, buildSession } from './support/factories.js';
import { uploadPhoto } from './support/photos.js';

const server = await createTestServer();

describe('messages', () => {
  test('a repeated request stores one message and cannot change it', async () => {
    const { coach, client, linkPath } = await createActiveLink(server);
    const messagePath = `${linkPath}/messages/${randomUUID()}`;

    await client.api.put(messagePath).send({ body: 'Hello' }).expect(200);
    await client.api.put(messagePath).send({ body: 'Changed' }).expect(200);

    expect(await listItems(coach, `${linkPath}/messages`)).toMatchObject([
      { kind: 'message', body: 'Hello', senderId: client.id, readAt: null },
    ]);
  });

  test("the id of another thread's message is a 404", async () => {
    const [first, second] = [await createActiveLink(server), await createActiveLink(server)];
    const { id } = await putRecord(first.client, `${first.linkPath}/messages`, { body: 'Private' });

    const response = await second.client.api
      .put(`${second.linkPath}/messages/${id}`)
      .send({ body: 'Hi' });

    expect(response.status).toBe(404);
  });

  test('a blank message is refused', async () => {
    const { client, linkPath } = await createActiveLink(server);

    const response = await client.api
      .put(`${linkPath}/messages/${randomUUID()}`)
      .send({ body: ' \n' });

    expect(response.status).toBe(400);
  });

  test('a receipt covers received messages up to its own, and no others', async () => {
    const { coach, client, linkPath } = await createActiveLink(server);
    await putRecord(coach, `${linkPath}/messages`, { body: 'Earlier' });
    await putRecord(client, `${linkPath}/messages`, { body: 'Own' });
    const { id: messageId } = await putRecord(coach, `${linkPath}/messages`, { body: 'Seen' });
    await putRecord(coach, `${linkPath}/messages`, { body: 'Later' });

    await client.api.post(`${linkPath}/read-receipts`).send({ messageId }).expect(204);

    expect(await listItems(client, '/coach-links/coaches')).toMatchObject([{ unreadCount: 1 }]);
    expect(await listItems(coach, '/coach-links')).toMatchObject([{ unreadCount: 1 }]);
  });

  test('the second page continues with the oldest messages', async () => {
    const { client, linkPath } = await createActiveLink(server);
    for (const index of range(52))
      await putRecord(client, `${linkPath}/messages`, { body: String(index) });
    const { nextCursor } = (await client.api.get(`${linkPath}/messages`)).body;

    const response = await client.api.get(`${linkPath}/messages`).query({ cursor: nextCursor });

    expect(response.body).toMatchObject({
      items: [{ body: '1' }, { body: '0' }],
      nextCursor: null,
    });
  });
});

describe('feedback', () => {
  test('names its session', async () => {
    const { coach, client, linkPath } = await createActiveLink(server);
    const session = await putRecord(client, '/sessions', buildSession({ title: 'Legs' }));

    await putRecord(coach, `${linkPath}/messages`, { body: 'Good depth', sessionId: session.id });

    expect(await listItems(client, `${linkPath}/messages`)).toMatchObject([
      { kind: 'feedback', sessionTitle: 'Legs', sessionDate: '2027-01-08' },
    ]);
  });

  test('still arrives after its session was deleted', async () => {
    const { coach, client, linkPath } = await createActiveLink(server);
    const session = await putRecord(client, '/sessions', buildSession());
    await client.api.delete(`/sessions/${session.id}`).query({ updatedAt: '2027-01-09T00:00:00Z' });

    await putRecord(coach, `${linkPath}/messages`, { body: 'Good depth', sessionId: session.id });

    expect(await listItems(client, `${linkPath}/messages`)).toMatchObject([
      { body: 'Good depth', sessionTitle: null },
    ]);
  });

  test("on a session that is not the client's is a 404", async () => {
    const { coach, linkPath } = await createActiveLink(server);
    const session = await putRecord(await server.createUser(), '/sessions', buildSession());

    const response = await coach.api
      .put(`${linkPath}/messages/${randomUUID()}`)
      .send({ body: 'Good depth', sessionId: session.id });

    expect(response.status).toBe(404);
  });
});

describe('check-ins', () => {
  async function createCheckIn() {
    const link = await createActiveLink(server);
    const photoKey = await uploadPhoto(link.client.api);
    const checkIn = await putRecord(
      link.client,
      `${link.linkPath}/check-ins`,
      buildCoachCheckIn({ photoKey }),
    );
    return { ...link, checkIn, photoPath: `${link.linkPath}/photos/${photoKey}` };
  }

  test('a new one is unread', async () => {
    const { coach, checkIn } = await createCheckIn();

    expect(await listItems(coach, '/coach-links')).toMatchObject([{ unreadCheckInId: checkIn.id }]);
  });

  test('a repeated request does not make a read one unread again', async () => {
    const { coach, client, linkPath, checkIn } = await createCheckIn();
    await coach.api.post(`${linkPath}/read-receipts`).send({ checkInId: checkIn.id });

    await client.api.put(`${linkPath}/check-ins/${checkIn.id}`).send(checkIn).expect(200);

    expect(await listItems(coach, '/coach-links')).toMatchObject([{ unreadCheckInId: null }]);
  });

  test("the client's other coach does not see them", async () => {
    const { client } = await createCheckIn();

    const { coach, linkPath } = await createActiveLink(server, { client });

    expect(await listItems(coach, `${linkPath}/check-ins`)).toEqual([]);
  });

  test('the photo survives the purge of unreferenced photos', async () => {
    const { coach, client, photoPath } = await createCheckIn();
    await server
      .database('photos')
      .where({ userId: client.id })
      .update({ createdAt: new Date(0) });

    await purgeUnreferencedPhotos(server);

    expect((await coach.api.get(photoPath)).type).toBe('image/jpeg');
  });

  test("the client's meal photo is a 404", async () => {
    const { coach, client, linkPath } = await createActiveLink(server);
    const meal = await putRecord(
      client,
      '/meals',
      buildMeal({ photoKey: await uploadPhoto(client.api) }),
    );

    expect((await coach.api.get(`${linkPath}/photos/${meal.photoKey}`)).status).toBe(404);
  });

  test('the photo is a 404 once the client ends the link', async () => {
    const { coach, client, linkPath, photoPath } = await createCheckIn();

    await client.api.delete(linkPath).expect(204);

    expect((await coach.api.get(photoPath)).status).toBe(404);
  });
});
