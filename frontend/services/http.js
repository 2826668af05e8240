import { SECOND_MS } from '@ras/rules/durations';
import { setOnline, setOutdated } from '@/stores/connection';
import { isCurrentToken, useSession } from '@/stores/session';
import { noteServerTime } from './clock';
import { errorOf, needsNewerApp, serverTimeOf } from './delivery/answers';
import { SERVER_URL } from './device/server';
import { noAnswer, refusal, RequestError } from './delivery/request-error';

export { RequestError };

const TIMEOUT_MS = 20 * SECOND_MS;
const TRANSFER_TIMEOUT_MS = 120 * SECOND_MS;

let handleRefusedToken;

export function onRefusedToken(handler) {
  handleRefusedToken = handler;
}

export function reportRefusedToken(token) {
  if (token && isCurrentToken(token)) handleRefusedToken();
}

export const bearer = (token) => ({ Authorization: `Bearer ${token}` });

/** The config of a call with this token that is apart from any session, so its 401 ends none. */
export const apartFromSession = (token) => ({ token: '', headers: bearer(token) });

const isDownload = (config) => ['blob', 'arraybuffer'].includes(config.responseType);

function acceptResponse(response, { token, askedAt }) {
  const { config, status } = response;
  const serverTime = serverTimeOf(response);
  const error = errorOf(response);
  setOnline(serverTime !== null || status === 413);
  if (serverTime) setOutdated(needsNewerApp(response));
  if (error?.offline) throw error;
  // A download may come from the browser's cache, with the time at which it was first sent.
  if (serverTime && !isDownload(config)) noteServerTime(serverTime, askedAt);
  if (token && !isCurrentToken(token)) throw refusal(401, { code: 'session_ended' });
  if (status === 401) reportRefusedToken(token);
  if (error) throw error;
  return response;
}

function failUnanswered() {
  setOnline(false);
  throw noAnswer();
}

/** Takes axios's config. A request belongs to the session that made it, or to the one whose `token` it names. */
async function request(config) {
  const token = config.token ?? useSession.getState().token;
  const { default: axios } = await import('./http-library').catch(failUnanswered);
  const askedAt = Date.now();
  const response = await axios({
    baseURL: SERVER_URL,
    validateStatus: null,
    timeout: config.data instanceof FormData || isDownload(config) ? TRANSFER_TIMEOUT_MS : TIMEOUT_MS,
    ...config,
    headers: { ...config.headers, ...(token && bearer(token)) },
  }).catch((error) => {
    if (axios.isCancel(error) || !axios.isAxiosError(error)) throw error;
    failUnanswered();
  });
  return acceptResponse(response, { token, askedAt });
}

export const http = {
  get: (url, config) => request({ method: 'get', url, ...config }),
  post: (url, data, config) => request({ method: 'post', url, data, ...config }),
  delete: (url, config) => request({ method: 'delete', url, ...config }),
};

export const getJson = async (url, params) => (await http.get(url, { params })).data;

function failChange(error) {
  throw Object.assign(error, { mayBeDone: error.offline });
}

export const sendJson = async (method, url, data, config) =>
  (await request({ method, url, data, ...config }).catch(failChange)).data;

/** Sends one file as the multipart field `file`. */
export async function postFile(url, file, config) {
  const form = new FormData();
  form.append('file', file);
  return (await http.post(url, form, config)).data;
}
