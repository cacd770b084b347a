import { randomUUID } from 'node:crypto';
import { buildCustomExercise, putRecord } from '../coaching.js';
import {
  buildBodyEntry,
  buildCheckIn,
  buildMeal,
  buildProgram,
  buildSession,
  buildSetEntry,
} from '../factories.js';
import { buildSignedInStatuses } from './statuses.js';

const DAY = '2027-01-08';
const UPDATED_AT = '2027-01-08T10:00:00.000Z';
const LATER = '2090-01-01T00:00:00.000Z';
const SUPPLEMENT = {
  name: 'Zinc',
  dose: 10,
  unit: 'mg',
  times: ['morning'],
  updatedAt: UPDATED_AT,
};

/** Returns the cases of PUT and DELETE. With a `naturalKey`, a caller addresses their own record. */
function buildRecordCases(name, path, fields, naturalKey) {
  async function arrange({ client }) {
    const record = typeof fields === 'function' ? await fields(client) : fields;
    const id = naturalKey ?? record.id ?? randomUUID();
    await client.api
      .put(`${path}/${id}`)
      .send({ ...record, updatedAt: UPDATED_AT })
      .expect(200);
    return { id, date: id, record };
  }

  const buildBody = ({ record }) => ({ ...record, updatedAt: LATER });
  const query = { updatedAt: LATER };
  return {
    [`save${name}`]: {
      statuses: buildSignedInStatuses(naturalKey ? 200 : 404),
      arrange,
      buildBody,
    },
    [`delete${name}`]: { statuses: buildSignedInStatuses(naturalKey ? 204 : 404), arrange, query },
  };
}

export async function arrangeSession({ client }) {
  return { sessionId: (await putRecord(client, '/sessions', buildSession())).id };
}

async function buildSupplementLog(client) {
  const { id: itemId } = await putRecord(client, '/supplement-items', SUPPLEMENT);
  return { id: `${itemId}_${DAY}_morning`, itemId, date: DAY, time: 'morning', taken: true };
}

export const RECORD_CASES = {
  listChanges: { statuses: buildSignedInStatuses(200) },
  ...buildRecordCases('BodyEntry', '/body-entries', buildBodyEntry()),
  ...buildRecordCases('CheckIn', '/check-ins', buildCheckIn(), DAY),
  ...buildRecordCases('CustomExercise', '/custom-exercises', buildCustomExercise()),
  ...buildRecordCases('ExerciseSetting', '/exercise-settings', {}, 'back-squat'),
  ...buildRecordCases('Program', '/programs', buildProgram()),
  ...buildRecordCases('Session', '/sessions', buildSession()),
  ...buildRecordCases('SetEntry', '/set-entries', async (client) =>
    buildSetEntry(await arrangeSession({ client })),
  ),
  ...buildRecordCases('Meal', '/meals', buildMeal()),
  ...buildRecordCases('CustomFood', '/foods', {
    name: 'Stew',
    per100g: { kcal: 90, protein: 5, carbs: 10, fat: 3 },
  }),
  ...buildRecordCases(
    'NutritionTarget',
    '/nutrition-targets',
    { kcal: 2000, proteinG: 150, carbsG: 200, fatG: 67, method: 'manual' },
    DAY,
  ),
  ...buildRecordCases('AssessmentResult', '/assessment-results', {
    type: 'dosha',
    answers: {},
    result: {},
    takenAt: UPDATED_AT,
  }),
  ...buildRecordCases('SupplementItem', '/supplement-items', SUPPLEMENT),
  ...buildRecordCases('SupplementLog', '/supplement-logs', buildSupplementLog),
  // The id is a natural key, so the caller deletes their own log.
  deleteSupplementLog: {
    statuses: buildSignedInStatuses(204),
    arrange: ({ client }) => buildSupplementLog(client),
  },
};
