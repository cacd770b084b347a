import { randomUUID } from 'node:crypto';
import { pick } from 'lodash-es';
import { MEDICAL_DISCLAIMER } from '../language-model/medicalSafety.js';

const PAGE_SIZE = 30;

function toChatTurn(row) {
  return {
    ...pick(row, ['id', 'role', 'text', 'proposal', 'isSample', 'createdAt']),
    ...(row.role === 'assistant' && { disclaimer: MEDICAL_DISCLAIMER }),
  };
}

/** Returns `{ items, nextCursor }`, newest first. */
export async function listTurns(database, userId, cursor = Number.MAX_SAFE_INTEGER) {
  const rows = await database('chatTurns')
    .where({ userId })
    .where('sequenceNumber', '<=', cursor)
    .orderBy('sequenceNumber', 'desc')
    .limit(PAGE_SIZE + 1);
  return {
    items: rows.slice(0, PAGE_SIZE).map(toChatTurn),
    nextCursor: rows[PAGE_SIZE]?.sequenceNumber.toString() ?? null,
  };
}

export async function findAnswer(database, userId, questionId) {
  const row = await database('chatTurns').where({ userId, questionId }).first();
  return row && toChatTurn(row);
}

/** Stores both turns, unless a concurrent retry already has. Returns the stored answer. */
export async function insertTurnPair(database, userId, question, answer) {
  await database('chatTurns')
    .insert([
      { ...question, userId, role: 'user' },
      { ...answer, userId, role: 'assistant', id: randomUUID(), questionId: question.id },
    ])
    .onConflict()
    .ignore();
  return findAnswer(database, userId, question.id);
}

/** Returns the updated turn, or undefined when the user has no proposal with `id`. */
export async function updateProposalStatus(database, userId, id, status) {
  const [row] = await database('chatTurns')
    .where({ userId, id })
    .whereNotNull('proposal')
    .update({ proposal: database.raw('proposal || ?', JSON.stringify({ status })) })
    .returning('*');
  return row && toChatTurn(row);
}

export async function deleteTurns(database, userId) {
  await database('chatTurns').where({ userId }).delete();
}
