import { hashPassword } from '../../src/modules/auth/passwords.js';
import { findUserByEmail, insertUser, updateUser } from '../../src/modules/users/repository.js';
import { createDemoContext, toLocalDay } from './createDemoContext.js';
import { seedBody } from './seedBody.js';
import { seedClients } from './seedClients.js';
import { seedNutrition } from './seedNutrition.js';
import { seedProfile } from './seedProfile.js';
import { seedReadiness } from './seedReadiness.js';
import { seedTraining } from './seedTraining.js';
import { seedWellness } from './seedWellness.js';

const PERSONAS = {
  starter: { label: 'Starter', name: 'Sam', userFields: {}, seeders: [seedProfile] },
  pro: {
    label: 'Pro athlete',
    name: 'Alex',
    userFields: { tier: 'pro' },
    seeders: [seedProfile, seedBody, seedReadiness, seedTraining, seedNutrition, seedWellness],
  },
  coach: {
    label: 'Coach',
    name: 'Jordan Reyes',
    userFields: { tier: 'pro', role: 'coach', isEmailVerified: true },
    seeders: [seedProfile, seedClients],
  },
};

export const DEMO_ACCOUNTS = Object.entries(PERSONAS).map(([persona, { label }]) => ({
  persona,
  label,
  email: `${persona}@tercet.test`,
  password: 'tercet-demo',
}));

/** Gives `userId` the tier, role and history of `persona`, ending on the day `today`. */
export async function seedDemoData(dependencies, userId, { persona, today }) {
  const { name, userFields, seeders } = PERSONAS[persona];
  await updateUser(dependencies.database, userId, { tier: 'starter', ...userFields });
  for (const seedRecords of seeders) {
    await seedRecords(createDemoContext(dependencies, { userId, name, today }));
  }
}

/** Creates the demo accounts. One from an earlier day is replaced, so that history ends today. */
export async function seedDemoAccounts(dependencies) {
  const { database } = dependencies;
  const today = toLocalDay(new Date());
  for (const { persona, email, password } of DEMO_ACCOUNTS) {
    const existingUser = await findUserByEmail(database, email);
    if (existingUser && toLocalDay(new Date(existingUser.createdAt)) === today) continue;

    await database('users').where({ email }).delete();
    const passwordHash = await hashPassword(password);
    const user = await insertUser(database, { email, passwordHash, isEmailVerified: true });
    await seedDemoData(dependencies, user.id, { persona, today });
  }
}
