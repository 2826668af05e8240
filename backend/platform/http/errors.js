import { STATUS_CODES, maxHeaderSize } from 'node:http';
import { LIMITS } from '@ras/rules/limits';
import { isStorageFault } from '../database/faults.js';
import { Refusal, malformed, notFound } from '../refusal.js';
import { stampAnswer } from './answers.js';

function fromFastify(error) {
  if (error.statusCode === 413) {
    const limit = LIMITS.jsonBytes / 1024;
    return new Refusal(413, 'body_too_large', `A request body may be at most ${limit} KB.`, { limit });
  }
  if (error.statusCode === 415)
    return new Refusal(415, 'wrong_content_type', 'This route takes another content type.');
  return error.statusCode === 404 ? notFound() : malformed(error.message);
}

/** Turns any failure into the one error shape. What the caller didn't cause is logged and not shown. */
export function toRefusal(error, log, route) {
  if (error instanceof Refusal) return error;
  if (error.statusCode >= 400 && error.statusCode < 500) return fromFastify(error);
  log.error({ err: error, route }, 'a request failed');
  return isStorageFault(error)
    ? new Refusal(503, 'unavailable', 'The server cannot reach its storage just now. Try again shortly.')
    : new Refusal(500, 'internal', 'The server failed. Try again shortly.');
}

export function sendError(error, request, reply) {
  const refusal = toRefusal(error, request.log, request.routeOptions?.url);
  if (refusal.details.retryAfterSeconds) reply.header('retry-after', refusal.details.retryAfterSeconds);
  stampAnswer(reply).code(refusal.status).type('application/json; charset=utf-8');
  return reply.send(JSON.stringify({ error: refusal }));
}

function unparsedRefusal({ code }) {
  if (code === 'ERR_HTTP_REQUEST_TIMEOUT')
    return new Refusal(408, 'too_slow', 'The request took too long to arrive.');
  if (code !== 'HPE_HEADER_OVERFLOW') return malformed('This is not a whole HTTP request.');
  const limit = maxHeaderSize / 1024;
  return new Refusal(431, 'address_too_long', `The address and headers may be at most ${limit} KB.`, {
    limit,
  });
}

/** For a request that Node itself turns down, which has no reply object to answer with. */
export function refuseUnparsed(error, socket) {
  if (socket.writable && error.code !== 'ECONNRESET') {
    const refusal = unparsedRefusal(error);
    const body = JSON.stringify({ error: refusal });
    const lines = [`HTTP/1.1 ${refusal.status} ${STATUS_CODES[refusal.status]}`];
    const head = { header: (name, value) => lines.push(`${name}: ${value}`) && head };
    stampAnswer(head).header('content-type', 'application/json').header('content-length', body.length);
    socket.write(`${lines.join('\r\n')}\r\nconnection: close\r\n\r\n${body}`);
  }
  socket.destroy();
}
