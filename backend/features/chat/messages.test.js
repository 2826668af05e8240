import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startBuilding } from '../../testing/building.js';
import { refusedToSay, say, textsAt } from '../../testing/chat.js';
import { setClock } from '../../testing/clock.js';
import { uploadPhoto } from '../../testing/photos.js';

const threadOf = ({ apartment }) => `/apartments/${apartment.id}/messages`;
const atHome = (person, fields) => say(person, { apartmentId: person.apartment.id, ...fields });
const messageEvents = async (person) =>
  (await person.get('/events?after=0&limit=100')).items.filter(({ type }) => type === 'message');

test('everyone in a thread gets a message once, and every repeat gets the first answer', async (t) => {
  const { addResident, addStaff, restart } = await startBuilding(t);
  const [owner, neighbour, dispatcher] = [await addResident(), await addResident(), await addStaff()];
  const tenant = await addResident(owner.apartment);
  const sockets = await Promise.all([owner, tenant, dispatcher].map((person) => person.socket()));
  const frame = { clientId: randomUUID(), text: ' Течёт кран <b>&\n🚰' };

  const [first, ...repeats] = await Promise.all([1, 2, 3].map(() => atHome(owner, frame)));
  const [own, shared, forStaff] = await Promise.all(sockets.map((socket) => socket.next('message')));
  assert.equal(first.text, frame.text);
  assert.deepEqual([...repeats, own.data, shared.data], [first, first, first, first]);
  assert.equal('senderPhone' in first, false);
  assert.deepEqual(forStaff.data, { ...first, senderPhone: owner.phone });

  await dispatcher.post(`/messages/${first.id}/read`);
  await restart();
  assert.deepEqual(await atHome(owner, { ...frame, text: 'changed' }), first);
  assert.deepEqual(await textsAt(dispatcher, threadOf(owner)), [frame.text]);
  assert.equal((await messageEvents(tenant)).length, 1);
  assert.deepEqual(await messageEvents(neighbour), []);
});

test('messages keep their order within one millisecond and when the clock steps back', async (t) => {
  const { addResident } = await startBuilding(t);
  const resident = await addResident();
  const socket = await resident.socket();
  const texts = Array.from({ length: 25 }, (_, index) => `№${index}`);
  setClock('2027-01-20T12:00:00Z');
  for (const text of texts) {
    socket.send({ type: 'message', clientId: randomUUID(), apartmentId: resident.apartment.id, text });
  }
  await socket.next('ack', ({ data }) => data.text === texts.at(-1));
  setClock('2027-01-20T11:00:00Z');
  await atHome(resident, { text: 'last' });

  const seen = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await resident.get(`${threadOf(resident)}?limit=7&cursor=${cursor}`);
    seen.push(...page.items.map(({ text }) => text));
    cursor = page.next;
  }
  assert.deepEqual(seen, [...texts, 'last'].toReversed());
});

test('a bad message is refused by name and stores nothing', async (t) => {
  const { addResident, manager } = await startBuilding(t);
  const [resident, neighbour] = [await addResident(), await addResident()];
  const good = { apartmentId: resident.apartment.id, text: 'Здравствуйте' };
  const refused = (expected, changes) => refusedToSay(expected, resident, { ...good, ...changes });

  await refused('422 empty_message', { text: ' \n' });
  assert.equal((await refused('400 too_long', { text: 'я'.repeat(4001) })).limit, 4000);
  await refused('400 malformed', { text: 'a\0b' });
  await refused('400 malformed', { clientId: 'first' });
  await refused('400 malformed', { threadUserId: resident.id });
  await refused('403 forbidden', { asStaff: true });
  await refused('404 not_found', { apartmentId: neighbour.apartment.id });
  await refused('404 not_found', { apartmentId: null, threadUserId: neighbour.id });
  await refused('404 unknown_photo', { photoKey: await uploadPhoto(neighbour) });
  await refusedToSay('400 malformed', manager, { text: 'Кому?' });
  await refusedToSay('404 not_found', manager, { text: 'Кому?', threadUserId: randomUUID() });
  assert.deepEqual((await manager.get('/inbox')).items, []);

  assert.equal((await atHome(resident, { text: '🚰'.repeat(4000) })).text.length, 8000);
});

test('a personal thread is between its owner and staff, and outlives the link', async (t) => {
  const { signIn, addResident, addStaff, link } = await startBuilding(t);
  const [newcomer, stranger, owner] = [await signIn(), await signIn(), await addResident()];
  const dispatcher = await addStaff();
  const photoKey = await uploadPhoto(newcomer);
  const question = await say(newcomer, { text: 'Я из первой', photoKey });
  assert.deepEqual([question.apartmentId, question.threadUserId], [null, newcomer.id]);

  await newcomer.refused('403 not_linked', 'GET', threadOf(owner));
  await say(dispatcher, { threadUserId: newcomer.id, text: 'Привязали' });
  await link(owner.apartment, newcomer.phone);

  assert.deepEqual(await textsAt(newcomer, '/me/messages'), ['Привязали', 'Я из первой']);
  assert.deepEqual((await newcomer.get('/me')).chats, [
    { apartmentId: owner.apartment.id, threadUserId: null, unread: 0, empty: true },
    { apartmentId: null, threadUserId: newcomer.id, unread: 1, empty: false },
  ]);
  assert.equal((await dispatcher.request('GET', `/media/${photoKey}`)).status, 200);
  assert.deepEqual((await dispatcher.get(`/users/${newcomer.id}`)).apartments, [
    { id: owner.apartment.id, number: '1', kind: 'owner' },
  ]);
  for (const other of [stranger, owner]) {
    assert.deepEqual([await textsAt(other, '/me/messages'), await messageEvents(other)], [[], []]);
    await other.refused('404 not_found', 'GET', `/media/${photoKey}`);
    await other.refused('404 not_found', 'POST', `/messages/${question.id}/read`);
    for (const path of ['/inbox', `/users/${newcomer.id}`, `/users/${newcomer.id}/messages`]) {
      await other.refused('403 forbidden', 'GET', path);
    }
  }
});

test('deleting an account removes its personal thread and leaves no phone', async (t) => {
  const { signIn, addApartment, link, manager, context } = await startBuilding(t);
  const person = { ...(await signIn()), apartment: await addApartment() };
  const photoKey = await uploadPhoto(person);
  await say(person, { text: `Мой номер ${person.phone}`, photoKey });
  await say(manager, { threadUserId: person.id, text: `Привязываю ${person.phone}` });
  await link(person.apartment, person.phone);
  await atHome(person, { text: 'Спасибо' });
  await person.delete('/me');

  const [kept] = (await manager.get(threadOf(person))).items;
  assert.deepEqual([kept.text, kept.senderPhone], ['Спасибо', null]);
  assert.deepEqual(
    (await manager.get('/inbox')).items.map(({ id }) => id),
    [person.apartment.id],
  );
  assert.equal((await messageEvents(manager)).length, 1);
  await manager.refused('404 not_found', 'GET', `/users/${person.id}/messages`);
  await manager.refused('404 not_found', 'GET', `/media/${photoKey}`);
  await refusedToSay('404 not_found', manager, { threadUserId: person.id, text: 'Вы здесь?' });
  for (const table of ['chatMessages', 'chatThreads', 'receipts', 'events']) {
    const rows = await context().db.selectFrom(table).selectAll().execute();
    assert.equal(JSON.stringify(rows).includes(person.phone), false, table);
  }
});
