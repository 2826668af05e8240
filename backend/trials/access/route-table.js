import { HOUR_MS } from '@ras/rules/durations';
import { instant } from '../../platform/time.js';
import { fileForm } from '../../testing/client.js';
import { advanceClock } from '../../testing/clock.js';
import { orderBody } from '../../testing/money.js';
import { plainImage, uploadPhoto } from '../../testing/photos.js';
import { addRequest, requestBody } from '../../testing/requests.js';
import { codeFor } from '../../testing/sms-inbox.js';
import { ANYONE, APARTMENT, MANAGER, MEMBERS, SIGNED_IN, STAFF, WITNESSES } from './callers.js';

// Each row is `[who may, call]`, written from the specification and not from the route's declaration.
// `call(person, name)` arranges a valid call, and gives its path parameters, `query` and `body`.
const of = (thing) => () => ({ id: thing.id });
const sending = (body) => () => ({ body });
const onNew = (makeThing, bodyOf) => async (person) => ({
  id: (await makeThing()).id,
  body: await bodyOf?.(person),
});

const buildingRows = ({ building, home, make, earlier }) => ({
  'GET /health': [ANYONE],
  'GET /openapi.json': [ANYONE],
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
  'GET /events': [SIGNED_IN, () => ({ query: { after: 0 } })],
  'GET /staff': [MANAGER],
  'PUT /staff': [MANAGER, () => ({ body: { phone: building.newPhone(), role: 'dispatcher' } })],
  'GET /entrances': [STAFF],
  'GET /apartments': [STAFF],
  'POST /apartments': [MANAGER, () => ({ body: { number: `${900 + make.number()}`, areaM2: 40 } })],
  'GET /apartments/:id': [STAFF, of(home)],
  'PATCH /apartments/:id': [MANAGER, () => ({ id: home.id, body: { areaM2: 61.5 } })],
  'POST /apartments/:id/residents': [
    MANAGER,
    () => ({ id: home.id, body: { phone: building.newPhone(), kind: 'tenant' } }),
  ],
  'DELETE /apartments/:id/residents/:userId': [
    MANAGER,
    async () => ({ id: home.id, userId: (await building.link(home, building.newPhone())).userId }),
  ],
  'POST /imports/register': [MANAGER, sending(fileForm('apartment,area\n800,31.5'))],
  'POST /imports/bills': [MANAGER, sending(fileForm(`${home.number},2027-01,water,84050`))],
  'POST /media': [SIGNED_IN, async () => ({ body: fileForm(await plainImage().jpeg().toBuffer()) })],
  'GET /media/:key': [WITNESSES, () => ({ key: earlier.photos.message })],
});

const newsRows = ({ make, earlier, withId }) => ({
  'GET /news': [MEMBERS],
  'GET /news/unread': [MEMBERS],
  'GET /news/:id': [APARTMENT, of(earlier.entrancePost)],
  'POST /news/:id/read': [APARTMENT, of(earlier.entrancePost)],
  'POST /news/read-all': [MEMBERS],
  'POST /news': [MANAGER, () => ({ body: withId({ title: 'Собрание', body: 'В субботу во дворе.' }) })],
  'PATCH /news/:id': [MANAGER, onNew(make.post, () => ({ pinned: true, notify: true }))],
  'DELETE /news/:id': [MANAGER, onNew(make.post)],
  'POST /news/:id/updates': [
    MANAGER,
    onNew(
      () =>
        make.post({ kind: 'outage', service: 'hot_water', startsAt: instant(), endsAt: make.visitTime() }),
      () => withId({ text: 'Вода будет к вечеру.' }),
    ),
  ],
  'GET /news/managed': [MANAGER],
  'GET /news/audience': [MANAGER],
  'GET /news/:id/reach': [MANAGER, of(earlier.post)],
});

const meterRows = ({ home, people, make, earlier, withId }) => ({
  'GET /apartments/:id/meters': [APARTMENT, of(home)],
  'GET /meters/:id/readings': [APARTMENT, of(earlier.meter)],
  'GET /meters/:id/history': [APARTMENT, of(earlier.meter)],
  'POST /meters/:id/readings': [APARTMENT, onNew(make.meter, () => withId({ value: '125.000' }))],
  'PUT /readings/:id/photo': [
    APARTMENT,
    async (person, name) => {
      const sender = APARTMENT.includes(name) ? person : people.resident;
      const { id } = await (await make.meter()).send('125.000', {}, sender);
      return { id, body: { photoKey: await uploadPhoto(person.token ? person : sender) } };
    },
  ],
  'POST /apartments/:id/meters': [
    MANAGER,
    () => ({ id: home.id, body: { type: 'hot_water', serial: `HW-${make.number()}`, lastValue: '7.000' } }),
  ],
  'PATCH /meters/:id': [MANAGER, onNew(make.meter, () => ({ location: 'Кухня' }))],
  'DELETE /meters/:id': [MANAGER, onNew(make.meter)],
  'POST /meters/:id/corrections': [MANAGER, onNew(make.meter, () => withId({ value: '121', reason: 'Акт' }))],
  'POST /meters/:id/replacements': [
    MANAGER,
    onNew(make.meter, () => withId({ finalValue: '122', firstValue: '0', serial: `N-${make.number()}` })),
  ],
  'POST /replacements/:id/corrections': [
    MANAGER,
    onNew(
      async () => (await make.meter()).replace('122', '0', { serial: `N-${make.number()}` }),
      () => withId({ finalValue: '123', firstValue: '1' }),
    ),
  ],
  'GET /readings/board': [STAFF],
  'GET /readings/export': [STAFF, () => ({ query: { format: 'csv' } })],
  'POST /readings/:id/review': [STAFF, of(earlier.reading)],
  // Residents can be reminded once an hour.
  'POST /readings/reminders': [STAFF, () => advanceClock(HOUR_MS)],
});

