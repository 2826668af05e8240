import { SECOND_MS } from '@ras/rules/durations';
import axios from 'axios';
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

const isDownload = (config) => ['blob', 'arraybuffer'].includes(config.responseType);

/** A request belongs to the session that made it, or to the one whose `token` its config names. */
function attachSession(config) {
  config.token ??= useSession.getState().token;
  if (config.token) config.headers.set(bearer(config.token));
  config.timeout ||= config.data instanceof FormData || isDownload(config) ? TRANSFER_TIMEOUT_MS : TIMEOUT_MS;
  config.askedAt = Date.now();
  return config;
}

function acceptResponse(response) {
  const { config, status } = response;
  const serverTime = serverTimeOf(response);
  const error = errorOf(response);
  setOnline(serverTime !== null || status === 413);
  if (serverTime) setOutdated(needsNewerApp(response));
  if (error?.offline) throw error;
  // A download may come from the browser's cache, with the time at which it was first sent.
  if (serverTime && !isDownload(config)) noteServerTime(serverTime, config.askedAt);
  if (config.token && !isCurrentToken(config.token)) throw refusal(401, { code: 'session_ended' });
  if (status === 401) reportRefusedToken(config.token);
  if (error) throw error;
  return response;
}

function explainFailure(error) {
  if (axios.isCancel(error) || !axios.isAxiosError(error)) throw error;
  setOnline(false);
  throw noAnswer();
}

export const http = axios.create({ baseURL: SERVER_URL, validateStatus: null });
http.interceptors.request.use(attachSession, null, { synchronous: true });
http.interceptors.response.use(acceptResponse, explainFailure);

export const getJson = async (url, params) => (await http.get(url, { params })).data;

export const sendJson = async (method, url, data, config) =>
  (await http.request({ method, url, data, ...config })).data;

/** Sends one file as the multipart field `file`. */
export async function postFile(url, file, config) {
  const form = new FormData();
  form.append('file', file);
  return (await http.post(url, form, config)).data;
}
