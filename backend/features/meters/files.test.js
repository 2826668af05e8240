import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FEBRUARY, JANUARY, goTo, startWithMeter } from '../../testing/meter-building.js';
import { planMeters, planReadings, storeMeters, storeReadings } from './api.js';

const outcomes = (plan) => plan.map(({ outcome, code }) => code ?? outcome);

test('a register adds and fills meters, and never changes one that has been read', async (t) => {
  const { meter, manager, addMeter, addResident, context } = await startWithMeter(t);
  const [read, replaced, retired, mistaken] = [
    await addMeter(),
    await addMeter(),
    await addMeter(),
    await addMeter(),
  ];
  const foreign = await addMeter({}, await addResident());
  await read.send('125');
  await replaced.replace('121', '0');
  await manager.delete(retired.path);
  const rows = [
    { serial: String(Number(meter.serial)), location: 'Кухня' },
    { serial: read.serial, value: 9 },
    { serial: replaced.serial },
    { serial: retired.serial },
    { serial: mistaken.serial, value: 9 },
    { serial: foreign.serial, value: 9 },
    { serial: '77', value: 7 },
    { serial: '077', value: 7 },
    { serial: '78', value: null },
    { serial: '79', value: 7, date: '2027-01-21' },
    { type: 'gas', serial: '', value: 7 },
  ].map((row) => ({ apartmentId: meter.apartmentId, type: 'cold_water', value: 120_500, ...row }));
  const store = async (replace) =>
    outcomes(await context().write((tx) => storeMeters(tx, rows, { replace })));

  const planned = outcomes(await planMeters(context().db, rows));
  assert.deepEqual(planned, [
    ...['filled', 'has_readings', 'unchanged', 'retired', 'differs', 'repeated_serial'],
    ...['new', 'unchanged', 'no_value', 'date_ahead', 'new'],
  ]);
  assert.deepEqual(await store(false), planned);
  const { location, serial } = await meter.listed();
  assert.deepEqual(
    [location, serial, (await mistaken.listed()).lastValue],
    ['Кухня', meter.serial, '120.500'],
  );
  assert.ok(!(await store(true)).some((outcome) => ['new', 'filled'].includes(outcome)));
  assert.deepEqual(
    [(await mistaken.listed()).lastValue, (await read.listed()).previous.value],
    ['0.009', '120.500'],
  );
});

test('readings from a file are planned under the range rules, and replace a value only when told to', async (t) => {
  const { meter, manager, addMeter, context } = await startWithMeter(t);
  const [sent, same, low] = [await addMeter({ location: 'Кухня' }), await addMeter(), await addMeter()];
  await addMeter({ type: 'electricity_day', serial: 'E' });
  await addMeter({ type: 'electricity_night', serial: 'E' });
  await Promise.all([sent.send('124'), same.send('125')]);
  goTo('2027-01-27');
  const rows = [
    { serial: String(Number(meter.serial)), value: 1_253_000 },
    { type: 'cold_water', location: 'кухня' },
    { serial: same.serial },
    { serial: low.serial, value: 1 },
    { serial: same.serial },
    { type: 'cold_water' },
    { type: 'gas' },
    { type: 'electricity_day', isWholeDevice: true },
    { type: 'electricity_night', serial: 'E' },
  ].map((row) => ({ apartmentId: meter.apartmentId, value: 125_000, ...row }));
  const store = (replace) =>
    context().write((tx) => storeReadings(tx, { viewer: manager, period: JANUARY, replace }, rows));

  const plan = await planReadings(context().db, { period: JANUARY }, rows);
  assert.deepEqual(outcomes(plan), [
    ...['new', 'differs', 'unchanged', 'below_last', 'repeated_meter'],
    ...['ambiguous_meter', 'unknown_meter', 'ambiguous_meter', 'new'],
  ]);
  assert.deepEqual(plan[0].warnings, [{ code: 'missing_separator', suggestion: '125.300' }]);
  assert.equal((await planReadings(context().db, { period: FEBRUARY }, rows))[0].code, 'period_ahead');
  assert.equal((await meter.listed()).current, null);

  await store(false);
  assert.deepEqual(
    [(await meter.listed()).current.source, (await sent.listed()).current.value],
    ['file', '124.000'],
  );
  assert.equal((await manager.get('/readings/board')).counts.suspicious, 1);
  await store(true);
  assert.equal((await sent.listed()).current.value, '125.000');
});

test('a building that moves in after the window can load that month, if its starting values are older', async (t) => {
  const { meter, manager, addMeter, context } = await startWithMeter(t, {}, { now: '2027-01-27T09:00:00Z' });
  const fresh = await addMeter({ lastAt: '2027-01-27' });
  await meter.correct('121');
  const rows = [meter, fresh].map(({ apartmentId, serial }) => ({ apartmentId, serial, value: 125_000 }));
  const plan = await context().write((tx) => storeReadings(tx, { viewer: manager, period: JANUARY }, rows));
  assert.deepEqual([outcomes(plan), (await meter.month(JANUARY)).use], [['new', 'before_start'], '4.000']);
});
