import pino from 'pino';
import pinoHttp from 'pino-http';
import { describeError } from './http/handleError.js';

export function createLogger(destination) {
  return pino({ serializers: { error: describeError } }, destination);
}

/** Logs each request's method, route pattern and status. URLs are omitted: they hold user data. */
export function createRequestLogger(logger) {
  return pinoHttp({
    logger,
    serializers: {
      req: ({ method }) => ({ method }),
      res: ({ statusCode, raw }) => ({ statusCode, route: raw.req.openapi?.openApiRoute }),
      err: describeError,
    },
  });
}
