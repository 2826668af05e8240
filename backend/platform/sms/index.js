import { SettingError } from '../config.js';
import { startNamedModule } from '../modules.js';
import { OperatorError } from '../operator-error.js';
import httpGateway from './http-gateway.js';

const logSender = {
  async send({ phone, text }) {
    process.stdout.write(`SMS to ${phone}: ${text.replace(/[\s\p{Cc}]+/gu, ' ')}\n`);
  },
};

async function chooseSender(config) {
  if (config.sms === 'log') return logSender;
  if (config.sms === 'http') return httpGateway({ env: config.env });
  const sender = await startNamedModule('RAS_SMS', config.sms, { env: config.env });
  if (typeof sender?.send !== 'function') throw new SettingError('RAS_SMS', 'names a module with no send().');
  return sender;
}

/** A module's own words go no further, since they may quote the phone or the text. */
function describeFailure(error) {
  const named = String(error?.code ?? error?.name);
  const code = /^[\w.-]{1,40}$/.test(named) && !/\d{6}/.test(named) ? named : 'error';
  if (error?.notSent === true) return { code, outcome: 'unsent', notSent: true };
  return { code, outcome: code === 'refused' ? 'refused' : 'unknown', notSent: false };
}

/**
 * Gives `{ isSetUp, send({ phone, text }) }`. A failure is logged, and rejects with a `code` and an `outcome`:
 * - `unsent`: the text surely did not go out, so sending it again can't double it;
 * - `refused`: the answer lacks RAS_SMS_SUCCESS. If that is mistyped, the text has arrived;
 * - `unknown`: the text may still arrive, as after a timeout.
 */
export async function openSms(config, log) {
  const sender = await chooseSender(config);
  return {
    isSetUp: sender !== logSender,
    async send(message) {
      try {
        await sender.send(message);
      } catch (error) {
        const failure = describeFailure(error);
        log.error(failure, 'could not send a text');
        throw Object.assign(new Error('The text could not be sent.'), failure);
      }
    },
  };
}

const ADVICE = {
  unsent: 'The text was not sent.',
  refused:
    'The answer does not hold RAS_SMS_SUCCESS. If the text arrives all the same, that setting is mistyped.',
  unknown: 'The text may still arrive.',
};

/** Sends one text for the operator, and gives the report to print. A failure is an OperatorError. */
export async function tryText(config, phone) {
  const sender = await chooseSender(config);
  if (sender === logSender)
    throw new OperatorError('Texts are not set up: RAS_SMS is "log", so none leaves the server.');
  const quoted = (answer) =>
    typeof answer === 'string'
      ? `\nThe gateway answered: ${answer.replace(/[\s\p{Cc}]+/gu, ' ').slice(0, 1000)}`
      : '';
  try {
    const answer = await sender.send({ phone, text: 'Проверка: СМС из приложения дома доходят.' });
    return `The gateway took the text for ${phone}. See that it arrives.${quoted(answer)}`;
  } catch (error) {
    const { code, outcome } = describeFailure(error);
    throw new OperatorError(`Sending failed (${code}). ${ADVICE[outcome]}${quoted(error?.answer)}`);
  }
}
