import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setClock } from '../../testing/clock.js';
import { uploadPhoto } from '../../testing/photos.js';
import { FEBRUARY, JANUARY, goTo, startWithMeter } from '../../testing/meter-building.js';

const fates = (readings) => readings.map(({ value, status, replaced }) => [value, status, replaced]);

test('after 120.500, 119.000 is refused with the previous value and 125.000 is accepted', async (t) => {
  const { meter, resident } = await startWithMeter(t);
  const error = await meter.refused('422 below_last', '119.000');
  assert.equal(error.previous, '120.500');
  assert.match(error.message, /120\.500/);

  const reading = await meter.send('125.000');
  assert.deepEqual(
    [reading.value, reading.status, reading.period, reading.warnings, reading.userId],
    ['125.000', 'accepted', JANUARY, [], resident.id],
  );
  const { lastValue, lastAt, previous, current } = await meter.listed();
  assert.deepEqual([lastValue, lastAt, previous.value], ['125.000', '2027-01-20', '120.500']);
  assert.deepEqual([current.use, current.author], ['4.500', { role: 'resident', phone: resident.phone }]);
});

test('a value is exact however it is written, and anything else is refused', async (t) => {
  const { meter } = await startWithMeter(t, { lastValue: '12' });
  for (const text of ['12,345', '12.345', '00012,345', 12.345]) {
    assert.equal((await meter.send(text)).value, '12.345');
  }
  assert.equal((await meter.send('1 250,1')).value, '1250.100');
  for (const text of ['12.3456', '-13', '+13', '1e2', '', 'abc', '9'.repeat(5000)]) {
    await meter.refused('422 invalid_value', text);
  }
});

test('the limits of the range are accepted, and a thousandth past them is not', async (t) => {
  const { meter } = await startWithMeter(t, { lastValue: '999980000' });
  await meter.send('999980000');
  await meter.send('999990000');
  assert.equal((await meter.refused('422 above_limit', '999990000.001')).previous, '999980000.000');
  await meter.refused('422 below_last', '999979999.999');
});

test('a mistyped 1250 is replaced by 125, and a refused replacement leaves that standing', async (t) => {
  const { meter } = await startWithMeter(t);
  await meter.send('1250');
  await meter.send('125');
  await meter.refused('422 below_last', '100');
  assert.equal((await meter.listed()).lastValue, '125.000');
  assert.deepEqual(fates(await meter.readings()), [
    ['125.000', 'accepted', false],
    ['1250.000', 'accepted', true],
  ]);

  goTo('2027-02-20');
  assert.equal((await meter.refused('422 below_last', '124')).previous, '125.000');
  await meter.send('130');
  assert.deepEqual((await meter.listed()).usage, [
    { period: JANUARY, use: '4.500', days: 31, date: '2027-01-20' },
  ]);
});

test('readings that race leave exactly one standing', async (t) => {
  const { meter } = await startWithMeter(t);
  const clientId = randomUUID();
  const values = ['121', '122', '123', '124'];
  await Promise.all(values.flatMap((value) => [meter.send(value), meter.send('125', { clientId })]));
  const readings = await meter.readings();
  assert.deepEqual(
    readings.map(({ replaced }) => replaced),
    [false, true, true, true, true],
  );
  assert.equal((await meter.listed()).lastValue, readings[0].value);
});

test('the checks run in the order format, window, range', async (t) => {
  const { meter } = await startWithMeter(t);
  goTo('2027-01-27');
  await meter.refused('422 invalid_value', '1e3');
  await meter.refused('422 window_closed', '5');
});

test('a repeat gets its first answer and changes nothing, after a later reading and after closing', async (t) => {
  const { meter, restart } = await startWithMeter(t);
  const clientId = randomUUID();
  const first = await meter.send('125', { clientId });
  await meter.send('126');
  await restart();
  goTo('2027-01-27');
  assert.deepEqual(await meter.send('125', { clientId }), first);
  assert.equal((await meter.listed()).lastValue, '126.000');
  assert.equal((await meter.readings()).length, 2);
});

