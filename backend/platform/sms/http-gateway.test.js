import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { test } from 'node:test';
import { DAY_MS } from '@ras/rules/durations';
import { startBuilding } from '../../testing/building.js';
import { clientFor } from '../../testing/client.js';
import { advanceClock } from '../../testing/clock.js';
import { readConfig } from '../config.js';
import { describeTexts } from './failures.js';
import openGateway from './http-gateway.js';
import { tryText } from './index.js';

const httpGateway = ({ env }) => openGateway({ env: { RAS_SMS_SUCCESS: 'any', ...env } });

const MESSAGE = { phone: '+79123456789', text: 'Воды нет: "5 & 6" = 100% #1 {phone} $& \\\n+2' };

async function startGateway(t) {
  const gateway = { calls: [], answer: (response) => response.end('{"status":"OK"}') };
  const server = createServer(async (request, response) => {
    const { method, headers } = request;
    gateway.calls.push({
      method,
      headers,
      url: new URL(request.url, gateway.url),
      body: await readText(request),
    });
    gateway.answer(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close().closeAllConnections());
  return Object.assign(gateway, { server, url: `http://127.0.0.1:${server.address().port}/send` });
}

async function callMadeWith(t, envFor) {
  const gateway = await startGateway(t);
  await httpGateway({ env: envFor(gateway.url) }).send(MESSAGE);
  assert.equal(gateway.calls.length, 1);
  return gateway.calls[0];
}

const codeIn = (call) => /\d{6}/.exec(JSON.parse(call.body).text)[0];

async function startWithGateway(t, env) {
  const gateway = await startGateway(t);
  const building = await startBuilding(t);
  await building.restart(() =>
    Object.assign(building.env, { RAS_SMS: 'http', RAS_SMS_URL: gateway.url, RAS_SMS_SUCCESS: 'OK', ...env }),
  );
  return { ...building, gateway, anonymous: clientFor(building.url) };
}

test('with only an address, it posts the phone and the text as JSON', async (t) => {
  const call = await callMadeWith(t, (url) => ({ RAS_SMS_URL: url, RAS_SMS_AUTHORIZATION: 'Bearer key' }));
  assert.deepEqual([call.method, call.headers['content-type']], ['POST', 'application/json']);
  assert.equal(call.headers.authorization, 'Bearer key');
  assert.deepEqual(JSON.parse(call.body), MESSAGE);
});

test('the text stays text in an address, a form and a JSON template', async (t) => {
  const fields = 'key=1&to={digits}&msg={text}';
  const expected = { key: '1', to: '79123456789', msg: MESSAGE.text };

  const query = await callMadeWith(t, (url) => ({ RAS_SMS_URL: `${url}?${fields}` }));
  assert.equal(query.method, 'GET');
  assert.deepEqual(Object.fromEntries(query.url.searchParams), expected);

  const form = await callMadeWith(t, (url) => ({ RAS_SMS_URL: url, RAS_SMS_BODY: fields }));
  assert.equal(form.headers['content-type'], 'application/x-www-form-urlencoded');
  assert.deepEqual(Object.fromEntries(new URLSearchParams(form.body)), expected);

  const RAS_SMS_BODY = '{"key":"1","to":"{digits}","msg":"{text}"}';
  const json = await callMadeWith(t, (url) => ({ RAS_SMS_URL: url, RAS_SMS_BODY }));
  assert.deepEqual(JSON.parse(json.body), expected);
});

test('each kind of failure rejects with its code and whether the text surely stayed, after one call', async (t) => {
  const gateway = await startGateway(t);
  const env = { RAS_SMS_URL: gateway.url, RAS_SMS_SUCCESS: '"status":"OK"' };
  const failures = {
    http_500: (response) => response.writeHead(500).end(),
    http_302: (response) => response.writeHead(302, { location: gateway.url }).end(),
    refused: (response) => response.end(`{"status":"ERROR","phone":"${MESSAGE.phone}"}`),
    UND_ERR_SOCKET: (response) => response.destroy(),
  };
  for (const [code, answer] of Object.entries(failures)) {
    Object.assign(gateway, { answer, calls: [] });
    await assert.rejects(httpGateway({ env }).send(MESSAGE), {
      code,
      notSent: code === 'http_302',
    });
    assert.equal(gateway.calls.length, 1);
  }
});

test('a gateway that is down surely sent nothing', async (t) => {
  const gateway = await startGateway(t);
  await once(gateway.server.close(), 'close');
  await assert.rejects(httpGateway({ env: { RAS_SMS_URL: gateway.url } }).send(MESSAGE), {
    code: 'ECONNREFUSED',
    notSent: true,
  });
});

test('a gateway that never answers, or never finishes its answer, times out', async (t) => {
  const gateway = await startGateway(t);
  const sender = httpGateway({ env: { RAS_SMS_URL: gateway.url, RAS_SMS_TIMEOUT_SECONDS: '1' } });
  for (const answer of [() => {}, (response) => response.write('{')]) {
    gateway.answer = answer;
    await assert.rejects(sender.send(MESSAGE), { code: 'timeout', notSent: false });
  }
});

test('settings that could never send a text are refused by name', () => {
  const RAS_SMS_URL = 'http://127.0.0.1/send';
  const wrong = [
    ['RAS_SMS_URL', { RAS_SMS_URL: 'gateway' }],
    ['RAS_SMS_URL', { RAS_SMS_URL: 'http://name:secret@127.0.0.1/send' }],
    ['RAS_SMS_URL', { RAS_SMS_URL: `${RAS_SMS_URL}?msg={text}` }],
    ['RAS_SMS_URL', { RAS_SMS_URL, RAS_SMS_BODY: 'to={phone}' }],
    ['RAS_SMS_BODY', { RAS_SMS_URL, RAS_SMS_BODY: '{to:{phone},msg:{text}}' }],
    ['RAS_SMS_SUCCESS', { RAS_SMS_URL, RAS_SMS_SUCCESS: undefined }],
    ['RAS_SMS_SUCCESS', { RAS_SMS_URL, RAS_SMS_SUCCESS: ' ' }],
    ['RAS_SMS_TIMEOUT_SECONDS', { RAS_SMS_URL, RAS_SMS_TIMEOUT_SECONDS: '0' }],
  ];
  for (const [name, env] of wrong)
    assert.throws(() => httpGateway({ env }), { message: new RegExp(`^${name} `) });
});

test('a failed send tells the user and starts no resend timer', async (t) => {
  const { gateway, anonymous, newPhone } = await startWithGateway(t);
  const phone = newPhone();
  const working = gateway.answer;

  gateway.answer = (response) => response.writeHead(502).end();
  await anonymous.refused('503 sms_failed', 'POST', '/auth/code', { phone });

  gateway.answer = working;
  await anonymous.post('/auth/code', { phone });
  const code = codeIn(gateway.calls[1]);
  assert.equal((await anonymous.post('/auth/verify', { phone, code })).user.phone, phone);
});

test('past the daily cap the gateway is not called, until the next day', async (t) => {
  const building = await startWithGateway(t, { RAS_RATE_LIMITS: 'on', RAS_SMS_DAILY_CODES: '3' });
  const { gateway, anonymous } = building;
  const apartment = await building.addApartment();
  const phones = Array.from({ length: 4 }, building.newPhone);
  for (const phone of phones) await building.link(apartment, phone);
  advanceClock(DAY_MS);

  for (const phone of phones.slice(0, 3)) await anonymous.post('/auth/code', { phone });
  const refusal = await anonymous.refused('429 too_many_codes', 'POST', '/auth/code', { phone: phones[3] });
  assert.equal(refusal.limit, 3);
  assert.equal(gateway.calls.length, 3);

  advanceClock(DAY_MS);
  await anonymous.post('/auth/code', { phone: phones[3] });
  assert.equal(gateway.calls.length, 4);
});

test('an answer without the success text is a failure that staff can see, and its code works', async (t) => {
  const { gateway, anonymous, newPhone, context } = await startWithGateway(t);
  const phone = newPhone();
  const working = gateway.answer;
  gateway.answer = (response) => response.end('{"status":"ERROR"}');
  assert.equal((await anonymous.refused('503 sms_failed', 'POST', '/auth/code', { phone })).mayArrive, true);
  const { isFailing, failures, lastFailure } = await describeTexts(context());
  assert.deepEqual([isFailing, failures, lastFailure.code], [true, 1, 'refused']);
  await anonymous.post('/auth/verify', { phone, code: codeIn(gateway.calls[0]) });

  gateway.answer = working;
  await anonymous.post('/auth/code', { phone });
  assert.equal((await describeTexts(context())).isFailing, false);
});

test('a text that times out counts towards the cap, and its code works', async (t) => {
  const limits = { RAS_RATE_LIMITS: 'on', RAS_SMS_DAILY_CODES: '6' };
  const { gateway, anonymous, newPhone, restart, env } = await startWithGateway(t, limits);
  // Only now, or the manager's own code could time out on a busy machine.
  await restart(() => (env.RAS_SMS_TIMEOUT_SECONDS = '1'));
  advanceClock(DAY_MS);
  gateway.answer = () => {};
  const phones = Array.from({ length: 3 }, newPhone);
  await Promise.all(
    phones.map((phone) => anonymous.refused('503 sms_failed', 'POST', '/auth/code', { phone })),
  );
  await anonymous.refused('429 too_many_codes', 'POST', '/auth/code', { phone: newPhone() });
  await anonymous.refused('429 resend_too_soon', 'POST', '/auth/code', { phone: phones[0] });
  assert.equal(gateway.calls.length, 3);
  const [call] = gateway.calls;
  await anonymous.post('/auth/verify', { phone: JSON.parse(call.body).phone, code: codeIn(call) });
});

test("the manual's two gateways are told from their refusals, and a test text shows the answer", async (t) => {
  const gateway = await startGateway(t);
  const kinds = [
    [
      'sms_id',
      '{"status":"OK","sms":{"7":{"status":"OK","sms_id":"1-1"}}}',
      '{"status":"OK","sms":{"7":{"status":"ERROR"}}}',
    ],
    ['"cnt"', '{"id":1,"cnt":1}', '{"error":"no money","error_code":3,"id":1}'],
  ];
  for (const [RAS_SMS_SUCCESS, good, bad] of kinds) {
    const config = readConfig({ RAS_SMS: 'http', RAS_SMS_URL: gateway.url, RAS_SMS_SUCCESS });
    gateway.answer = (response) => response.end(good);
    assert.ok((await tryText(config, MESSAGE.phone)).includes(good));
    gateway.answer = (response) => response.end(bad);
    await assert.rejects(tryText(config, MESSAGE.phone), ({ message }) => message.includes(bad));
  }
  await assert.rejects(tryText(readConfig({}), MESSAGE.phone), /not set up/);
});
