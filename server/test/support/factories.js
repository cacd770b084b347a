import { randomUUID } from 'node:crypto';

const UPDATED_AT = '2027-01-08T10:00:00.000Z';

export function buildCredentials(fields) {
  return { email: `${randomUUID()}@example.com`, password: 'correct horse', ...fields };
}

export function buildProfile(fields) {
  return {
    name: 'Alex',
    sex: 'male',
    birthYear: 1996,
    heightCm: 180,
    goal: 'strength',
    experience: 'intermediate',
    equipment: ['barbell'],
    activityLevel: 'moderate',
    units: 'metric',
    updatedAt: UPDATED_AT,
    ...fields,
  };
}

export function buildBodyEntry(fields) {
  return { date: '2027-01-08', weightKg: 80, updatedAt: UPDATED_AT, ...fields };
}

export function buildCheckIn(fields) {
  return {
    sleepQuality: 3,
    energy: 3,
    soreness: 3,
    stress: 3,
    mood: 3,
    readiness: 50,
    updatedAt: UPDATED_AT,
    ...fields,
  };
}

export function buildMeal(fields) {
  return {
    date: '2027-01-08',
    slot: 'lunch',
    name: 'Rice',
    grams: 200,
    kcal: 260,
    proteinG: 5,
    carbsG: 56,
    fatG: 1,
    source: 'manual',
    updatedAt: UPDATED_AT,
    ...fields,
  };
}

export function buildSession(fields) {
  return {
    date: '2027-01-08',
    startedAt: '2027-01-08T09:00:00.000Z',
    endedAt: UPDATED_AT,
    status: 'completed',
    updatedAt: UPDATED_AT,
    ...fields,
  };
}

export function buildSetEntry(fields) {
  return {
    exerciseId: 'back-squat',
    index: 0,
    weightKg: 100,
    reps: 5,
    updatedAt: UPDATED_AT,
    ...fields,
  };
}

export function buildProgram(fields) {
  return {
    title: 'Strength',
    weeks: 4,
    daysPerWeek: 3,
    status: 'active',
    days: [],
    updatedAt: UPDATED_AT,
    ...fields,
  };
}