test('a late reading is kept once as rejected, with its photo, and never slides into another month', async (t) => {
  const { meter, resident } = await startWithMeter(t);
  goTo('2027-02-16');
  const fields = { clientId: randomUUID(), period: JANUARY };
  const error = await meter.refused('422 window_closed', '125', fields);
  assert.deepEqual(await meter.refused('422 window_closed', '125', fields), error);
  const photoKey = await uploadPhoto(resident);
  await resident.put(`/readings/${error.reading.id}/photo`, { photoKey });

  const [stored, ...others] = await meter.readings();
  assert.deepEqual(
    [stored.status, stored.rejectReason, stored.period, stored.value, stored.photoKey, others],
    ['rejected', 'window_closed', JANUARY, '125.000', photoKey, []],
  );
  const { lastValue, current, period } = await meter.listed();
  assert.deepEqual([lastValue, current, period], ['120.500', null, FEBRUARY]);
});

test('the window runs from its first second to its last, in the building’s zone', async (t) => {
  const { meter, manager, resident } = await startWithMeter(t);
  await manager.patch('/settings', { timeZone: 'Asia/Vladivostok' });
  const { window, windows } = await resident.get(`/apartments/${meter.apartmentId}/meters`);
  assert.deepEqual(window, { open: true, period: JANUARY, opensOn: '2027-02-15' });
  assert.equal(windows.length, 13);
  assert.deepEqual(windows[1], {
    period: FEBRUARY,
    opensOn: '2027-02-15',
    closesOn: '2027-02-25',
    opensAt: '2027-02-14T14:00:00.000Z',
    closesAt: '2027-02-25T14:00:00.000Z',
  });

  setClock('2027-02-14T13:59:30Z');
  assert.equal((await meter.refused('422 window_closed', '125')).opensOn, '2027-02-15');
  setClock(windows[1].opensAt);
  await meter.send('125');
  setClock('2027-02-25T13:59:30Z');
  await meter.send('126');
  setClock(windows[1].closesAt);
  await meter.refused('422 window_closed', '127');
});

test('a window from the 25th to the 5th takes February’s first days for January', async (t) => {
  const { meter, manager } = await startWithMeter(t);
  await manager.patch('/settings', { meterWindowStart: 25, meterWindowEnd: 5 });
  await meter.refused('422 window_closed', '125');
  goTo('2027-02-05');
  assert.equal((await meter.send('125')).period, JANUARY);
  await meter.refused('422 window_closed', '126', { period: FEBRUARY });
});

test('moving the window never lets a reading in under a later period’s value', async (t) => {
  const { meter, manager } = await startWithMeter(t);
  await manager.patch('/settings', { meterWindowStart: 1, meterWindowEnd: 31 });
  goTo('2027-02-02');
  await meter.send('125');
  await manager.patch('/settings', { meterWindowStart: 25, meterWindowEnd: 5 });
  await meter.refused('422 window_closed', '130');
  assert.equal((await meter.listed()).lastValue, '125.000');
});

test('a reading is checked against the last value however many years ago that was', async (t) => {
  const { meter } = await startWithMeter(t);
  await meter.send('125');
  for (const date of ['2027-11-01', '2028-09-01', '2029-01-20']) {
    goTo(date);
    await meter.listed();
  }
  assert.equal((await meter.refused('422 below_last', '124')).previous, '125.000');
});

test('the server keeps the same warnings that the app shows, and gives them with a refusal', async (t) => {
  const { meter, addMeter } = await startWithMeter(t, { lastValue: '5.200' });
  const expected = [{ code: 'missing_separator', suggestion: '7.350' }];
  assert.deepEqual((await meter.send('7350')).warnings, expected);
  assert.deepEqual((await meter.readings())[0].warnings, expected);

  const full = await addMeter({ type: 'electricity_day', lastValue: '99998', wholeDigits: 5 });
  const { warnings } = await full.refused('422 below_last', '3');
  assert.deepEqual(warnings, [{ code: 'rollover', suggestion: '100003.000' }]);
  assert.deepEqual((await full.send('100003')).warnings, []);

  const hot = await addMeter({ type: 'hot_water', lastValue: '464.25' });
  assert.deepEqual((await meter.send('467.1')).warnings, [{ code: 'swapped_meters', otherMeterId: hot.id }]);
});

test('readings come a page at a time', async (t) => {
  const { meter, resident } = await startWithMeter(t);
  for (const value of ['121', '122', '123']) await meter.send(value);
  const first = await resident.get(`${meter.path}/readings?limit=2`);
  const second = await resident.get(`${meter.path}/readings?limit=2&cursor=${first.next}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ value }) => value),
    ['123.000', '122.000', '121.000'],
  );
  assert.equal(second.next, null);
});
