import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@ras/rules/durations';
import { startBuilding } from '../../testing/building.js';
import { advanceClock } from '../../testing/clock.js';
import { codeFor } from '../../testing/sms-inbox.js';
import { operatorCode } from './api.js';

const phone = '+79123456789';
const wrongCode = () => (codeFor(phone) === '000000' ? '111111' : '000000');

test('any spelling of a phone signs in to one account, and a code works once', async (t) => {
  const { anonymous } = await startBuilding(t);
  const ids = new Set();
  for (const spelling of [
    '+7 (912) 345-67-89',
    '8 912 345 67 89',
    '\u2066+7\u00a0912\u2060 345\u201167\u201189\u2069',
  ]) {
    await anonymous.post('/auth/code', { phone: spelling });
    const attempt = { phone: spelling, code: codeFor(phone) };
    const { user, role, me } = await anonymous.post('/auth/verify', attempt);
    assert.deepEqual([user.phone, role, me.apartments], [phone, 'resident', []]);
    ids.add(user.id);
    await anonymous.refused('400 wrong_code', 'POST', '/auth/verify', attempt);
  }
  assert.equal(ids.size, 1);
  await anonymous.refused('400 invalid_phone', 'POST', '/auth/code', { phone: '+7912345678' });
});

test('a resend waits 60 seconds; any code works once, and for 5 minutes', async (t) => {
  const { anonymous } = await startBuilding(t);
  await anonymous.post('/auth/code', { phone });
  const first = codeFor(phone);
  const { retryAfterSeconds } = await anonymous.refused('429 resend_too_soon', 'POST', '/auth/code', {
    phone,
  });
  assert.ok(retryAfterSeconds > 0 && retryAfterSeconds <= 60);
  advanceClock(MINUTE_MS);
  await anonymous.post('/auth/code', { phone });
  await anonymous.post('/auth/verify', { phone, code: first });
  await anonymous.refused('400 wrong_code', 'POST', '/auth/verify', { phone, code: first });
  advanceClock(5 * MINUTE_MS);
  await anonymous.refused('400 code_expired', 'POST', '/auth/verify', { phone, code: codeFor(phone) });
});

test('five wrong codes lock both routes for 15 minutes, though a new code came between them', async (t) => {
  const { anonymous, signIn } = await startBuilding(t);
  for (const attemptsLeft of [4, 3, 2, 1, 0]) {
    await anonymous.post('/auth/code', { phone });
    const error = await anonymous.refused('400 wrong_code', 'POST', '/auth/verify', {
      phone,
      code: wrongCode(),
    });
    assert.equal(error.attemptsLeft, attemptsLeft);
    advanceClock(MINUTE_MS);
  }
  await anonymous.refused('423 locked', 'POST', '/auth/verify', { phone, code: codeFor(phone) });
  advanceClock(13 * MINUTE_MS);
  await anonymous.refused('423 locked', 'POST', '/auth/code', { phone });
  advanceClock(MINUTE_MS);
  assert.equal((await signIn(phone)).phone, phone);
});

test('guesses sent at once get only five tries between them', async (t) => {
  const { anonymous } = await startBuilding(t);
  await anonymous.post('/auth/code', { phone });
  const guess = () => anonymous.request('POST', '/auth/verify', { phone, code: wrongCode() });
  const answers = await Promise.all(Array.from({ length: 20 }, guess));
  assert.equal(answers.filter(({ status }) => status === 400).length, 5);
  assert.equal(answers.filter(({ status }) => status === 423).length, 15);
});

test('a failed send is reported, starts no resend timer and leaves the earlier code working', async (t) => {
  const { anonymous, inbox } = await startBuilding(t);
  await anonymous.post('/auth/code', { phone });
  advanceClock(MINUTE_MS);
  inbox.failure = new Error('gateway down');
  await anonymous.refused('503 sms_failed', 'POST', '/auth/code', { phone });
  await anonymous.refused('503 sms_failed', 'POST', '/auth/code', { phone });
  await anonymous.post('/auth/verify', { phone, code: codeFor(phone) });
});

test('neither codes nor tokens are stored as they are', async (t) => {
  const { signIn, context } = await startBuilding(t);
  const { token } = await signIn(phone);
  const rowsOf = (table) => context().db.selectFrom(table).selectAll().execute();
  const stored = [...(await rowsOf('sessions')), ...(await rowsOf('signInCodes'))].flatMap(Object.values);
  assert.ok(!stored.includes(codeFor(phone)));
  assert.ok(!stored.some((value) => value.includes(token.split('.')[1])));
});

test('a sign-in lasts a year from its last use', async (t) => {
  const { signIn, restart } = await startBuilding(t);
  const person = await signIn(phone);
  for (let year = 0; year < 2; year++) {
    await restart(() => advanceClock(364 * DAY_MS));
    await person.get('/me');
  }
  advanceClock(366 * DAY_MS);
  await person.refused('401 unauthorized', 'GET', '/me');
});

