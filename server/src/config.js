import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

const environmentSchema = z.object({
  DATABASE_URL: z.string().min(1),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  JWT_SECRET: z.string().min(MIN_SECRET_LENGTH),
  SMTP_URL: z.url(),
  MAIL_FROM: z.string().min(1),
  MEDIA_DIRECTORY: z.string().min(1),
  PUBLIC_URL: z.url().optional(),
  AI_BASE_URL: z.url().optional(),
  AI_MODEL: z.string().optional(),
  AI_API_KEY: z.string().optional(),
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
});

/** A start-up failure that the operator can fix. Entry points print only its message. */
export class ConfigurationError extends Error {}

function parseEnvironment(schema, environment) {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;

  const messages = result.error.issues.map(({ path: [name], message }) =>
    environment[name] ? `${name} is invalid (${message})` : `${name} is not set`,
  );
  throw new ConfigurationError(messages.join('; '));
}

export function loadDatabaseUrl(environment) {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

export function loadConfig(environment) {
  const variables = parseEnvironment(environmentSchema, environment);
  if (variables.AI_BASE_URL && !variables.AI_MODEL) {
    throw new ConfigurationError('AI_MODEL is not set, and AI_BASE_URL requires it');
  }
  return {
    databaseUrl: variables.DATABASE_URL,
    port: variables.PORT,
    jwtSecret: variables.JWT_SECRET,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    mediaDirectory: variables.MEDIA_DIRECTORY,
    publicUrl: variables.PUBLIC_URL,
    aiBaseUrl: variables.AI_BASE_URL,
    aiModel: variables.AI_MODEL,
    aiApiKey: variables.AI_API_KEY,
    trustedProxyCount: variables.TRUST_PROXY,
  };
}
