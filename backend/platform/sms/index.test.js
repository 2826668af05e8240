import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { inbox } from '../../testing/sms-inbox.js';
import { readConfig } from '../config.js';
import { openSms } from './index.js';

const RAS_SMS = fileURLToPath(new URL('../../testing/sms-inbox.js', import.meta.url));

test("a module's failure is logged and passed on without its words, and is doubtful unless it says otherwise", async () => {
  const logged = [];
  const sms = await openSms(readConfig({ RAS_SMS }), { error: (fields) => logged.push(fields) });
  const message = { phone: '+79123456789', text: 'Нет воды' };

  for (const fields of [{}, { code: 'no_credit', notSent: true }, { code: message.phone.slice(1) }]) {
    inbox.failure = Object.assign(new Error(`Could not reach ${message.phone}`), fields);
    await assert.rejects(sms.send(message), {
      message: 'The text could not be sent.',
      notSent: Boolean(fields.notSent),
    });
  }
  assert.deepEqual(logged, [
    { code: 'Error', outcome: 'unknown', notSent: false },
    { code: 'no_credit', outcome: 'unsent', notSent: true },
    { code: 'error', outcome: 'unknown', notSent: false },
  ]);
});
