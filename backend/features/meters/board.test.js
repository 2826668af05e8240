import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HOUR_MS } from '@ras/rules/durations';
import { startBuilding } from '../../testing/building.js';
import { advanceClock } from '../../testing/clock.js';
import { meterMaker } from '../../testing/meters.js';
import { uploadPhoto } from '../../testing/photos.js';
import { JANUARY, goTo, startWithMeter } from '../../testing/meter-building.js';

const numbers = ({ items }) => items.map(({ number }) => number);

test('the board counts and lists the missing, the suspicious and the late', async (t) => {
  const { meter, manager, addResident, addMeter, addApartment } = await startWithMeter(t);
  const [hasty, tardy] = [await addResident(), await addResident(await addApartment({ number: '10' }))];
  const [slipped, late] = [await addMeter({}, hasty), await addMeter({}, tardy)];
  await meter.send('125');
  const photoKey = await uploadPhoto(hasty);
  const suspicious = await slipped.send('1253', { photoKey });
  goTo('2027-01-27');
  await late.refused('422 window_closed', '124');
  const { reading } = await late.refused('422 window_closed', '125');

  goTo('2027-02-03');
  const board = (query) => manager.get(`/readings/board?${query}`);
  const all = await board('limit=2');
  assert.deepEqual([all.window.period, all.window.open], [JANUARY, false]);
  assert.deepEqual(all.counts, {
    all: 3,
    missing: 1,
    suspicious: 1,
    late: 1,
    disputed: 0,
    changed: 0,
    apartments: 3,
    apartmentsMissing: 1,
  });
  assert.deepEqual([numbers(all), numbers(await board(`cursor=${all.next}`))], [['1', '2'], ['10']]);
  assert.deepEqual(numbers(await board(`q=${encodeURIComponent('кв. 01')}`)), ['1', '10']);
  assert.deepEqual((await board('show=missing')).items[0].phones, [tardy.phone]);
  assert.equal((await board('show=suspicious')).items[0].meters[0].current.photoKey, photoKey);
  assert.equal((await board('show=late')).items[0].meters[0].late.id, reading.id);

  assert.equal((await manager.post(`/readings/${suspicious.id}/review`)).review, 'confirmed');
  assert.equal((await manager.post(`/readings/${reading.id}/review`)).review, 'dismissed');
  assert.deepEqual((await board('')).counts, { ...all.counts, suspicious: 0, late: 0 });
  assert.equal((await late.listed()).lastValue, '120.500');
});

test('a reading sent too soon stops being late once it is sent in time, and a typo once it is mended', async (t) => {
  const { meter, manager } = await startWithMeter(t, {}, { now: '2027-01-10T09:00:00Z' });
  const counts = async () => {
    const { missing, suspicious, late } = (await manager.get(`/readings/board?period=${JANUARY}`)).counts;
    return [missing, suspicious, late];
  };
  await meter.refused('422 window_closed', '124');
  assert.deepEqual(await counts(), [1, 0, 1]);
  goTo('2027-01-20');
  await meter.send('1253');
  assert.deepEqual(await counts(), [0, 1, 0]);
  await meter.send('125.3');
  assert.deepEqual(await counts(), [0, 0, 0]);
  assert.equal((await manager.get('/readings/board?period=2026-12-01')).counts.all, 0);
});

test('a reminder reaches only the apartments that still owe a reading when it is delivered', async (t) => {
  const { meter, resident, manager, addResident, addMeter, addApartment } = await startWithMeter(t);
  const [slow, done] = [await addResident(), await addResident()];
  await addMeter({}, slow);
  await (await addMeter({}, done)).send('125');
  await addMeter({}, { apartment: await addApartment() });
  const { seq } = await resident.get('/events');
  const reminders = async (person) =>
    (await person.get(`/events?after=${seq}`)).items.filter(({ type }) => type === 'meters.reminder');

  assert.deepEqual(await manager.post('/readings/reminders'), { reminded: 2, unreachable: 1, texts: 0 });
  const { remindedAt } = await manager.refused('429 too_often', 'POST', '/readings/reminders');
  assert.equal(remindedAt, (await manager.get('/readings/board')).remindedAt);
  await meter.send('125');
  assert.deepEqual(
    (await reminders(slow)).map(({ data }) => data),
    [{ apartmentId: slow.apartment.id, period: JANUARY, closesOn: '2027-01-25' }],
  );
  assert.deepEqual([await reminders(done), await reminders(resident)], [[], []]);

  advanceClock(HOUR_MS);
  assert.equal((await manager.post('/readings/reminders')).reminded, 1);
  goTo('2027-01-26');
  assert.deepEqual(await reminders(slow), []);
  await manager.refused('422 window_closed', 'POST', '/readings/reminders');
});

