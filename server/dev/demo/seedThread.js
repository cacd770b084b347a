import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { coachCheckIns } from '../../src/modules/coaching/collections.js';
import { savePhoto } from '../../src/modules/media/service.js';

const HOUR_MS = 60 * 60 * 1000;

const SILHOUETTE_SVG = `
  <svg xmlns="http://www.w3.org/2000/svg" width="480" height="640">
    <rect width="480" height="640" fill="#39414f" />
    <g fill="#8d99ad" stroke="#8d99ad" stroke-linecap="round" stroke-linejoin="round">
      <circle cx="240" cy="190" r="42" />
      <path d="M180 270h120l-18 170h-84z" stroke-width="36" />
      <path d="M168 274l-36 96-6 84M312 274l36 96 6 84" fill="none" stroke-width="36" />
      <path d="M206 450l-12 200M274 450l12 200" stroke-width="54" />
    </g>
  </svg>`;

async function seedMessages({ dependencies: { database } }, link, { messages, unreadCount = 0 }) {
  const lastSession = await database('sessions')
    .where({ userId: link.clientId })
    .orderBy('date', 'desc')
    .first('id');

  const rows = messages.map(([sender, hoursAgo, body], index) => {
    const sentAt = new Date(Date.now() - hoursAgo * HOUR_MS + index * 1000);
    return {
      id: randomUUID(),
      linkId: link.id,
      senderId: sender === 'client' ? link.clientId : link.coachId,
      kind: sender === 'feedback' ? 'feedback' : 'message',
      sessionId: sender === 'feedback' ? lastSession.id : null,
      body,
      sentAt,
      readAt: index < messages.length - unreadCount ? sentAt : null,
    };
  });
  await database('coachMessages').insert(rows);
}

async function seedCheckIns(context, link, { checkIns, hasUnreadCheckIn }) {
  const { dependencies, getDay, saveRecords } = context;
  const records = checkIns.map(([daysAgo, weightKg, adherence, notes]) => ({
    id: randomUUID(),
    linkId: link.id,
    date: getDay(daysAgo),
    weightKg,
    adherence,
    notes,
    updatedAt: new Date(Date.now() - daysAgo * 24 * HOUR_MS).toISOString(),
  }));

  if (hasUnreadCheckIn) {
    const image = await sharp(Buffer.from(SILHOUETTE_SVG)).jpeg().toBuffer();
    records[0].photoKey = await savePhoto(dependencies, link.clientId, image);
    await dependencies
      .database('coachLinks')
      .where({ id: link.id })
      .update({ unreadCheckInId: records[0].id });
  }
  await saveRecords(coachCheckIns, records);
}

/** Links the user of `context` to `coachId`, and writes the messages and check-ins of `thread`. */
export async function seedThread(context, { coachId, inviteEmail }, thread) {
  const [link] = await context.dependencies
    .database('coachLinks')
    .insert({ coachId, clientId: context.userId, inviteEmail, status: 'active' })
    .returning('*');
  if (thread.messages) await seedMessages(context, link, thread);
  if (thread.checkIns) await seedCheckIns(context, link, thread);
}
