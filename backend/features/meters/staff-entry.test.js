import assert from 'node:assert/strict';
import { test } from 'node:test';
import { takesReading } from '@ras/rules/meter';
import { FEBRUARY, JANUARY, goTo, startWithMeter } from '../../testing/meter-building.js';
import { storeClosingReadings } from './api.js';

const january = { period: JANUARY };

test('until the next window opens, staff fill the closed month’s gaps and can retype their own', async (t) => {
  const { meter, addStaff, addMeter } = await startWithMeter(t);
  const [dispatcher, sent, forgotten] = [await addStaff(), await addMeter(), await addMeter()];
  await sent.send('124');
  goTo('2027-02-14');
  await meter.refused('422 window_closed', '125', january);
  await meter.refused('422 below_last', '119', january, dispatcher);
  await meter.send('152', january, dispatcher);
  const { source, date, use } = await meter.send('125', january, dispatcher);
  assert.deepEqual([source, date, use], ['paper', '2027-01-25', '4.500']);
  await sent.refused('422 window_closed', '125', january, dispatcher);
  goTo('2027-02-15');
  await forgotten.refused('422 window_closed', '125', january, dispatcher);
});

test('a manager fills an earlier month, between the values around it', async (t) => {
  const { meter, manager } = await startWithMeter(t);
  goTo('2027-02-20');
  await meter.send('130');
  await meter.refused('422 above_next', '131', january, manager);
  await meter.send('125', january, manager);
  assert.deepEqual([(await meter.month(JANUARY)).use, (await meter.month(FEBRUARY)).use], ['4.500', '5.000']);
  const { items } = await manager.get(`/apartments/${meter.apartmentId}/meters?period=${JANUARY}`);
  assert.deepEqual([items[0].current.value, items[0].later[0].period], ['125.000', FEBRUARY]);
});

test('after a late replacement, the closed month takes only the old device’s value', async (t) => {
  const { meter, manager } = await startWithMeter(t, { lastValue: '500' });
  goTo('2027-01-27');
  await meter.replace('505', '0');
  assert.deepEqual((await meter.listed()).device, { serial: meter.serial, generation: 0 });
  assert.equal((await meter.refused('422 window_closed', '0.4', { generation: 1 })).reading, undefined);
  await meter.refused('422 meter_replaced', '0.4', { generation: 1 }, manager);
  await meter.send('503', { generation: 0 }, manager);

  await meter.correct('0.4');
  assert.deepEqual([(await meter.month(JANUARY)).use, (await meter.month(FEBRUARY)).use], ['3.000', '2.400']);
  goTo('2027-02-20');
  assert.equal((await meter.listed()).current, null, 'February is still asked for');
});

test('when the window is then extended, the new device is not asked for, and is taken if sent', async (t) => {
  const { meter, manager } = await startWithMeter(t, { lastValue: '500' });
  await meter.send('503');
  goTo('2027-01-27');
  await meter.replace('505', '0');
  await manager.patch('/settings', { meterWindowEnd: 30 });
  assert.equal(takesReading(await meter.listed(), JANUARY), false);
  assert.equal((await meter.send('0.4', { generation: 1 })).use, '5.400');
  assert.deepEqual([(await meter.month(JANUARY)).use, (await meter.listed()).later], ['5.400', []]);
});

test('a final value below the month’s reading is asked about first', async (t) => {
  const { meter, manager } = await startWithMeter(t);
  await meter.send('127');
  const fields = { finalValue: '125', firstValue: '0', serial: 'N' };
  const error = await manager.refused('409 below_reading', 'POST', `${meter.path}/replacements`, fields);
  assert.equal(error.reading, '127.000');
  await meter.replace('125', '0', { belowReading: true });
  assert.equal((await meter.month(JANUARY)).use, '4.500');
});

test('a slip in correcting last month makes both months suspicious until it is mended', async (t) => {
  const { meter, manager } = await startWithMeter(t);
  await meter.send('125.3');
  goTo('2027-02-20');
  await meter.send('130');
  const suspicious = async (period) =>
    (await manager.get(`/readings/board?period=${period}`)).counts.suspicious;
  await meter.correct('12.53', january);
  assert.deepEqual([await suspicious(JANUARY), await suspicious(FEBRUARY)], [1, 1]);
  await meter.correct('125.3', january);
  assert.deepEqual([await suspicious(JANUARY), await suspicious(FEBRUARY)], [0, 0]);
});

test('a correction left open does not land on a device that has replaced its own', async (t) => {
  const { meter, manager } = await startWithMeter(t);
  await meter.replace('123', '0');
  const fields = { value: '122', reason: 'Seen', version: meter.valuesVersion, ...january };
  await manager.refused('409 moved_on', 'POST', `${meter.path}/corrections`, fields);
});

test('closing readings bind the new owner, who is still asked for the month', async (t) => {
  const { meter, manager, context, addMeter, addResident } = await startWithMeter(t);
  const close = (meterId, value) =>
    context().write((tx) =>
      storeClosingReadings(tx, { viewer: manager, apartmentId: meter.apartmentId }, [{ meterId, value }]),
    );
  await assert.rejects(close(meter.id, '119'), {
    code: 'below_last',
    details: { previous: '120.500', meterId: meter.id },
  });
  await assert.rejects(close((await addMeter({}, await addResident())).id, '125'), { status: 404 });
  await close(meter.id, '123,4');
  assert.equal((await meter.listed()).current, null);
  await meter.refused('422 below_last', '123');
  assert.equal((await meter.send('125')).use, '4.500');
  assert.match((await manager.get('/readings/export?format=csv')).toString(), /Смена собственника на 123,4/);
});
