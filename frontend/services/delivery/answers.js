import { APP_BUILD } from '@ras/rules/release';
import { noAnswer, refusal, RequestError } from './request-error.js';

/** A proxy or a Wi-Fi sign-in page may answer in the server's place, even with JSON. Only ours tells its time. */
export const serverTimeOf = ({ headers }) => Number(headers['x-server-time']) || null;

export const needsNewerApp = ({ headers }) => Number(headers['x-oldest-app-build']) > APP_BUILD;

/** Why an answer is no success, or null if it is one. */
export function errorOf(answer) {
  const { status, data } = answer;
  // The web server in front refuses an oversized body itself, and would do so every time.
  if (status === 413) return refusal(status, data?.error?.code ? data.error : { code: 'too_large' });
  if (!serverTimeOf(answer)) return Object.assign(noAnswer(), { serverIsDown: status >= 500 });
  // An outdated app may misread any answer, so none settles anything and the outbox waits for the update.
  if (needsNewerApp(answer)) return new RequestError({ code: 'update_needed', offline: true });
  if (status < 400) return null;
  return refusal(status, data?.error?.code ? data.error : { code: 'unexpected' });
}
