import { SECOND_MS } from '@ras/rules/durations';
import { SettingError, url, wholeNumber } from '../config.js';

const PLACEHOLDER = /\{(phone|digits|text)\}/g;
const FORM = { type: 'application/x-www-form-urlencoded', escape: encodeURIComponent };
const JSON_BODY = { type: 'application/json', escape: (value) => JSON.stringify(value).slice(1, -1) };

const fill = (template, { escape }, { phone, text }) =>
  template.replace(PLACEHOLDER, (_, name) =>
    escape({ phone, digits: phone.slice(1), text }[name].toWellFormed()),
  );

// After any other failure, such as a timeout or a 502, the text may still arrive.
const SURELY_NOT_SENT =
  /^(http_([34]..|503)|ECONNREFUSED|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH|UND_ERR_CONNECT_TIMEOUT)$/;

const failure = (code, answer) =>
  Object.assign(new Error(`The SMS gateway failed: ${code}`), {
    code,
    answer,
    notSent: SURELY_NOT_SENT.test(code),
  });

/** The text that every good answer holds. Many gateways answer 200 to a text that they refuse. */
function successText({ RAS_SMS_SUCCESS }) {
  if (RAS_SMS_SUCCESS?.trim()) return RAS_SMS_SUCCESS === 'any' ? '' : RAS_SMS_SUCCESS;
  throw new SettingError(
    'RAS_SMS_SUCCESS',
    'must be a text that only the gateway\'s good answers hold, such as sms_id, or "any" if it never refuses with status 200. Check it with `ras send-test-text PHONE`.',
  );
}

function readSettings(env) {
  const address = url(env, 'RAS_SMS_URL', ['https:', 'http:']);
  if (!address) throw new SettingError('RAS_SMS_URL', "must be the gateway's address when RAS_SMS is http.");
  if (new URL(address).username) {
    throw new SettingError('RAS_SMS_URL', 'must not hold a user name. Use RAS_SMS_AUTHORIZATION.');
  }
  const body =
    env.RAS_SMS_BODY || (address.includes('{text}') ? null : '{"phone":"{phone}","text":"{text}"}');
  const templates = `${address} ${body}`;
  if (!templates.includes('{text}') || !/\{(phone|digits)\}/.test(templates)) {
    throw new SettingError('RAS_SMS_URL', 'or RAS_SMS_BODY must hold {text}, and {phone} or {digits}.');
  }
  const format = /^\s*[[{]/.test(body) ? JSON_BODY : FORM;
  try {
    if (format === JSON_BODY) JSON.parse(fill(body, format, { phone: '+70000000000', text: 'text' }));
  } catch {
    throw new SettingError('RAS_SMS_BODY', 'starts like JSON, but is not valid JSON.');
  }
  const seconds = wholeNumber(env, 'RAS_SMS_TIMEOUT_SECONDS', { fallback: 10, least: 1, most: 60 });
  return { address, body, format, timeoutMs: seconds * SECOND_MS, success: successText(env) };
}

/** Sends each text with one HTTP request, shaped by the RAS_SMS_* settings. */
export default function httpGateway({ env }) {
  const { address, body, format, timeoutMs, success } = readSettings(env);
  const headers = {
    ...(body && { 'content-type': format.type }),
    ...(env.RAS_SMS_AUTHORIZATION && { authorization: env.RAS_SMS_AUTHORIZATION }),
  };

  async function call(message) {
    const response = await fetch(fill(address, FORM, message), {
      method: body ? 'POST' : 'GET',
      headers,
      body: body && fill(body, format, message),
      redirect: 'manual',
      signal: AbortSignal.timeout(timeoutMs),
    });
    return { response, answer: await response.text() };
  }

  return {
    async send(message) {
      const { response, answer } = await call(message).catch((error) => {
        throw failure(error.name === 'TimeoutError' ? 'timeout' : (error.cause?.code ?? 'unreachable'));
      });
      if (!response.ok) throw failure(`http_${response.status}`, answer);
      if (!answer.includes(success)) throw failure('refused', answer);
      return answer;
    },
  };
}
