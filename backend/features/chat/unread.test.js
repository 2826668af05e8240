import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startBuilding } from '../../testing/building.js';
import { say } from '../../testing/chat.js';
import { advanceClock } from '../../testing/clock.js';

const unreadOf = async (person) => (await person.get('/me')).unreadMessages;
const read = (person, message, body) => person.post(`/messages/${message.id}/read`, body);
const inboxOf = async (person) =>
  (await person.get('/inbox')).items.map((thread) => [thread.last.text, thread.unanswered, thread.unread]);

test('each resident has a read mark of their own, which never moves back', async (t) => {
  const { addResident, manager } = await startBuilding(t);
  const owner = await addResident();
  const tenant = await addResident(owner.apartment);
  const apartmentId = owner.apartment.id;
  const first = await say(manager, { apartmentId, text: 'Первое' });
  const second = await say(manager, { apartmentId, text: 'Второе' });
  await say(owner, { apartmentId, text: 'Отправлено из очереди' });
  assert.deepEqual([await unreadOf(owner), await unreadOf(tenant)], [2, 3]);

  await read(owner, first);
  const { items } = await manager.get(`/apartments/${apartmentId}/messages`);
  assert.deepEqual(
    items.map(({ readAt }) => readAt !== null),
    [false, false, true],
  );
  await read(owner, second);
  await read(owner, first);
  assert.deepEqual([await unreadOf(owner), await unreadOf(tenant)], [0, 3]);
});

test('messages from before a link are neither counted nor marked', async (t) => {
  const { addApartment, addResident, manager } = await startBuilding(t);
  const apartment = await addApartment();
  const earlier = await say(manager, { apartmentId: apartment.id, text: 'Прежнему жильцу' });
  advanceClock(1000);
  const tenant = await addResident(apartment);
  const later = await say(manager, { apartmentId: apartment.id, text: 'Новому жильцу' });
  assert.equal(await unreadOf(tenant), 1);

  await tenant.refused('404 not_found', 'POST', `/messages/${earlier.id}/read`);
  await read(tenant, later);
  assert.equal((await manager.get(`/apartments/${apartment.id}/messages`)).items[1].readAt, null);
});

test('the inbox puts unanswered threads first, and staff share its read marks', async (t) => {
  const { addResident, addStaff, signIn, manager } = await startBuilding(t);
  const [waiting, served, newcomer] = [await addResident(), await addResident(), await signIn()];
  const dispatcher = await addStaff();
  await say(waiting, { apartmentId: waiting.apartment.id, text: 'Нет света' });
  await say(waiting, { apartmentId: waiting.apartment.id, text: 'Ау' });
  await say(newcomer, { text: 'Привяжите' });
  const question = await say(served, { apartmentId: served.apartment.id, text: 'Где квитанция?' });
  assert.equal((await manager.get('/me')).unreadInbox, 3);
  await read(dispatcher, question);
  await read(manager, question);
  await say(dispatcher, { apartmentId: served.apartment.id, text: 'В ящике' });

  assert.deepEqual(await inboxOf(manager), [
    ['Привяжите', true, 1],
    ['Ау', true, 2],
    ['В ящике', false, 0],
  ]);
  assert.equal((await manager.get('/me')).unreadInbox, 2);
  const firstPage = await manager.get('/inbox?limit=2');
  assert.deepEqual(
    firstPage.items.map((thread) => thread.phone ?? thread.apartmentNumber),
    [newcomer.phone, '1'],
  );
  assert.equal((await manager.get(`/inbox?cursor=${firstPage.next}`)).items[0].id, served.apartment.id);
});

test('in their own apartment a staff member is a resident, unless they answer as staff', async (t) => {
  const { addResident, addStaff, link, manager } = await startBuilding(t);
  const [spouse, dispatcher] = [await addResident(), await addStaff()];
  const apartmentId = spouse.apartment.id;
  await link(spouse.apartment, dispatcher.phone);

  assert.equal((await say(dispatcher, { apartmentId, text: 'У нас течёт' })).fromStaff, false);
  const question = await say(spouse, { apartmentId, text: 'Когда придут?' });
  assert.equal(await unreadOf(dispatcher), 1);
  await read(dispatcher, question);
  assert.equal(await unreadOf(dispatcher), 0);
  assert.deepEqual(await inboxOf(manager), [['Когда придут?', true, 2]]);

  await read(dispatcher, question, { asStaff: true });
  assert.equal((await say(dispatcher, { apartmentId, text: 'В пять', asStaff: true })).fromStaff, true);
  assert.deepEqual(await inboxOf(manager), [['В пять', false, 0]]);
});

test('someone who becomes staff with no apartment is left with no count that they cannot clear', async (t) => {
  const { signIn, manager } = await startBuilding(t);
  const newcomer = await signIn();
  await say(manager, { threadUserId: newcomer.id, text: 'Назначаю вас диспетчером' });
  assert.equal(await unreadOf(newcomer), 1);
  await manager.put('/staff', { phone: newcomer.phone, role: 'dispatcher' });
  assert.equal(await unreadOf(newcomer), 0);
  assert.deepEqual(await inboxOf(newcomer), [['Назначаю вас диспетчером', false, 0]]);
});
