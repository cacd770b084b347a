/** An expected refusal. `code` is stable; `detail` is technical English for programmers. */
export class HttpError extends Error {
  constructor(status, code, detail, { headers = {}, extensions = {} } = {}) {
    super(detail);
    this.status = status;
    this.code = code;
    this.headers = headers;
    this.extensions = extensions;
  }
}

/** Also used for another user's resource, so that its existence is not disclosed. */
export function createNotFoundError(parameterName, value) {
  return new HttpError(404, 'not_found', `${parameterName} ${value} does not exist`);
}
