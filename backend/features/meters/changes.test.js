import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { FEBRUARY, JANUARY, goTo, startWithMeter } from '../../testing/meter-building.js';

const DECEMBER = '2026-12-01';
const post = (fields) => ({ clientId: randomUUID(), ...fields });

test('a meter goes 550 → 553.1 and is replaced by one that goes 0 → 2: the use is 5.1', async (t) => {
  const { meter, manager } = await startWithMeter(t, { lastValue: '550' });
  await meter.replace('553.1', '0');
  const listed = await meter.listed();
  assert.deepEqual([listed.serial, listed.lastValue, listed.current], ['NEW-1', '0.000', null]);

  assert.deepEqual((await meter.send('2', { generation: listed.generation })).warnings, []);
  assert.equal((await meter.listed()).current.use, '5.100');
  const { use, entries } = await meter.month(JANUARY, manager);
  const { kind, finalValue, oldSerial, author, createdAt } = entries[1];
  assert.deepEqual(
    [use, kind, finalValue, oldSerial, author.phone, createdAt.slice(0, 10)],
    ['5.100', 'replacement', '553.100', meter.serial, manager.phone, '2027-01-20'],
  );
  assert.equal((await meter.readings()).length, 1);
});

test('a replacement after closing leaves the closed month alone and counts in the next', async (t) => {
  const { meter } = await startWithMeter(t, { lastValue: '545' });
  await meter.send('550');
  goTo('2027-01-28');
  await meter.replace('553.1', '0.4');
  goTo('2027-02-20');
  await meter.refused('422 below_last', '0.3');
  await meter.send('2.4');
  assert.deepEqual([(await meter.month(JANUARY)).use, (await meter.month(FEBRUARY)).use], ['5.000', '5.100']);
});

test('a value read off the old device is refused once it has been replaced', async (t) => {
  const { meter } = await startWithMeter(t);
  await meter.replace('123', '0');
  await meter.refused('422 meter_replaced', '122', { generation: meter.generation });
});

test('a replacement is recorded once, and its final value obeys the range', async (t) => {
  const { meter, manager } = await startWithMeter(t);
  const refused = (expected, fields) =>
    manager.refused(expected, 'POST', `${meter.path}/replacements`, post({ serial: 'N', ...fields }));
  await refused('422 below_last', { finalValue: '120', firstValue: '0' });
  assert.equal(
    (await refused('422 invalid_value', { finalValue: '121', firstValue: '-1' })).field,
    'firstValue',
  );
  assert.equal((await meter.listed()).serial, meter.serial);

  const clientId = randomUUID();
  assert.deepEqual(
    await meter.replace('123', '0', { clientId }),
    await meter.replace('123', '0', { clientId }),
  );
  await refused('409 already_done', { finalValue: '123', firstValue: '0', generation: 0 });
  assert.equal((await meter.month(JANUARY)).use, '2.500');
});

test('a mistyped replacement can be mended after later readings, and both records stay', async (t) => {
  const { meter, manager } = await startWithMeter(t, { lastValue: '550' });
  const path = `/replacements/${(await meter.replace('583.1', '0')).id}/corrections`;
  await meter.send('2');
  await manager.refused('422 above_next', 'POST', path, post({ finalValue: '553.1', firstValue: '3' }));
  await manager.post(path, post({ finalValue: '553.1', firstValue: '0' }));
  await manager.refused('409 already_done', 'POST', path, post({ finalValue: '554', firstValue: '0' }));
  const { use, entries } = await meter.month(JANUARY);
  assert.equal(use, '5.100');
  assert.deepEqual(
    entries.map(({ finalValue, replaced }) => [finalValue, replaced]),
    [
      [undefined, false],
      ['553.100', false],
      ['583.100', true],
    ],
  );
});

test('a correction supersedes its period’s reading and is what the next is checked against', async (t) => {
  const { meter, manager, resident } = await startWithMeter(t);
  await meter.send('1250');
  goTo('2027-02-03');
  const socket = await resident.socket();
  const { period, reason, userId } = await meter.correct('125');
  assert.deepEqual([period, reason, userId], [JANUARY, 'By the photo', manager.id]);
  assert.equal((await socket.next('meters.reviewed')).data.outcome, 'corrected');
  assert.deepEqual(
    (await meter.readings()).map(({ value, replaced }) => [value, replaced]),
    [['1250.000', true]],
  );
  assert.equal((await meter.month(JANUARY)).use, '4.500');

  goTo('2027-02-20');
  assert.equal((await meter.refused('422 below_last', '124')).previous, '125.000');
  await meter.send('130');
  assert.equal((await meter.listed()).current.use, '5.000');
});

