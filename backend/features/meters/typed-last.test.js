import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HOUR_MS } from '@ras/rules/durations';
import { advanceClock } from '../../testing/clock.js';
import { FEBRUARY, JANUARY, goTo, startWithMeter } from '../../testing/meter-building.js';
import { uploadPhoto } from '../../testing/photos.js';

function typedAnHourAgo() {
  const enteredAt = new Date().toISOString();
  advanceClock(HOUR_MS);
  return { enteredAt, period: JANUARY };
}

test('a value typed offline gives way to a later one, and is kept in the history', async (t) => {
  const { meter, resident, addResident } = await startWithMeter(t);
  const offline = { ...typedAnHourAgo(), clientId: randomUUID() };
  await meter.send('127.4', {}, await addResident(resident.apartment));

  const error = await meter.refused('422 superseded', '126', offline);
  assert.deepEqual([error.current.value, error.reading.rejectReason], ['127.400', 'superseded']);
  assert.deepEqual(await meter.refused('422 superseded', '126', offline), error);
  const { current, waiting } = await meter.listed();
  assert.deepEqual([current.value, waiting, (await meter.readings()).length], ['127.400', null, 2]);
});

test('it gives way to a correction too, and after the window does not wait on the board', async (t) => {
  const { meter, manager } = await startWithMeter(t);
  const offline = typedAnHourAgo();
  await meter.correct('125');
  goTo('2027-01-27');
  const { reading } = await meter.refused('422 superseded', '126', offline);
  assert.equal((await manager.get('/readings/board')).counts.late, 0);
  const take = { value: '126', reason: 'Late', readingId: reading.id };
  await manager.refused('409 already_done', 'POST', `${meter.path}/corrections`, take);
});

test('of two late readings the one typed last waits, whichever came last', async (t) => {
  const { meter } = await startWithMeter(t);
  const [first, second] = [typedAnHourAgo(), typedAnHourAgo()];
  goTo('2027-01-27');
  await meter.refused('422 window_closed', '127', second);
  await meter.refused('422 window_closed', '126', first);
  assert.equal((await meter.listed()).waiting.value, '127.000');
});

test('a phone whose clock is ahead does not lock the others out', async (t) => {
  const { meter } = await startWithMeter(t);
  await meter.send('126', { enteredAt: '2030-01-01T00:00:00Z' });
  advanceClock(1000);
  await meter.send('127', typedAnHourAgo());
  assert.equal((await meter.listed()).current.value, '127.000');
});

test('what was stored while the server’s clock ran months ahead stops nothing', async (t) => {
  const { meter, manager, addMeter } = await startWithMeter(t);
  goTo('2027-09-20');
  await meter.send('160');
  const added = await addMeter();
  await manager.post('/readings/reminders');
  goTo('2027-01-21');
  assert.deepEqual(
    [(await meter.listed()).current, (await manager.get('/readings/board')).counts.missing],
    [null, 2],
  );
  for (const one of [meter, added]) await one.send('125', { enteredAt: new Date().toISOString() });
  goTo('2027-02-20');
  for (const one of [meter, added]) assert.equal((await one.month(JANUARY)).use, '4.500');
});

test('a true value below last month’s slip waits with its photo, and is settled in one step', async (t) => {
  const { meter, manager, resident } = await startWithMeter(t);
  await meter.send('130.5');
  goTo('2027-02-20');
  const plain = await meter.refused('422 below_last', '128.3');
  assert.deepEqual([plain.warnings, plain.reading], [[], undefined]);

  const photoKey = await uploadPhoto(resident);
  const { reading } = await meter.refused('422 below_last', '128.3', { disputed: true, photoKey });
  const { counts, items } = await manager.get('/readings/board?show=disputed');
  assert.deepEqual([counts.disputed, counts.late, counts.missing], [1, 0, 1]);
  assert.equal(items[0].meters[0].waiting.photoKey, photoKey);

  await meter.correct(reading.value, { readingId: reading.id });
  const { period, current, waiting } = await meter.listed();
  assert.deepEqual([period, current.use, current.photoKey, waiting], [FEBRUARY, '-2.200', photoKey, null]);
  const after = (await manager.get('/readings/board')).counts;
  assert.deepEqual([after.disputed, after.suspicious], [0, 1]);
  await manager.refused('409 already_done', 'POST', `/readings/${reading.id}/review`);
});

test('a disputed value that is in range by the time it arrives is simply accepted', async (t) => {
  const { meter } = await startWithMeter(t);
  assert.equal((await meter.send('125', { disputed: true })).status, 'accepted');
});

test('readings stay sent when their window is moved to later days', async (t) => {
  const { meter, manager } = await startWithMeter(t, {}, { now: '2026-12-20T09:00:00Z' });
  goTo('2027-01-20');
  await meter.send('125');
  await manager.patch('/settings', { meterWindowStart: 23, meterWindowEnd: 28 });
  const { period, current } = await meter.listed();
  assert.deepEqual([period, current.value], [JANUARY, '125.000']);
  const { window, counts } = await manager.get('/readings/board');
  assert.deepEqual([window.period, counts.missing], [JANUARY, 0]);
});
