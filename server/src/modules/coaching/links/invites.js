import { HttpError } from '../../../http/HttpError.js';
import { consumeRateLimit } from '../../../http/rateLimit.js';
import { enqueueJob } from '../../../jobs/enqueueJob.js';
import { findUserById, lockUser } from '../../users/repository.js';
import { getDisplayName } from '../getDisplayName.js';
import { buildInviteMail } from './buildInviteMail.js';
import { createInviteCode, normalizeInviteCode } from './inviteCodes.js';

const DAY_SEC = 24 * 60 * 60;
const LIFETIME_DAY_COUNT = 7;
const SENDER_LIMIT = { name: 'inviteSender', maxCount: 50, windowSec: DAY_SEC };
const RECIPIENT_LIMIT = { name: 'inviteRecipient', maxCount: 5, windowSec: DAY_SEC };
const LINK_FIELDS = [
  'id',
  'coachId',
  'clientId',
  'status',
  'inviteCode',
  'inviteEmail',
  'expiresAt',
];

const isExpired = ({ expiresAt }) => Date.parse(expiresAt) <= Date.now();

async function assertNotLinked(database, linkFields) {
  const link = await database('coachLinks')
    .where({ ...linkFields, status: 'active' })
    .first();
  if (link) throw new HttpError(409, 'already_linked', `link ${link.id} is already active`);
}

/** Renews the pending invite, so that the code in an earlier mail stays valid, or creates one. */
async function saveInvite(transaction, coachId, inviteEmail) {
  const fields = { coachId, inviteEmail, status: 'pending' };
  const invite = await transaction('coachLinks').where(fields).forUpdate().first();
  const [link] = await transaction('coachLinks')
    .insert({
      ...fields,
      id: invite?.id,
      inviteCode: invite && !isExpired(invite) ? invite.inviteCode : createInviteCode(),
      expiresAt: new Date(Date.now() + LIFETIME_DAY_COUNT * DAY_SEC * 1000),
    })
    .onConflict('id')
    .merge(['inviteCode', 'expiresAt'])
    .returning(LINK_FIELDS);
  return link;
}

/** Mails an invite from `coach` to `inviteEmail`, and returns the pending link. */
export async function sendInvite({ config, database }, coach, inviteEmail) {
  if (inviteEmail === coach.email) {
    throw new HttpError(409, 'own_invite', "email must not be the caller's address");
  }
  await assertNotLinked(database, { coachId: coach.id, inviteEmail });
  await consumeRateLimit(database, RECIPIENT_LIMIT, `${coach.id}:${inviteEmail}`);
  await consumeRateLimit(database, SENDER_LIMIT, coach.id);

  return database.transaction(async (transaction) => {
    await lockUser(transaction, coach.id);
    const link = await saveInvite(transaction, coach.id, inviteEmail);
    const mail = buildInviteMail(link, {
      coachName: await getDisplayName(transaction, coach),
      coachEmail: coach.email,
      publicUrl: config.publicUrl,
      lifetimeDayCount: LIFETIME_DAY_COUNT,
    });
    await enqueueJob(transaction, 'sendMail', mail);
    return link;
  });
}

/** Returns `{ invite, coach }` for the typed `code`, or throws unless `client` can accept it. */
async function getAcceptableInvite(database, client, code) {
  const invite = await database('coachLinks')
    .where({ inviteCode: normalizeInviteCode(code), status: 'pending' })
    .forUpdate()
    .first();
  const coach = invite && (await findUserById(database, invite.coachId));
  if (coach?.role !== 'coach' || isExpired(invite)) {
    throw new HttpError(404, 'invalid_invite', 'inviteCode is incorrect, used or expired');
  }
  if (coach.id === client.id) {
    throw new HttpError(409, 'own_invite', 'inviteCode was issued by the caller');
  }
  await assertNotLinked(database, { coachId: coach.id, clientId: client.id });
  return { invite, coach };
}

export async function previewInvite(database, client, code) {
  const { coach } = await getAcceptableInvite(database, client, code);
  return { name: await getDisplayName(database, coach), email: coach.email };
}

/** Activates the invite. Its row is locked, so only one of several concurrent callers succeeds. */
export function acceptInvite(database, client, code) {
  return database.transaction(async (transaction) => {
    await lockUser(transaction, client.id);
    const { invite } = await getAcceptableInvite(transaction, client, code);
    const [link] = await transaction('coachLinks')
      .where({ id: invite.id })
      .update({ clientId: client.id, status: 'active' })
      .returning(LINK_FIELDS);
    return link;
  });
}
