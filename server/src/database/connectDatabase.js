import knex from 'knex';
import { isPlainObject } from 'lodash-es';
import pg from 'pg';
import { ConfigurationError } from '../config.js';
import { toCamelCaseKeys, toSnakeCase } from './identifierCase.js';

const CONNECTION_TIMEOUT_MS = 10_000;
const MAX_CONNECTION_COUNT = 10;

const { builtins, getTypeParser, setTypeParser } = pg.types;
const parseTimestamp = getTypeParser(builtins.TIMESTAMPTZ);
setTypeParser(builtins.NUMERIC, Number);
setTypeParser(builtins.INT8, Number);
setTypeParser(builtins.DATE, String);

// Scoped to this pool, because graphile-worker expects its timestamps as Date objects.
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());

function convertResult(result) {
  if (Array.isArray(result)) return result.map(convertResult);
  if (result instanceof pg.Result)
    return { rowCount: result.rowCount, rows: convertResult(result.rows) };
  return isPlainObject(result) ? toCamelCaseKeys(result) : result;
}

/**
 * Returns a connected knex instance. Identifiers and result keys are camelCase in JavaScript and
 * snake_case in SQL. A `date` is a YYYY-MM-DD string and a `timestamptz` is an ISO 8601 string.
 */
export async function connectDatabase(databaseUrl) {
  const database = knex({
    client: 'pg',
    connection: { connectionString: databaseUrl, types },
    pool: { min: 0, max: MAX_CONNECTION_COUNT },
    acquireConnectionTimeout: CONNECTION_TIMEOUT_MS,
    compileSqlOnError: false,
    wrapIdentifier: (identifier, quoteIdentifier) => quoteIdentifier(toSnakeCase(identifier)),
    postProcessResponse: convertResult,
    // knex repeats each connection failure as a warning; the caller already receives the error.
    log: { warn: () => {} },
  });
  try {
    await database.raw('select 1');
  } catch (error) {
    await database.destroy();
    throw new ConfigurationError(
      `Cannot connect to PostgreSQL at DATABASE_URL: ${error.message || error.code}`,
    );
  }
  return database;
}
