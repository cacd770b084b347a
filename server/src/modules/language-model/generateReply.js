import { z } from 'zod';
import { HttpError } from '../../http/HttpError.js';
import { consumeRateLimit } from '../../http/rateLimit.js';
import { buildMessages } from './buildMessages.js';
import { REPLY_TIMEOUT_MS } from './createLanguageModel.js';

const DAILY_QUOTA = {
  name: 'languageModel',
  maxCount: 100,
  windowSec: 24 * 60 * 60,
  code: 'ai_quota_exceeded',
};
const CODE_FENCE_PATTERN = /^```(?:json)?|```$/g;

/**
 * @typedef {object} Prompt
 * @property {string} name Names the reply format, and the dev fake's file in `dev/responders/`.
 * @property {string} instructions Fixed text. User text belongs in `input` or `history`.
 * @property {object} [input] Sent as JSON data. It must hold no name or e-mail address.
 * @property {{ role: 'user' | 'assistant', text: string }[]} [history] Earlier turns, oldest first.
 * @property {Buffer} [jpegImage]
 * @property {z.ZodType} replySchema Its error messages, refinements included, guide the repair.
 * @property {number} maxOutputTokens
 */

/** Returns `{ reply }`, or `{ failure }` with a description for the model. */
function parseCompletion({ text, isComplete }, replySchema) {
  if (!isComplete) return { failure: 'The reply was cut off. Make it shorter.' };

  let json;
  try {
    json = JSON.parse(text.trim().replace(CODE_FENCE_PATTERN, ''));
  } catch {
    return { failure: 'The reply was not valid JSON.' };
  }
  const { data, error } = replySchema.safeParse(json);
  return error ? { failure: z.prettifyError(error) } : { reply: data };
}

async function requestValidReply(languageModel, prompt, signal) {
  const { name, replySchema, maxOutputTokens } = prompt;
  const { $schema: _dialect, ...jsonSchema } = z.toJSONSchema(replySchema, { io: 'input' });

  async function requestReply(previousFailure) {
    const messages = buildMessages(prompt, jsonSchema, previousFailure);
    const request = { name, messages, jsonSchema, maxOutputTokens, signal };
    return parseCompletion(await languageModel.completeChat(request), replySchema);
  }

  const firstAttempt = await requestReply();
  const { reply, failure } = firstAttempt.failure
    ? await requestReply(firstAttempt.failure)
    : firstAttempt;
  if (failure) throw new HttpError(502, 'ai_failed', `The reply to ${name} was invalid twice`);
  return reply;
}

/**
 * Sends `prompt` against the daily quota of `userId`, with one repair attempt. Resolves to the
 * validated `reply`, and `isSample`, which is true for the dev fake. Throws an HttpError with the
 * code `ai_unavailable`, `ai_quota_exceeded`, `ai_busy`, `ai_failed` or `ai_timeout`.
 *
 * @param {Prompt} prompt
 * @param options.signal Cancels the request; see `createDisconnectSignal`.
 */
export async function generateReply({ database, languageModel }, prompt, options) {
  const { userId, signal, timeoutMs = REPLY_TIMEOUT_MS } = options;
  if (!languageModel) throw new HttpError(503, 'ai_unavailable', 'AI_BASE_URL is not set');

  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  const combinedSignal = signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal;
  await consumeRateLimit(database, DAILY_QUOTA, userId);
  try {
    const reply = await requestValidReply(languageModel, prompt, combinedSignal);
    return { reply, isSample: languageModel.isSample };
  } catch (error) {
    if (!timeoutSignal.aborted) throw error;
    throw new HttpError(504, 'ai_timeout', `AI_BASE_URL did not reply within ${timeoutMs} ms`);
  }
}
