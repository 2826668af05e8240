import pino from 'pino';

// Database errors carry the values of the failed row in further fields, and those may be personal.
const describeError = ({ name, code, message, stack }) => ({ type: name, code, message, stack });

/** JSON lines on standard error. No request, address, phone or text is ever passed to it. */
export function createLog(level = 'info') {
  const destination = pino.destination({ dest: 2, sync: true });
  // A full disk under the log must not stop the server.
  destination.on('error', () => {});
  return pino({ level, base: null, serializers: { err: describeError } }, destination);
}
