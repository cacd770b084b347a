import { STATUS_CODES } from 'node:http';
import { HttpError } from './HttpError.js';

const CODE_BY_STATUS = {
  401: 'unauthorized',
  404: 'not_found',
  405: 'method_not_allowed',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};

// SQLSTATE class 22: a value that PostgreSQL cannot store, such as a NUL character.
const DATA_EXCEPTION_PATTERN = /^22[0-9A-Z]{3}$/;

function toHttpError(error) {
  if (error instanceof HttpError) return error;
  if (error.status >= 400 && error.status < 500) {
    const errors = error.errors?.map(({ path, message }) => ({ path, message }));
    const code = CODE_BY_STATUS[error.status] ?? 'invalid_request';
    return new HttpError(error.status, code, error.message, { extensions: { errors } });
  }
  if (DATA_EXCEPTION_PATTERN.test(error.code)) {
    return new HttpError(
      400,
      'invalid_request',
      'A value is out of range, or has a NUL character or invalid Unicode',
    );
  }
  return new HttpError(500, 'internal_error', 'The server failed to process the request');
}

/** Returns the loggable part of an error. Its message is omitted because it can quote user data. */
export function describeError(error) {
  const stackFrames = error.stack?.split('\n').filter((line) => /^\s+at /.test(line));
  return { name: error.name, code: error.code, constraint: error.constraint, stackFrames };
}

/** Express error middleware that answers with an RFC 9457 problem document. */
export function handleError(error, request, response, _next) {
  const { status, code, message, headers, extensions } = toHttpError(error);
  if (status === 500) request.log.error({ error }, 'request failed');
  if (response.headersSent) {
    response.destroy();
    return;
  }
  response
    .status(status)
    .set(headers)
    .type('application/problem+json')
    .json({ title: STATUS_CODES[status], status, code, detail: message, ...extensions });
}
