import { codeFor } from '../../../testing/sms-inbox.js';
import { ANYONE, MANAGER, SIGNED_IN, STAFF } from '../callers.js';
import { of, sending } from '../calls.js';

export const routes = ({ building, home, make }) => ({
  'GET /settings': [ANYONE],
  'PATCH /settings': [MANAGER, sending({ contactText: 'Правление: подъезд 1' })],
  'POST /auth/code': [ANYONE, () => ({ body: { phone: building.newPhone() } })],
  'POST /auth/verify': [
    ANYONE,
    async () => {
      const phone = building.newPhone();
      await building.anonymous.post('/auth/code', { phone });
      return { body: { phone, code: codeFor(phone) } };
    },
  ],
  'POST /auth/sign-out': [SIGNED_IN],
  'GET /me': [SIGNED_IN],
  'DELETE /me': [SIGNED_IN],
  'GET /staff': [MANAGER],
  'PUT /staff': [MANAGER, () => ({ body: { phone: building.newPhone(), role: 'dispatcher' } })],
  'GET /entrances': [STAFF],
  'GET /reach': [STAFF],
  'GET /apartments': [STAFF],
  'DELETE /apartments/:id': [MANAGER, async () => ({ id: (await building.addApartment()).id })],
  'POST /apartments': [MANAGER, () => ({ body: { number: `${900 + make.number()}`, areaM2: 40 } })],
  'GET /apartments/:id': [STAFF, of(home)],
  'PATCH /apartments/:id': [MANAGER, () => ({ id: home.id, body: { areaM2: 61.5 } })],
  'POST /apartments/:id/residents': [
    MANAGER,
    () => ({ id: home.id, body: { phone: building.newPhone(), kind: 'tenant' } }),
  ],
  'PATCH /apartments/:id/residents/:userId': [
    MANAGER,
    async () => ({
      id: home.id,
      userId: (await building.link(home, building.newPhone())).userId,
      body: { name: 'Анна' },
    }),
  ],
  'DELETE /apartments/:id/residents/:userId': [
    MANAGER,
    async () => ({ id: home.id, userId: (await building.link(home, building.newPhone())).userId }),
  ],
});

export function events({ building, people: { neighbour, manager } }) {
  return [
    ['settings.changed', SIGNED_IN, () => manager.patch('/settings', { associationName: 'Наш дом' })],
    ['sessions.changed', [], () => building.signIn()],
    ['building.changed', STAFF, () => building.addApartment()],
    [
      'access.changed',
      ['neighbour'],
      async () => building.link(await building.addApartment(), neighbour.phone),
    ],
  ];
}
