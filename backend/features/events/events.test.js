import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@ras/rules/durations';
import { to } from '../../platform/events/audiences.js';
import { newestSeq, publish, restartEvents } from '../../platform/events/log.js';
import { startBuilding } from '../../testing/building.js';
import { advanceClock } from '../../testing/clock.js';
import { openSocket } from '../../testing/socket.js';

const announce = (building, audience, label) =>
  building.context().write((tx) => publish(tx, audience, 'note', { label }).then(() => newestSeq(tx)));
const labelsOf = (events) => events.filter(({ type }) => type === 'note').map(({ data }) => data.label);

test('each audience reaches its people and no others, by socket and by cursor alike', async (t) => {
  const building = await startBuilding(t);
  const [resident, neighbour, stranger] = [
    await building.addResident(),
    await building.addResident(),
    await building.signIn(),
  ];
  const expected = new Map([
    [resident, ['members', 'apartment', 'household', 'everyone']],
    [neighbour, ['members', 'everyone']],
    [stranger, ['user', 'thread', 'everyone']],
    [building.manager, ['members', 'staff', 'apartment', 'thread', 'everyone']],
  ]);
  const sockets = new Map();
  for (const person of expected.keys()) sockets.set(person, await person.socket());
  const audiences = {
    members: to.members,
    staff: to.staff,
    apartment: to.apartment(resident.apartment.id),
    household: to.residentsOf(resident.apartment.id),
    user: to.user(stranger.id),
    thread: to.userAndStaff(stranger.id),
    servers: to.servers,
    everyone: to.everyone,
  };
  for (const [label, audience] of Object.entries(audiences)) await announce(building, audience, label);

  for (const [person, labels] of expected) {
    await sockets.get(person).next('note', ({ data }) => data.label === 'everyone');
    assert.deepEqual(labelsOf(sockets.get(person).frames), labels);
    assert.deepEqual(labelsOf((await person.get('/events?after=0')).items), labels);
  }
});

test('a socket that joins while events pour in gets each once and in order', async (t) => {
  const building = await startBuilding(t);
  const resident = await building.addResident();
  const { seq } = await resident.get('/events');
  const labels = Array.from({ length: 300 }, (_, index) => index);
  let joining;
  for (const label of labels) {
    await announce(building, to.members, label);
    if (label === 120) joining = resident.socket({ after: seq });
  }
  const socket = await joining;
  await socket.next('note', ({ data }) => data.label === 299);
  assert.deepEqual(labelsOf(socket.frames), labels);

  const paged = [];
  for (let next = seq; next !== null;) {
    const page = await resident.get(`/events?after=${next}`);
    paged.push(...labelsOf(page.items));
    next = page.next;
  }
  assert.deepEqual(paged, labels);
});

test('unlinking cuts an open socket from the apartment at once', async (t) => {
  const building = await startBuilding(t);
  const resident = await building.addResident();
  const socket = await resident.socket();
  await building.unlink(resident.apartment, resident);
  await announce(building, to.apartment(resident.apartment.id), 'apartment');
  await announce(building, to.members, 'members');
  await announce(building, to.everyone, 'everyone');
  await socket.next('note', ({ data }) => data.label === 'everyone');
  assert.deepEqual(labelsOf(socket.frames), ['everyone']);
});

test('a cursor that is too old, or from before a restore, is answered with a reset', async (t) => {
  const building = await startBuilding(t);
  const { manager } = building;
  const old = await announce(building, to.staff, 'old');
  await announce(building, to.staff, 'missed');
  advanceClock(31 * DAY_MS);
  const recent = await announce(building, to.staff, 'recent');
  await building.runJobs();
  assert.equal((await manager.socket({ after: old })).ready.reset, true);
  assert.equal((await manager.get(`/events?after=${recent - 1}`)).reset, false);

  await building.context().write(restartEvents);
  for (const after of [recent, recent + 5000])
    assert.equal((await manager.get(`/events?after=${after}`)).reset, true);
  assert.ok((await announce(building, to.staff, 'restored')) > recent + 5000);
});

test('a bad token closes the socket, and a bad frame gets an error', async (t) => {
  const { url, manager } = await startBuilding(t);
  const stranger = await openSocket(url);
  stranger.send({ type: 'hello', token: `${manager.id}.${'a'.repeat(43)}` });
  assert.deepEqual([await stranger.closed, stranger.frames], [4401, []]);

  const socket = await manager.socket();
  socket.raw.send('not json');
  assert.equal((await socket.next('error')).error.code, 'malformed');
  socket.send({ type: 'ping' });
  assert.equal(new Date((await socket.next('pong')).now).getUTCFullYear(), 2027);
});