test("signing out ends that device's token and socket, and no other's", async (t) => {
  const { signIn } = await startBuilding(t);
  const [leaving, staying] = [await signIn(phone), await signIn(phone)];
  const socket = await leaving.socket();
  await leaving.post('/auth/sign-out');
  assert.equal(await socket.closed, 4401);
  await leaving.refused('401 unauthorized', 'GET', '/me');
  assert.equal((await staying.get('/me')).user.phone, phone);
});

test('codes are limited per phone and per day, and strangers leave half the day to residents', async (t) => {
  const env = { RAS_RATE_LIMITS: 'on', RAS_SMS_DAILY_CODES: '24' };
  const { anonymous, signIn, addResident, newPhone } = await startBuilding(t, { env });
  for (let sent = 0; sent < 10; sent++) await signIn(phone);
  assert.equal((await anonymous.refused('429 too_many_codes', 'POST', '/auth/code', { phone })).limit, 10);
  await signIn();
  assert.equal(
    (await anonymous.refused('429 too_many_codes', 'POST', '/auth/code', { phone: newPhone() })).limit,
    12,
  );
  await addResident();
  advanceClock(DAY_MS);
  await signIn(phone);
});

test("someone who asks ten times for the manager's number blocks only their own address", async (t) => {
  const env = { RAS_RATE_LIMITS: 'on', RAS_TRUST_PROXY: 'loopback' };
  const { url, manager } = await startBuilding(t, { env });
  async function askFrom(address) {
    advanceClock(MINUTE_MS);
    const headers = { 'content-type': 'application/json', 'x-forwarded-for': address };
    const body = JSON.stringify({ phone: manager.phone });
    return (await fetch(`${url}/auth/code`, { method: 'POST', headers, body })).status;
  }
  for (let asked = 0; asked < 10; asked++) assert.equal(await askFrom('192.0.2.1'), 200);
  assert.deepEqual([await askFrom('192.0.2.1'), await askFrom('192.0.2.2')], [429, 200]);

  // With the manager's own first code, that makes 12 of the 30 that one phone gets in a day.
  for (let asked = 12; asked < 30; asked++) assert.equal(await askFrom(`192.0.2.${asked}`), 200);
  assert.equal(await askFrom('192.0.2.200'), 429);
});

test("the operator's code lifts a lock, sends no text, starts no wait and works once", async (t) => {
  const { anonymous, inbox, context } = await startBuilding(t);
  for (let tried = 0; tried < 5; tried++)
    await anonymous.request('POST', '/auth/verify', { phone, code: '0' });
  await anonymous.refused('423 locked', 'POST', '/auth/code', { phone });
  const code = await context().write((tx) => operatorCode(tx, phone));
  assert.ok(inbox.texts.every((text) => text.phone !== phone));
  await anonymous.post('/auth/code', { phone });
  assert.equal((await anonymous.post('/auth/verify', { phone, code })).user.phone, phone);
  await anonymous.refused('400 wrong_code', 'POST', '/auth/verify', { phone, code });
});

test('a toll, landline, satellite or foreign number is texted only once the association knows it', async (t) => {
  const { anonymous, inbox, addResident } = await startBuilding(t);
  const textsBefore = inbox.texts.length;
  for (const other of ['+78091234567', '+74951234567', '+79541234567', '+77011234567']) {
    await anonymous.refused('422 not_mobile', 'POST', '/auth/code', { phone: other });
  }
  assert.equal(inbox.texts.length, textsBefore);
  assert.equal((await addResident(undefined, { phone: '+77011234567' })).phone, '+77011234567');
});

test('a clock months ahead signs nobody out, and its codes and locks count for nothing afterwards', async (t) => {
  const env = { RAS_CLOCK_GUARD: 'on', RAS_RATE_LIMITS: 'on', RAS_BACKUPS: 'off' };
  const { anonymous, manager, signIn, restart } = await startBuilding(t, { env });
  const absent = await signIn();
  await restart(() => advanceClock(420 * DAY_MS));
  await manager.get('/me');
  for (let sent = 0; sent < 9; sent++) await signIn(phone);
  await anonymous.post('/auth/code', { phone });
  const fromTheFuture = codeFor(phone);
  for (let tried = 0; tried < 5; tried++)
    await anonymous.request('POST', '/auth/verify', { phone, code: '0' });

  await restart(() => advanceClock(-420 * DAY_MS));
  await anonymous.refused('400 wrong_code', 'POST', '/auth/verify', { phone, code: fromTheFuture });
  assert.equal((await signIn(phone)).phone, phone);
  for (const person of [manager, absent]) assert.equal((await person.get('/me')).user.id, person.id);
});
