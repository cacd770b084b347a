import { randomUUID } from 'node:crypto';
import { buildProfile } from './factories.js';

export async function createCoach(server, name = 'Jordan') {
  const coach = await server.createUser({ role: 'coach', tier: 'pro', isEmailVerified: true });
  await coach.api.put('/profile').send(buildProfile({ name })).expect(200);
  return coach;
}

/** Resolves to the pending link. */
export async function inviteClient(coach, email = `${randomUUID()}@example.com`) {
  return (await coach.api.post('/coach-links').send({ email }).expect(201)).body;
}

export function acceptInvite(client, { inviteCode }) {
  return client.api.post('/coach-links/accept').send({ inviteCode });
}

/** Links a coach and a client, creating whichever is not given. */
export async function createActiveLink(server, users = {}) {
  const coach = users.coach ?? (await createCoach(server));
  const client = users.client ?? (await server.createUser());
  const invite = await inviteClient(coach, client.email);
  await acceptInvite(client, invite).expect(200);
  return { coach, client, linkId: invite.id, linkPath: `/coach-links/${invite.id}` };
}

/** Stores `record` under a new id in `collectionPath`, and resolves to the stored record. */
export async function putRecord({ api }, collectionPath, record) {
  return (await api.put(`${collectionPath}/${randomUUID()}`).send(record).expect(200)).body;
}

export async function listItems({ api }, path) {
  return (await api.get(path).expect(200)).body.items;
}

export function buildCoachCheckIn(fields) {
  return {
    date: '2027-01-08',
    weightKg: 80,
    adherence: 4,
    updatedAt: '2027-01-08T10:00:00.000Z',
    ...fields,
  };
}

export function buildCustomExercise(fields) {
  return {
    name: 'Keg Toss',
    category: 'core',
    trackingType: 'weight_reps',
    loadType: 'total',
    updatedAt: '2027-01-08T10:00:00.000Z',
    ...fields,
  };
}

export function buildProgramDay({ exerciseId = 'back-squat', ...fields } = {}) {
  return { week: 1, day: 1, items: [{ exerciseId, sets: 3, repsTarget: '5' }], ...fields };
}
