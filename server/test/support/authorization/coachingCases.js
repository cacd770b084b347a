import { randomUUID } from 'node:crypto';
import { buildCoachCheckIn, buildProgramDay, putRecord } from '../coaching.js';
import { buildProgram } from '../factories.js';
import { uploadPhoto } from '../photos.js';
import { arrangeSession } from './recordCases.js';
import {
  buildActiveCoachStatuses,
  buildAnyCoachStatuses,
  buildPublicStatuses,
  buildSignedInStatuses,
} from './statuses.js';

const DAYS = [buildProgramDay()];

export async function arrangeCheckIn({ client, linkPath }) {
  const photoKey = await uploadPhoto(client.api);
  const { id } = await putRecord(client, `${linkPath}/check-ins`, buildCoachCheckIn({ photoKey }));
  return { checkInId: id, photoKey };
}

async function arrangeCoachProgram({ activeCoach }) {
  return {
    programId: (await putRecord(activeCoach, '/programs', buildProgram({ days: DAYS }))).id,
  };
}

async function arrangeAssignedProgram({ activeCoach, linkPath }) {
  const assignment = await arrangeCoachProgram({ activeCoach });
  return {
    programId: (await activeCoach.api.post(`${linkPath}/programs`).send(assignment)).body.id,
  };
}

// `inviteCode` is the used code of the active link.
export const COACHING_CASES = {
  getInvitePage: { statuses: buildPublicStatuses(200) },
  previewInvite: {
    statuses: buildSignedInStatuses(404),
    buildBody: ({ inviteCode }) => ({ inviteCode }),
  },
  acceptInvite: {
    statuses: buildSignedInStatuses(404),
    buildBody: ({ inviteCode }) => ({ inviteCode }),
  },
  createInvite: {
    statuses: buildAnyCoachStatuses(201),
    buildBody: () => ({ email: 'new@example.com' }),
  },
  resendInvite: { statuses: { ...buildSignedInStatuses(404), pendingCoach: 200 } },
  endCoachLink: { statuses: { ...buildActiveCoachStatuses(204), pendingCoach: 204 } },
  listClients: { statuses: buildAnyCoachStatuses(200) },
  listCoaches: { statuses: buildSignedInStatuses(200) },
  listMessages: { statuses: buildActiveCoachStatuses(200) },
  sendMessage: {
    statuses: buildActiveCoachStatuses(200),
    arrange: () => ({ messageId: randomUUID() }),
    buildBody: () => ({ body: 'Hello' }),
  },
  sendReadReceipt: {
    statuses: buildActiveCoachStatuses(204),
    buildBody: () => ({ messageId: randomUUID() }),
  },
  listCoachCheckIns: { statuses: buildActiveCoachStatuses(200) },
  saveCoachCheckIn: {
    statuses: buildSignedInStatuses(404),
    arrange: arrangeCheckIn,
    buildBody: () => buildCoachCheckIn(),
  },
  getCheckInPhoto: { statuses: buildActiveCoachStatuses(200), arrange: arrangeCheckIn },
  listClientSessions: { statuses: buildActiveCoachStatuses(200) },
  getClientSession: { statuses: buildActiveCoachStatuses(200), arrange: arrangeSession },
  listClientReadiness: { statuses: buildActiveCoachStatuses(200) },
  getClientProgram: { statuses: buildActiveCoachStatuses(200) },
  assignProgram: {
    statuses: buildActiveCoachStatuses(201),
    arrange: arrangeCoachProgram,
    buildBody: ({ programId }) => ({ programId }),
    isCoachWrite: true,
  },
  editAssignedProgram: {
    statuses: buildActiveCoachStatuses(200),
    arrange: arrangeAssignedProgram,
    buildBody: () => ({ title: 'Edited', days: DAYS }),
    isCoachWrite: true,
  },
};