test('correcting in the open period frees a resident whom last month’s typo had locked out', async (t) => {
  const { meter } = await startWithMeter(t);
  await meter.send('1250');
  goTo('2027-02-20');
  await meter.refused('422 below_last', '130');
  await meter.correct('128');
  await meter.refused('422 below_last', '127');
  await meter.send('131');
  await meter.send('130');
  // January was billed as it stood, so February gives the excess back.
  assert.deepEqual(
    [(await meter.month(JANUARY)).use, (await meter.month(FEBRUARY)).use],
    ['1129.500', '-1120.000'],
  );
});

test('correcting an earlier month moves use between the two, and can’t pass the later reading', async (t) => {
  const { meter, manager } = await startWithMeter(t);
  await meter.send('128');
  goTo('2027-02-20');
  await meter.send('130');
  const refused = (expected, fields) =>
    manager.refused(expected, 'POST', `${meter.path}/corrections`, post({ reason: 'Checked', ...fields }));
  assert.equal((await refused('422 above_next', { value: '131', period: JANUARY })).next, '130.000');
  await refused('422 period_ahead', { value: '131', period: '2027-03-01' });
  await refused('400 malformed', { value: '125', reason: ' ' });

  await meter.correct('125', { period: JANUARY });
  assert.deepEqual([(await meter.month(JANUARY)).use, (await meter.month(FEBRUARY)).use], ['4.500', '5.000']);
  assert.equal((await meter.listed()).lastValue, '130.000');
});

test('correcting a starting value makes no use', async (t) => {
  const { meter } = await startWithMeter(t, { lastValue: '1205' }, { now: '2027-01-06T09:00:00Z' });
  await meter.correct('12.05');
  await meter.correct('120.5', { period: '2020-01-01' });
  const { use, entries } = await meter.month(DECEMBER);
  assert.deepEqual([use, entries.map(({ replaced }) => replaced)], [null, [false, true]]);
  goTo('2027-01-20');
  await meter.send('125');
  const { current, usage } = await meter.listed();
  assert.deepEqual([current.use, current.days, usage], ['4.500', 31, []]);
});

test('a meter added just before the window is moved back takes a reading for the reopened period', async (t) => {
  const { meter, manager } = await startWithMeter(t, { lastValue: '1205' }, { now: '2027-01-03T09:00:00Z' });
  await meter.correct('120.5');
  await manager.patch('/settings', { meterWindowStart: 25, meterWindowEnd: 5 });
  assert.equal((await meter.send('125')).period, DECEMBER);
  assert.equal((await meter.listed()).current.use, '4.500');
});

test('a late reading is taken as a correction of its own period, once', async (t) => {
  const { meter, manager, resident, addMeter } = await startWithMeter(t);
  goTo('2027-01-27');
  const { reading } = await meter.refused('422 window_closed', '125');
  goTo('2027-02-16');
  const take = post({ value: '125', reason: 'Late', readingId: reading.id });
  const other = await addMeter();
  await manager.refused('404 not_found', 'POST', `${other.path}/corrections`, take);

  const socket = await resident.socket();
  const { period, date } = await manager.post(`${meter.path}/corrections`, take);
  assert.deepEqual([period, date], [JANUARY, '2027-01-27']);
  assert.equal((await socket.next('meters.reviewed')).data.outcome, 'taken');
  const [{ status, review }] = await meter.readings();
  assert.deepEqual([status, review], ['rejected', 'taken']);
  const { previous, current } = await meter.listed();
  assert.deepEqual([previous.value, current], ['125.000', null]);
  await manager.refused('409 already_done', 'POST', `${meter.path}/corrections`, {
    ...take,
    clientId: randomUUID(),
  });
});

test('a reading sent too soon can’t be taken for the device that has since replaced its own', async (t) => {
  const { meter, manager } = await startWithMeter(t, {}, { now: '2027-01-10T09:00:00Z' });
  const { reading } = await meter.refused('422 window_closed', '122');
  await meter.replace('123', '0');
  assert.equal((await manager.get(`/readings/board?period=${JANUARY}`)).counts.late, 0);
  const take = post({ value: '122', reason: 'Late', readingId: reading.id });
  await manager.refused('409 already_done', 'POST', `${meter.path}/corrections`, take);
});
