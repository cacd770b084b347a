/** A row that cannot be read. `code` is its cause in the API, and `field` the cell at fault. */
export class RowError extends Error {
  constructor(code, field) {
    super(`Unreadable row: ${code} in field ${field}`);
    this.code = code;
    this.field = field;
  }
}
