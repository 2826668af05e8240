import { SECOND_MS } from '@ras/rules/durations';

/** An answer other than success that the caller can act on. `details` go beside `code` and `message`. */
export class Refusal extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }

  toJSON() {
    return { code: this.code, message: this.message, ...this.details };
  }
}

export const notFound = () => new Refusal(404, 'not_found', 'There is no such thing, or it is not yours.');
export const forbidden = (message) => new Refusal(403, 'forbidden', message);
export const malformed = (message, details) => new Refusal(400, 'malformed', message, details);

/** For a refusal's `retryAfterSeconds`. */
export const secondsUntil = (epochMs) => Math.max(1, Math.ceil((epochMs - Date.now()) / SECOND_MS));
