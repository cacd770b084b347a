import OpenAI from 'openai';
import { HttpError } from '../../http/HttpError.js';

const TEMPERATURE = 0.2;

/** Leaves time for the response to reach an app that waits 30 seconds. */
export const REPLY_TIMEOUT_MS = 28_000;

// The host's own message is dropped, because it can quote the prompt.
function toHttpError({ status }) {
  if (status === 429) return new HttpError(503, 'ai_busy', 'AI_BASE_URL answered with status 429');
  return new HttpError(502, 'ai_failed', `AI_BASE_URL failed with status ${status ?? 'none'}`);
}

/** Returns the chat-completions adapter for `aiBaseUrl`. Features call it through `generateReply`. */
export function createLanguageModel({ aiBaseUrl, aiModel, aiApiKey }) {
  const client = new OpenAI({
    baseURL: aiBaseUrl,
    // The client requires a key. For a host that has none, its header is removed instead.
    apiKey: aiApiKey ?? 'unused',
    defaultHeaders: aiApiKey ? {} : { Authorization: null },
    organization: null,
    project: null,
    timeout: REPLY_TIMEOUT_MS,
    maxRetries: 0,
    logLevel: 'off',
  });

  /** Resolves to `{ text, isComplete }`. A reply cut off at `maxOutputTokens` is not complete. */
  async function completeChat({ name, messages, jsonSchema, maxOutputTokens, signal }) {
    const body = {
      model: aiModel,
      messages,
      temperature: TEMPERATURE,
      max_tokens: maxOutputTokens,
      response_format: { type: 'json_schema', json_schema: { name, schema: jsonSchema } },
    };
    try {
      const [choice] = (await client.chat.completions.create(body, { signal })).choices;
      return { text: choice.message.content ?? '', isComplete: choice.finish_reason === 'stop' };
    } catch (error) {
      throw toHttpError(error);
    }
  }

  return { isSample: false, completeChat };
}
