import { SettingError } from '../config.js';
import { startNamedModule } from '../modules.js';
import httpGateway from './http-gateway.js';

const logSender = {
  async send({ phone, text }) {
    process.stdout.write(`SMS to ${phone}: ${text.replace(/[\s\p{Cc}]+/gu, ' ')}\n`);
  },
};

/** Gives `{ send({ phone, text }) }`, which rejects when the text was not taken for delivery. */
export async function openSms(config) {
  if (config.sms === 'log') return logSender;
  if (config.sms === 'http') return httpGateway({ env: config.env });
  const sender = await startNamedModule('RAS_SMS', config.sms, { env: config.env });
  if (typeof sender?.send !== 'function') throw new SettingError('RAS_SMS', 'names a module with no send().');
  return sender;
}
