import { say } from '../../../testing/chat.js';
import { APARTMENT, SIGNED_IN, STAFF, WITNESSES } from '../callers.js';
import { of } from '../calls.js';

export const routes = ({ home, people, earlier }) => ({
  'GET /apartments/:id/messages': [APARTMENT, of(home)],
  'GET /me/messages': [SIGNED_IN],
  'POST /messages/:id/read': [WITNESSES, of(earlier.message)],
  'GET /inbox': [STAFF],
  'GET /users/:id': [STAFF, of(people.unlinked)],
  'GET /users/:id/messages': [STAFF, of(people.unlinked)],
});

export function events({ building, home, people: { resident, unlinked, dispatcher }, earlier }) {
  const inApartment = { apartmentId: home.id, text: 'Здравствуйте' };

  const readBy = async (reader, saying) => reader.post(`/messages/${(await saying).id}/read`);
  return [
    ['message', APARTMENT, () => say(resident, inApartment)],
    ['message', ['unlinked', ...STAFF], () => say(dispatcher, { threadUserId: unlinked.id, text: 'Да' })],
    ['chat.read', APARTMENT, () => readBy(dispatcher, say(resident, inApartment))],
    ['chat.read', ['unlinked', ...STAFF], () => readBy(dispatcher, earlier.personal)],
    [
      'chat.forgotten',
      STAFF,
      async () => {
        const passerBy = await building.signIn();
        await say(passerBy, { text: 'Ошибся домом' });
        await passerBy.delete('/me');
      },
    ],
  ];
}
