import { SettingError } from '../config.js';
import { startNamedModule } from '../modules.js';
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

/**
 * Gives `{ send({ phone, text }) }`, which logs a failure and rejects. The error has `notSent` only when
 * the text surely did not go out, so that sending it again can't double it.
 */
export async function openSms(config, log) {
  const sender = await chooseSender(config);
  return {
    async send(message) {
      try {
        await sender.send(message);
      } catch (error) {
        // The sender's own words go no further, since they may quote the phone or the text.
        const outcome = { code: error?.code ?? error?.name, notSent: error?.notSent === true };
        log.error(outcome, 'could not send a text');
        throw Object.assign(new Error('The text could not be sent.'), outcome);
      }
    },
  };
}
