import { randomUUID } from 'node:crypto';
import { kebabCase, pick, range } from 'lodash-es';
import { sendInvite } from '../../src/modules/coaching/links/invites.js';
import { programs } from '../../src/modules/programs/collections.js';
import { createProgramTimestamps } from '../../src/modules/programs/mergeProgram.js';
import { checkIns } from '../../src/modules/readiness/collections.js';
import { getNextTimestamp } from '../../src/modules/records/getNextTimestamp.js';
import { findUserByEmail, findUserById, insertUser } from '../../src/modules/users/repository.js';
import { createDemoContext } from './createDemoContext.js';
import { DEMO_CLIENTS, PRO_ACCOUNT_THREAD } from './demoClients.js';
import { seedProfile } from './seedProfile.js';
import { seedReadiness } from './seedReadiness.js';
import { seedThread } from './seedThread.js';
import { seedTraining } from './seedTraining.js';

const COACH_ACCOUNT_EMAIL = 'coach@tercet.test';
const PRO_ACCOUNT_EMAIL = 'pro@tercet.test';

const LOW_CHECK_INS = [
  { sleepQuality: 1, energy: 2, soreness: 4, stress: 4, mood: 3, readiness: 25 },
  { sleepQuality: 2, energy: 2, soreness: 3, stress: 4, mood: 3, readiness: 35 },
];

function seedLowReadiness({ getDay, saveRecords }, dayCount) {
  const records = range(dayCount).map((daysAgo) => ({
    id: getDay(daysAgo),
    date: getDay(daysAgo),
    ...LOW_CHECK_INS[daysAgo % LOW_CHECK_INS.length],
  }));
  return saveRecords(checkIns, records);
}

/** Attributes the seeded program to the coach. Assigning a copy would leave it without history. */
async function markProgramAssigned(
  { dependencies: { database }, userId, saveRecords },
  coachContext,
) {
  const program = await database('programs').where({ userId, status: 'active' }).first();
  const origin = {
    source: 'coach',
    assignedById: coachContext.userId,
    assignedByName: coachContext.name,
  };
  await database('programOrigins').insert({ ...origin, userId, programId: program.id });
  await saveRecords(programs, [
    { ...program, ...origin, updatedAt: getNextTimestamp(program.updatedAt) },
  ]);
}

/** Resolves to the id of the new user. */
async function seedClient(coachContext, client) {
  const { dependencies, userId: coachId, getDay } = coachContext;
  const { name, isNew, inactiveDayCount = 0, lowReadinessDayCount = 0 } = client;
  const email = `${kebabCase(name)}.${randomUUID().slice(0, 8)}@tercet.test`;
  const { id: userId } = await insertUser(dependencies.database, { email, isEmailVerified: true });
  const context = createDemoContext(dependencies, {
    userId,
    name,
    today: getDay(inactiveDayCount),
  });

  await seedProfile(context);
  if (!isNew) {
    await seedReadiness(context);
    await seedTraining(context);
    await seedLowReadiness(context, lowReadinessDayCount);
    await markProgramAssigned(context, coachContext);
  }
  await seedThread(context, { coachId, inviteEmail: email }, client);
  return userId;
}

/** Gives the coach an archived original of each program of `clientId`. */
async function seedProgramLibrary({ dependencies, saveRecords }, clientId) {
  const clientPrograms = await dependencies.database('programs').where({ userId: clientId });
  const originals = clientPrograms.map((program) => ({
    ...pick(program, ['title', 'weeks', 'daysPerWeek', 'days', 'skippedDayIds', 'createdAt']),
    ...createProgramTimestamps(program.createdAt),
    source: 'manual',
    status: 'archived',
  }));
  await saveRecords(programs, originals);
}

async function linkProAccount({ dependencies, userId: coachId, today }) {
  const { id: userId, email } = await findUserByEmail(dependencies.database, PRO_ACCOUNT_EMAIL);
  const context = createDemoContext(dependencies, { userId, name: email, today });
  await seedThread(context, { coachId, inviteEmail: email }, PRO_ACCOUNT_THREAD);
}

/** Writes clients in different states, programs to assign and a pending invite. */
export async function seedClients(context) {
  const coach = await findUserById(context.dependencies.database, context.userId);
  const clientIds = await Promise.all(DEMO_CLIENTS.map((client) => seedClient(context, client)));
  await seedProgramLibrary(context, clientIds[0]);
  await sendInvite(context.dependencies, coach, 'emma.larsen@tercet.test');
  if (coach.email === COACH_ACCOUNT_EMAIL) await linkProAccount(context);
}