test('a resident whose reading waits for staff is not reminded, until it is turned down', async (t) => {
  const { meter, resident, manager, inbox, runJobs } = await startWithMeter(t);
  const toRemind = async () => (await manager.get('/readings/reminders')).withApp;
  const { seq } = await resident.get('/events');
  inbox.texts.length = 0;
  await manager.post('/readings/reminders', { byText: true });
  const { reading } = await meter.refused('422 below_last', '119', { disputed: true });
  await runJobs();
  const types = (await resident.get(`/events?after=${seq}`)).items.map(({ type }) => type);
  assert.deepEqual([await toRemind(), types.includes('meters.reminder'), inbox.texts], [0, false, []]);
  await manager.post(`/readings/${reading.id}/review`);
  assert.equal(await toRemind(), 1);
});

test('a late reading can still be taken after its meter went out of use', async (t) => {
  const { meter, manager } = await startWithMeter(t);
  goTo('2027-01-26');
  const { reading } = await meter.refused('422 window_closed', '125', { period: JANUARY });
  await manager.delete(meter.path);
  const board = () => manager.get(`/readings/board?period=${JANUARY}`);
  const listed = await manager.get(`/apartments/${meter.apartmentId}/meters?period=${JANUARY}`);
  assert.deepEqual([(await board()).counts.late, listed.items.length], [1, 1]);
  await meter.correct('125', { readingId: reading.id });
  assert.equal((await board()).items[0].meters[0].current.use, '4.500');
});

test('a building set up between two windows finds its meters on the board', async (t) => {
  const { manager, addResident } = await startBuilding(t);
  goTo('2027-02-06');
  await meterMaker(manager, await addResident())({});
  const { window, counts } = await manager.get('/readings/board');
  assert.deepEqual([window.period, window.open, counts.all], ['2027-02-01', false, 1]);
});

test('a reminder by text is counted first, and reaches a person once a month while they still owe', async (t) => {
  const { meter, resident, manager, addResident, addMeter, addApartment, inbox, runJobs } =
    await startWithMeter(t);
  const quick = await addResident();
  const quicksMeter = await addMeter({}, quick);
  const withoutApp = '+79005550101';
  for (const phone of [withoutApp, resident.phone]) {
    const apartment = await addApartment();
    await addMeter({}, { apartment });
    await manager.post(`/apartments/${apartment.id}/residents`, { phone, kind: 'owner' });
  }
  const { withApp, unreachable, toText } = await manager.get('/readings/reminders');
  assert.deepEqual([withApp, unreachable, toText], [3, 1, 3]);

  inbox.texts.length = 0;
  await manager.post('/readings/reminders');
  const byText = { clientId: randomUUID(), byText: true };
  const answer = await manager.post('/readings/reminders', byText);
  assert.deepEqual(
    [answer, await manager.post('/readings/reminders', byText)],
    [{ reminded: 0, unreachable: 1, texts: 3 }, answer],
  );
  await quicksMeter.send('125');
  await meter.send('125');
  await runJobs();
  advanceClock(HOUR_MS);
  assert.equal((await manager.post('/readings/reminders', { byText: true })).texts, 0);
  await runJobs();
  assert.deepEqual(inbox.texts.map(({ phone }) => phone).sort(), [resident.phone, withoutApp].sort());
  assert.match(inbox.texts[0].text, /^Передайте показания счётчиков до 25 января\./);
  assert.equal((await manager.get('/readings/reminders')).texts.sent, 2);
});
