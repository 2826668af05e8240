import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { advanceClock } from '../../testing/clock.js';
import { uploadPhoto } from '../../testing/photos.js';
import { FEBRUARY, JANUARY, goTo, startWithMeter } from '../../testing/meter-building.js';

test('a meter needs a starting value, and a serial of its own within its type', async (t) => {
  const { meter, manager, addMeter } = await startWithMeter(t);
  const path = `/apartments/${meter.apartmentId}/meters`;
  await manager.refused('400 malformed', 'POST', path, { type: 'hot_water', serial: '1' });
  await manager.refused('422 invalid_value', 'POST', path, { type: 'hot_water', serial: '1', lastValue: '' });
  const twin = { type: 'cold_water', serial: ` ${meter.serial} `, lastValue: '1' };
  await manager.refused('409 meter_exists', 'POST', path, twin);
  await addMeter({ type: 'electricity_night', serial: 'E-1' });
  await addMeter({ type: 'electricity_day', serial: 'E-1' });

  const first = await manager.get(`${path}?limit=2`);
  const second = await manager.get(`${path}?cursor=${first.next}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ type }) => type),
    ['cold_water', 'electricity_day', 'electricity_night'],
  );
});

test('editing changes a meter’s details and never its value', async (t) => {
  const { meter, manager } = await startWithMeter(t);
  const details = {
    location: 'Кухня',
    wholeDigits: 6,
    decimalDigits: 2,
    verifyBy: '2030-05-01',
    serial: '007',
  };
  const changed = await manager.patch(meter.path, { ...details, lastValue: '1' });
  assert.deepEqual(changed, { ...changed, ...details, lastValue: '120.500' });
  assert.equal((await manager.patch(meter.path, { verifyBy: null })).verifyBy, null);
});

test('heat, gas and a third tariff are taken, and heat counts in Gcal unless told otherwise', async (t) => {
  const { addMeter, manager, meter } = await startWithMeter(t);
  const units = [];
  for (const fields of [
    { type: 'gas' },
    { type: 'electricity_half_peak' },
    { type: 'heat' },
    { type: 'heat', unit: 'kwh' },
  ]) {
    const added = await addMeter(fields);
    assert.deepEqual((await added.send('121.5')).warnings, []);
    units.push(added.unit);
  }
  assert.deepEqual(units, ['m3', 'kwh', 'gcal', 'kwh']);
  await manager.refused('422 wrong_unit', 'PATCH', meter.path, { unit: 'gj' });
});

test('a meter added after the window starts with the coming month, and not in the future', async (t) => {
  const { meter, manager } = await startWithMeter(t, {}, { now: '2027-01-27T09:00:00Z' });
  assert.equal(meter.firstPeriod, FEBRUARY);
  assert.equal((await manager.get(`/readings/board?period=${JANUARY}`)).counts.all, 0);
  const fields = { type: 'gas', serial: '1', lastValue: '1', lastAt: '2027-01-28' };
  await manager.refused('422 date_ahead', 'POST', `/apartments/${meter.apartmentId}/meters`, fields);
});

test('a repeated addition stores once, and an edit of changed details is refused', async (t) => {
  const { meter, manager } = await startWithMeter(t);
  const fields = { clientId: randomUUID(), type: 'gas', serial: '1', lastValue: '1' };
  const add = () => manager.post(`/apartments/${meter.apartmentId}/meters`, fields);
  assert.deepEqual(await add(), await add());
  await meter.send('125');
  await manager.patch(meter.path, { version: meter.version, location: 'Кухня' });
  await manager.refused('409 moved_on', 'PATCH', meter.path, { version: meter.version, serial: '2' });
});

test('a photo follows its value to another meter of the apartment, and can be taken off', async (t) => {
  const { meter, resident, addResident, addMeter } = await startWithMeter(t);
  const [partner, neighbour] = [await addResident(resident.apartment), await addResident()];
  const photoKey = await uploadPhoto(resident);
  await meter.send('125', { photoKey });
  await (await addMeter({}, neighbour)).refused('404 unknown_photo', '125', { photoKey });
  const hot = await addMeter({ type: 'hot_water' });
  const { id } = await hot.send('125', { photoKey }, partner);
  assert.equal((await hot.listed()).current.photoKey, photoKey);
  await partner.put(`/readings/${id}/photo`, { photoKey: null });
  assert.equal((await hot.listed()).current.photoKey, null);
});

test('a retired meter leaves the list and takes no readings', async (t) => {
  const { meter, manager } = await startWithMeter(t);
  await manager.delete(meter.path);
  assert.equal(await meter.listed(), undefined);
  await meter.refused('422 meter_retired', '125');
});

test('neighbours see nothing of a meter, and only a manager changes one', async (t) => {
  const { meter, resident, addResident, addStaff } = await startWithMeter(t);
  const photoKey = await uploadPhoto(resident);
  const reading = await meter.send('125', { photoKey });
  const neighbour = await addResident();
  const paths = [
    `/apartments/${meter.apartmentId}/meters`,
    `${meter.path}/readings`,
    `${meter.path}/history`,
  ];
  for (const path of [...paths, `/media/${photoKey}`]) await neighbour.refused('404 not_found', 'GET', path);
  await meter.refused('404 not_found', '126', {}, neighbour);
  await neighbour.refused('404 not_found', 'PUT', `/readings/${reading.id}/photo`, { photoKey });

  const dispatcher = await addStaff();
  await dispatcher.get(`/media/${photoKey}`);
  for (const person of [resident, dispatcher]) {
    for (const route of ['corrections', 'replacements']) {
      await person.refused('403 forbidden', 'POST', `${meter.path}/${route}`, { clientId: randomUUID() });
    }
    await person.refused('403 forbidden', 'DELETE', meter.path);
  }
  await resident.refused('403 forbidden', 'GET', '/readings/board');
  await resident.refused('403 forbidden', 'GET', '/readings/export');
});

test('only its sender gives a reading a photo, and only one of their own uploads', async (t) => {
  const { meter, resident, addResident } = await startWithMeter(t);
  const partner = await addResident(resident.apartment);
  const theirs = await uploadPhoto(partner);
  await meter.refused('404 unknown_photo', '125', { photoKey: theirs });
  assert.deepEqual(await meter.readings(), []);

  const path = `/readings/${(await meter.send('125')).id}/photo`;
  await partner.refused('403 forbidden', 'PUT', path, { photoKey: theirs });
  goTo('2027-01-28');
  const photoKey = await uploadPhoto(resident);
  await resident.put(path, { photoKey });
  await resident.put(path, { photoKey });
  assert.equal((await meter.listed(partner)).current.photoKey, photoKey);
  await partner.get(`/media/${photoKey}`);
});

test('a later resident sees earlier values without their authors, photos or reasons', async (t) => {
  const { meter, resident, addResident, addMeter } = await startWithMeter(t);
  const photoKey = await uploadPhoto(resident);
  await meter.send('125', { photoKey });
  const corrected = await addMeter();
  await corrected.correct('122', { reason: 'Told by the tenant' });
  advanceClock(1000);
  const newcomer = await addResident(resident.apartment);

  const seen = JSON.stringify([
    await meter.listed(newcomer),
    await meter.readings(newcomer),
    await meter.month(JANUARY, newcomer),
    await corrected.month(JANUARY, newcomer),
  ]);
  assert.match(seen, /125\.000/);
  for (const secret of [resident.id, resident.phone, photoKey, 'tenant'])
    assert.ok(!seen.includes(secret), secret);
  await newcomer.refused('404 not_found', 'GET', `/media/${photoKey}`);
});

test('a reading outlives its sender’s account, without the phone', async (t) => {
  const { meter, resident, manager } = await startWithMeter(t);
  await meter.send('125');
  const onBoard = async () => JSON.stringify(await manager.get('/readings/board')).includes(resident.phone);
  assert.ok(await onBoard());
  await resident.delete('/me');
  assert.ok(!(await onBoard()));
  const [{ value, author }] = await meter.readings(manager);
  assert.deepEqual([value, author.phone], ['125.000', null]);
});

test('a reading reaches the apartment’s other phones and the staff, and no neighbour', async (t) => {
  const { meter, resident, manager, addResident } = await startWithMeter(t);
  const [partner, neighbour] = [await addResident(resident.apartment), await addResident()];
  const sockets = [await partner.socket(), await manager.socket()];
  const { seq } = await neighbour.get('/events');
  await meter.send('125');
  for (const socket of sockets) {
    assert.deepEqual((await socket.next('meters.changed')).data, {
      apartmentId: meter.apartmentId,
      meterId: meter.id,
    });
  }
  assert.deepEqual((await neighbour.get(`/events?after=${seq}`)).items, []);
});

test('staff enter a phoned-in reading under the residents’ rules', async (t) => {
  const { meter, addStaff } = await startWithMeter(t);
  const dispatcher = await addStaff();
  await meter.refused('422 below_last', '119', {}, dispatcher);
  assert.equal((await meter.send('125', {}, dispatcher)).source, 'phone');
  const { current } = await meter.listed();
  assert.deepEqual([current.userId, current.author], [null, { role: 'staff' }]);
  goTo('2027-01-26');
  await meter.refused('422 window_closed', '126', {}, dispatcher);
});
