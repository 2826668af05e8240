/** `offline` means that no answer came, so the server may or may not have acted on the request. */
export class RequestError extends Error {
  constructor({ status = null, code, message = code, details = {}, offline = false }) {
    super(message);
    Object.assign(this, { name: 'RequestError', status, code, details, offline });
  }
}

export const noAnswer = () => new RequestError({ code: 'offline', offline: true });

/** Takes the `error` object of the server's answer. */
export const refusal = (status, { code, message, ...details }) =>
  new RequestError({ status, code, message, details });

/** Whether the same request may succeed later with nothing changed. */
export const isTemporary = (error) =>
  Boolean(error.offline) || error.status >= 500 || [401, 408, 429].includes(error.status);
