import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { HttpError } from './HttpError.js';

function createLimiter(database, { name, maxCount, windowSec }) {
  return new RateLimiterPostgres({
    storeClient: database,
    storeType: 'knex',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: maxCount,
    duration: windowSec,
  });
}

/**
 * Counts one use of `limit` by `key`, and throws a 429 beyond `maxCount` uses in `windowSec`.
 * Call it outside a transaction: it takes its own pooled connection.
 *
 * @param {{ name: string, maxCount: number, windowSec: number, code?: string }} limit
 */
export async function consumeRateLimit(database, limit, key) {
  try {
    await createLimiter(database, limit).consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const detail = `${limit.name} allows ${limit.maxCount} requests in ${limit.windowSec} seconds`;
    const headers = { 'Retry-After': Math.ceil(rejection.msBeforeNext / 1000) };
    throw new HttpError(429, limit.code ?? 'rate_limited', detail, { headers });
  }
}

export async function resetRateLimit(database, limit, key) {
  await createLimiter(database, limit).delete(key);
}
