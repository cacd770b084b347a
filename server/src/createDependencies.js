import { connectDatabase } from './database/connectDatabase.js';
import { createLogger } from './logging.js';
import { createMailer } from './mailer.js';
import { createLanguageModel } from './modules/language-model/createLanguageModel.js';
import { createMediaStore } from './modules/media/createMediaStore.js';

/** Connects the adapters that `config` describes. `languageModel` is null without AI_BASE_URL. */
export async function createDependencies(config) {
  return {
    config,
    logger: createLogger(),
    database: await connectDatabase(config.databaseUrl),
    mailer: createMailer(config),
    languageModel: config.aiBaseUrl ? createLanguageModel(config) : null,
    mediaStore: createMediaStore(config),
  };
}
