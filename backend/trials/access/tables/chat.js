import { randomUUID } from 'node:crypto';
import { say } from '../../../testing/chat.js';
import { APARTMENT, MANAGER, SIGNED_IN, STAFF, WITNESSES } from '../callers.js';
import { of, onNew } from '../calls.js';

async function passerBy(building) {
  const person = await building.signIn();
  await say(person, { text: 'Ошибся домом' });
  return person;
}

export const routes = ({ building, home, people, earlier }) => ({
  'POST /messages': [
    APARTMENT,
    () => ({ body: { clientId: randomUUID(), apartmentId: home.id, text: 'Да' } }),
  ],
  'GET /messages/:id': [STAFF, of(earlier.message)],
  'POST /messages/:id/close': [
    STAFF,
    onNew(() => say(people.resident, { apartmentId: home.id, text: 'Спасибо' })),
  ],
  'PUT /users/:id/blocked': [MANAGER, () => ({ id: people.unlinked.id, body: { blocked: false } })],
  'GET /blocked-users': [MANAGER],
  'DELETE /users/:id/messages': [MANAGER, onNew(() => passerBy(building))],
  'GET /apartments/:id/messages': [APARTMENT, of(home)],
  'GET /me/messages': [SIGNED_IN],
  'POST /messages/:id/read': [WITNESSES, of(earlier.message)],
  'GET /inbox': [STAFF],
  'GET /users/:id': [STAFF, of(people.unlinked)],
  'GET /users/:id/messages': [STAFF, of(people.unlinked)],
});

export function events({ building, home, people: { resident, unlinked, dispatcher, manager }, earlier }) {
  const inApartment = { apartmentId: home.id, text: 'Здравствуйте' };

  const readBy = async (reader, saying) => reader.post(`/messages/${(await saying).id}/read`);
  return [
    ['message', APARTMENT, () => say(resident, inApartment)],
    ['message', ['unlinked', ...STAFF], () => say(dispatcher, { threadUserId: unlinked.id, text: 'Да' })],
    ['chat.read', APARTMENT, () => readBy(dispatcher, say(resident, inApartment))],
    ['chat.read', ['unlinked', ...STAFF], () => readBy(dispatcher, earlier.personal)],
    [
      'chat.closed',
      STAFF,
      async () => dispatcher.post(`/messages/${(await say(resident, inApartment)).id}/close`),
    ],
    ['chat.blocked', STAFF, () => manager.put(`/users/${unlinked.id}/blocked`, { blocked: false })],
    ['chat.forgotten', STAFF, async () => (await passerBy(building)).delete('/me')],
    ['chat.forgotten', ['unlinked', ...STAFF], () => manager.delete(`/users/${unlinked.id}/messages`)],
  ];
}