function moneyRows({ home, people, make, earlier }) {
  return {
    'GET /apartments/:id/bills': [APARTMENT, of(home)],
    'GET /apartments/:id/balance': [APARTMENT, of(home)],
    'GET /apartments/:id/expenses': [APARTMENT, of(home)],
    'GET /bills/:id': [APARTMENT, of(earlier.bill)],
    'POST /payments': [APARTMENT, async () => ({ body: { billId: (await make.bill()).id } })],
    'GET /payments/:id': [WITNESSES, of(earlier.payment)],
    'GET /payments/return': [ANYONE],
    // Only the provider can make one, whoever is signed in.
    'POST /payments/confirmations': [[], sending({ status: 'succeeded' })],
    'GET /stand-in/:token': [ANYONE, async () => ({ token: await make.pageToken() })],
    'POST /stand-in/:token': [
      ANYONE,
      async () => ({ token: await make.pageToken(), body: { outcome: 'succeeded' } }),
    ],
    'GET /refunds': [MANAGER],
    'POST /refunds/:id/returned': [MANAGER, onNew(make.refund)],
    'GET /catalog': [MEMBERS],
    'POST /catalog': [MANAGER, sending({ title: 'Мытьё окон', priceKop: 90_000 })],
    'PATCH /catalog/:id': [MANAGER, onNew(make.item, () => ({ priceKop: 95_000 }))],
    'POST /orders': [APARTMENT, async () => ({ body: orderBody(people.resident, await make.item()) })],
    'GET /orders/:id': [WITNESSES, of(earlier.order)],
  };
}

function requestRows({ home, people: { resident }, make, earlier }) {
  const newRequest = () => addRequest(resident);
  const slotKind = { category: 'plumbing', capacity: 2 };
  return {
    'GET /requests': [STAFF],
    'GET /apartments/:id/requests': [APARTMENT, of(home)],
    'POST /requests': [APARTMENT, () => ({ body: requestBody(resident) })],
    'GET /requests/:id': [WITNESSES, of(earlier.request)],
    'POST /requests/:id/status': [APARTMENT, onNew(newRequest, () => ({ status: 'cancelled' }))],
    'PUT /requests/:id/slot': [STAFF, onNew(newRequest, async () => ({ slotId: (await make.slot()).id }))],
    'GET /slots': [MEMBERS],
    'GET /slots/week': [STAFF, () => ({ query: { from: '2027-01-18' } })],
    'POST /slots': [
      STAFF,
      () => {
        const start = make.visitTime();
        return { body: { start, end: instant(Date.parse(start) + HOUR_MS), ...slotKind } };
      },
    ],
    'POST /slots/series': [
      STAFF,
      sending({
        dates: ['2027-02-10'],
        times: [{ from: '09:00', until: '11:00' }],
        categories: ['electrical'],
        capacity: 1,
      }),
    ],
    'DELETE /slots/:id': [STAFF, onNew(make.slot)],
    'POST /ratings': [MEMBERS, sending({ stars: 4 })],
    'GET /me/rating': [MEMBERS],
    'GET /ratings': [MANAGER],
    'GET /ratings/summary': [MANAGER],
  };
}

const chatRows = ({ home, people, earlier }) => ({
  'GET /apartments/:id/messages': [APARTMENT, of(home)],
  'GET /me/messages': [SIGNED_IN],
  'POST /messages/:id/read': [WITNESSES, of(earlier.message)],
  'GET /inbox': [STAFF],
  'GET /users/:id': [STAFF, of(people.unlinked)],
  'GET /users/:id/messages': [STAFF, of(people.unlinked)],
});

export const ENDS_THE_SESSION = ['POST /auth/sign-out', 'DELETE /me'];

export const routeTable = (scene) =>
  Object.assign(
    {},
    ...[buildingRows, newsRows, meterRows, moneyRows, requestRows, chatRows].map((rows) => rows(scene)),
  );
