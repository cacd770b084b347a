/**
 * A failed request. `code` is the server's problem code, or `network_error`, `timeout` or
 * `cancelled` with a null `status`. `problem` is the response's problem document.
 */
export class ApiError extends Error {
  constructor({ code, status = null, problem = null }) {
    super(`Request failed with status ${status} and code ${code}`);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.problem = problem;
  }
}
