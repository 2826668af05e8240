import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdir, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { createServer } from 'node:net';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { scratchData, scratchFolder } from './testing/data.js';
import { uploadPhoto } from './testing/photos.js';
import { ras, startBuildingProcess } from './testing/server-process.js';

async function startProcess(t, options) {
  const building = await startBuildingProcess(options);
  t.after(building.close);
  return building;
}

async function occupiedPort(t) {
  const other = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(other, 'listening');
  t.after(() => other.close());
  return String(other.address().port);
}

test('a command that is not understood prints the usage and does nothing', async (t) => {
  const folder = await scratchFolder(t);
  for (const args of [[], ['start'], ['backup'], ['restore', 'a', 'b'], ['serve', '--port=80']]) {
    const { code, stderr } = await ras(args, { RAS_DATA_DIR: folder });
    assert.equal(code, 2, args.join(' '));
    assert.match(stderr, /ras restore FILE/);
  }
  assert.equal((await ras(['backup', '--help'], { RAS_DATA_DIR: folder })).code, 0);
  assert.deepEqual(await readdir(folder), []);
});

test('a wrong setting stops the start with one line that names it', async (t) => {
  const env = { ...(await scratchData(t)), PORT: '0' };
  const folder = await scratchFolder(t);
  const plainFile = path.join(folder, 'ras.sqlite');
  const moduleWithoutSend = path.join(folder, 'sms.mjs');
  await writeFile(plainFile, 'This is a text, where a database should be.');
  await writeFile(moduleWithoutSend, 'export default () => ({});');
  const port = await occupiedPort(t);

  const wrong = [
    ['PORT', { PORT: 'eighty' }],
    ['PORT', { PORT: port }],
    ['RAS_DATA_DIR', { RAS_DATA_DIR: plainFile }],
    ['RAS_DATA_DIR', { RAS_DATA_DIR: folder, DATABASE_URL: '' }],
    ['DATABASE_URL', { DATABASE_URL: `postgres://ras:hunter2@127.0.0.1:${port}/ras` }],
    ['RAS_SMS', { RAS_SMS: path.join(folder, 'absent.js') }],
    ['RAS_SMS', { RAS_SMS: moduleWithoutSend }],
    ['RAS_SMS_URL', { RAS_SMS: 'http' }],
    ['RAS_PAYMENTS', { RAS_PAYMENTS: path.join(folder, 'absent.js') }],
  ];
  for (const [name, change] of wrong) {
    const { code, stderr } = await ras(['serve'], { ...env, ...change });
    assert.equal(code, 1, name);
    assert.match(stderr, new RegExp(`^${name} [^\n]+\n$`));
    assert.doesNotMatch(stderr, /hunter2/);
  }
});

test('add-manager takes a phone as people type it, and works beside a running server', async (t) => {
  const building = await startProcess(t);
  const person = await building.signIn('+79123456789');

  assert.equal((await ras(['add-manager', '8', '(912)', '345-67-89'], building.env)).code, 0);
  assert.equal((await person.get('/me')).user.role, 'manager');

  const { code, stderr } = await ras(['add-manager', '12345'], building.env);
  assert.equal(code, 1);
  assert.match(stderr, /^[^\n]*phone[^\n]*\n$/i);
});

test('a stop signal closes the sockets, lets a request finish, and ends with 0', async (t) => {
  const building = await startProcess(t);
  const socket = await building.manager.socket();
  const body = JSON.stringify({ contactText: 'Sent during the stop' });
  const slow = request(new URL('/settings', building.url), {
    method: 'PATCH',
    headers: {
      authorization: `Bearer ${building.manager.token}`,
      'content-type': 'application/json',
      'content-length': body.length,
      expect: '100-continue',
    },
  });
  await once(slow, 'continue');

  const ended = building.process().stop('SIGTERM');
  await socket.closed;
  await pause(200);
  const [answer] = await once(slow.end(body), 'response');
  answer.resume();
  assert.equal(answer.statusCode, 200);
  assert.equal((await ended).code, 0);

  await building.restart();
  assert.equal((await building.anonymous.get('/settings')).contactText, 'Sent during the stop');
});

test('the log holds no phone, code, token or text', async (t) => {
  const building = await startProcess(t);
  const resident = await building.addResident();
  await uploadPhoto(resident);
  await building.manager.patch('/settings', { contactText: 'Private words' });
  await building.manager.get(`/apartments?q=${resident.phone.slice(1)}`);
  await resident.request('POST', '/auth/verify', { phone: resident.phone, code: 'Private words' });
  await resident.request('GET', `/nowhere/${resident.phone}`);

  const { texts } = building.process();
  const { stdout, stderr } = await building.process().stop();
  const log = stderr.replace(/"time":\d+/g, '') + stdout.replace(/^SMS to .*\n/gm, '');
  const codes = texts.map(({ text }) => /\d{6}/.exec(text)[0]);
  assert.equal(codes.length, 2);
  for (const secret of [resident.phone.slice(2), resident.token, 'Private words', ...codes]) {
    assert.ok(!log.includes(secret), `The log holds ${secret}`);
  }
});

test('sign-in-code prints a code that signs the phone in once', async (t) => {
  const { env, anonymous } = await startProcess(t);
  const { stdout } = await ras(['sign-in-code', '8', '912', '345-67-89'], env);
  const attempt = { phone: '+79123456789', code: /\d{6}/.exec(stdout)[0] };
  assert.ok((await anonymous.post('/auth/verify', attempt)).token);
  assert.notEqual((await anonymous.request('POST', '/auth/verify', attempt)).status, 200);
});
