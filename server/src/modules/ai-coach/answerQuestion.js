import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { generateReply } from '../language-model/generateReply.js';
import { hasHealthConcern } from '../language-model/medicalSafety.js';
import { createReplyTextSchema, sanitizeUserText } from '../language-model/promptText.js';
import { buildPromptInput } from './context/buildPromptInput.js';
import { readAthleteData } from './context/readAthleteData.js';
import { createProposalSchema } from './proposals.js';
import { findAnswer, insertTurnPair, listTurns } from './repository.js';

const MAX_OUTPUT_TOKENS = 450;
const MAX_ANSWER_LENGTH = 1500;

const INSTRUCTIONS =
  "You are a training and nutrition coach. Answer question from the athlete's logged data in " +
  'at most 120 words of plain text, without Markdown, ids or ISO dates. Quote their figures in ' +
  'weightUnit, invent none, and say when data is missing. Readiness is 0 to 100; below 40 calls ' +
  'for a lighter day. If question is about pain, injury or illness, set isHealthConcern. Add a ' +
  'proposal only when a change clearly helps, and never say that it is made: the athlete decides. ' +
  'nutrition_target needs nutrition.minKcal and must not go below it. exercise_swap replaces a ' +
  'plannedIds entry of programExercises with one of alternativeIds.';

const REFERRAL_ANSWER = {
  text:
    "I can't assess pain, injury or illness. Please see a doctor or physiotherapist, and until " +
    "then skip anything that hurts and don't train while you feel unwell.\n\n" +
    'If you have chest pain, trouble breathing, or feel faint, call emergency services now.',
};

async function generateAnswer(dependencies, questionText, options) {
  const [athlete, { items: turns }] = await Promise.all([
    readAthleteData(dependencies.database, options.userId),
    listTurns(dependencies.database, options.userId),
  ]);
  const prompt = {
    name: 'coachAnswer',
    instructions: INSTRUCTIONS,
    input: buildPromptInput(questionText, athlete),
    history: turns
      .toReversed()
      .map(({ role, text }) => ({ role, text: sanitizeUserText(text, athlete.profile?.name) })),
    replySchema: z.object({
      isHealthConcern: z.boolean().default(false),
      text: createReplyTextSchema(MAX_ANSWER_LENGTH),
      proposal: createProposalSchema(athlete).nullish(),
    }),
    maxOutputTokens: MAX_OUTPUT_TOKENS,
  };
  const { reply, isSample } = await generateReply(dependencies, prompt, options);
  const { isHealthConcern, text, proposal } = reply;
  return isHealthConcern ? REFERRAL_ANSWER : { text, proposal, isSample };
}

/**
 * Resolves to the assistant's ChatTurn for a ChatQuestion. A recognized health concern is answered
 * without the model; the model's own flag covers other wordings and languages.
 */
export async function answerQuestion(dependencies, { id = randomUUID(), text }, options) {
  const { database } = dependencies;
  const storedAnswer = await findAnswer(database, options.userId, id);
  if (storedAnswer) return storedAnswer;

  const answer = hasHealthConcern(text)
    ? REFERRAL_ANSWER
    : await generateAnswer(dependencies, text, options);
  return insertTurnPair(database, options.userId, { id, text: text.trim() }, answer);
}
