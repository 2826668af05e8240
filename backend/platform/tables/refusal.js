/** A file that can't be used at all. `details` holds what the message names, such as `line`. */
export class TableRefusal extends Error {
  constructor(code, details = {}) {
    super(code);
    this.code = code;
    this.details = details;
  }
}
