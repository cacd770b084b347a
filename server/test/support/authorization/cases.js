import { buildProgramDay, putRecord } from '../coaching.js';
import { buildCredentials, buildProfile, buildProgram } from '../factories.js';
import { createImage } from '../photos.js';
import { buildStrongExport } from '../workoutExports.js';
import { arrangeCheckIn, COACHING_CASES } from './coachingCases.js';
import { RECORD_CASES } from './recordCases.js';
import { buildAnyCoachStatuses, buildPublicStatuses, buildSignedInStatuses } from './statuses.js';

/**
 * What one operation answers to each caller that aims it at a client's data.
 *
 * @typedef {object} AuthorizationCase
 * @property {Record<string, number>} statuses The expected status by caller.
 * @property {Function} [arrange] `({ client, activeCoach, linkPath })` stores the client's data, and
 *   resolves to the values of the path parameters.
 * @property {Function} [buildBody] `(values)` returns a valid request body.
 * @property {object} [query]
 * @property {boolean} [isCoachWrite] The active coach changes the client's records. Nobody else may.
 */

const ACCOUNT_CASES = {
  getHealth: { statuses: buildPublicStatuses(200) },
  signUp: {
    statuses: buildPublicStatuses(409),
    buildBody: ({ email }) => buildCredentials({ email }),
  },
  signIn: {
    statuses: buildPublicStatuses(401),
    buildBody: ({ email }) => buildCredentials({ email }),
  },
  requestCode: { statuses: buildPublicStatuses(204), buildBody: ({ email }) => ({ email }) },
  verifyCode: {
    statuses: buildPublicStatuses(401),
    buildBody: ({ email }) => ({ email, code: '000000' }),
  },
  refreshTokens: {
    statuses: buildPublicStatuses(401),
    buildBody: () => ({ refreshToken: 'unknown' }),
  },
  signOut: { statuses: buildPublicStatuses(204), buildBody: () => ({ refreshToken: 'unknown' }) },
  getAccount: { statuses: buildSignedInStatuses(200) },
  deleteAccount: { statuses: buildSignedInStatuses(204) },
  exportAccount: { statuses: buildSignedInStatuses(200) },
  verifyEmail: { statuses: buildSignedInStatuses(401), buildBody: () => ({ code: '000000' }) },
  changePassword: {
    statuses: buildSignedInStatuses(403),
    buildBody: () => ({ newPassword: 'correct horse' }),
  },
  getProfile: { statuses: buildSignedInStatuses(200) },
  saveProfile: { statuses: buildSignedInStatuses(200), buildBody: () => buildProfile() },
  setRole: { statuses: buildAnyCoachStatuses(200), buildBody: () => ({ role: 'coach' }) },
};

const SERVICE_CASES = {
  listExercises: { statuses: buildSignedInStatuses(200) },
  listCommonFoods: { statuses: buildSignedInStatuses(200) },
  searchFoods: { statuses: buildSignedInStatuses(200), query: { query: 'rice' } },
  getFoodByBarcode: {
    statuses: buildSignedInStatuses(404),
    arrange: () => ({ barcode: '4006381333931' }),
  },
  uploadPhoto: {
    statuses: buildSignedInStatuses(201),
    buildBody: async () => ({ file: await createImage().jpeg().toBuffer() }),
  },
  getPhoto: { statuses: buildSignedInStatuses(404), arrange: arrangeCheckIn },
  estimateMeal: {
    statuses: buildSignedInStatuses(404),
    arrange: arrangeCheckIn,
    buildBody: ({ photoKey }) => ({ photoKey }),
  },
  designProgram: {
    statuses: buildSignedInStatuses(200),
    buildBody: () => ({
      goal: 'strength',
      experience: 'beginner',
      weeks: 4,
      daysPerWeek: 2,
      sessionMinutes: 45,
      equipment: [],
    }),
  },
  saveDesignedProgram: {
    statuses: buildSignedInStatuses(404),
    arrange: ({ client }) => putRecord(client, '/programs', buildProgram()),
    buildBody: ({ id }) => ({
      id,
      title: 'Designed',
      weeks: 4,
      daysPerWeek: 2,
      days: [buildProgramDay()],
    }),
  },
  listChatTurns: { statuses: buildSignedInStatuses(200) },
  askCoach: {
    statuses: buildSignedInStatuses(200),
    buildBody: () => ({ text: 'How did I train this week?' }),
  },
  clearChat: { statuses: buildSignedInStatuses(204) },
  setProposalStatus: {
    statuses: buildSignedInStatuses(404),
    arrange: async ({ client }) => (await client.api.get('/ai/chat')).body.items[0],
    buildBody: () => ({ status: 'applied' }),
  },
};

const IMPORT_FILE = Buffer.from(buildStrongExport({}));
const IMPORT_OPTIONS = { timeZone: 'UTC', weightUnit: 'kg' };

async function arrangeImport({ client }) {
  const request = client.api.post('/imports/workouts').field(IMPORT_OPTIONS);
  return (await request.attach('file', IMPORT_FILE, 'strong.csv').expect(200)).body;
}

const IMPORT_CASES = {
  listWorkoutImports: { statuses: buildSignedInStatuses(200) },
  importWorkouts: {
    statuses: buildSignedInStatuses(200),
    buildBody: () => ({ ...IMPORT_OPTIONS, file: IMPORT_FILE }),
  },
  undoWorkoutImport: { statuses: buildSignedInStatuses(404), arrange: arrangeImport },
};

/** @type {Record<string, AuthorizationCase>} */
export const CASES_BY_OPERATION_ID = {
  ...ACCOUNT_CASES,
  ...RECORD_CASES,
  ...SERVICE_CASES,
  ...IMPORT_CASES,
  ...COACHING_CASES,
};
