import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { addMonths } from '@ras/rules/calendar';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@ras/rules/durations';
import { instant } from '../../platform/time.js';
import { startBuilding } from '../../testing/building.js';
import { say } from '../../testing/chat.js';
import { advanceClock } from '../../testing/clock.js';
import { meterMaker } from '../../testing/meters.js';
import { STAND_IN, issueBill, orderBody, payFor } from '../../testing/money.js';
import { postAs } from '../../testing/news.js';
import { uploadPhoto } from '../../testing/photos.js';
import { addRequest, addSlot, finishRequest } from '../../testing/requests.js';
import { APARTMENT, HOUSEHOLD, MANAGER, STAFF, WITNESSES } from './callers.js';

export const pageTokenOf = ({ url }) => new URL(url).pathname.split('/').at(-1);

/** Each call makes a new thing in the resident's apartment, for steps that use one up. */
export function makersFor(building, { resident, manager }) {
  let made = 0;
  const make = {
    number: () => ++made,
    visitTime: () => instant(Date.now() + 2 * DAY_MS + ++made * HOUR_MS),
    meter: meterMaker(manager, resident),
    bill: () => issueBill(building, resident.apartment, { month: addMonths('2026-12-01', -++made) }),
    post: (fields) => postAs(manager, `Объявление ${++made}`, fields),
    slot: () => addSlot(manager, make.visitTime()),
    item: () => manager.post('/catalog', { title: `Уборка ${++made}`, priceKop: 150_000 }),
    order: async (buyer = resident, fields) =>
      buyer.post('/orders', orderBody(buyer, await make.item(), fields)),
    payment: async (payer = resident) => payer.post('/payments', { billId: (await make.bill()).id }),
    // A payment page shows what it is for to whoever has its address, so these are a further apartment's.
    async pageToken() {
      const payer = await building.addResident();
      const billId = (await issueBill(building, payer.apartment)).id;
      return pageTokenOf(await payer.post('/payments', { billId }));
    },
    async refund() {
      const order = await make.order();
      await payFor(resident, { orderId: order.id });
      await resident.post(`/requests/${order.requestId}/status`, { status: 'cancelled' });
      return (await manager.get('/refunds')).items[0];
    },
  };
  return make;
}

async function earlierThings({ former, unlinked, manager }, make) {
  const photos = {};
  const photoBy = async (person, name) => (photos[name] = await uploadPhoto(person));
  const apartmentId = former.apartment.id;
  const meter = await make.meter({ serial: 'SERIAL-OF-THE-APARTMENT' });
  const request = await addRequest(former, {
    description: 'earlier request',
    photoKeys: [await photoBy(former, 'request')],
  });
  await finishRequest(manager, request);
  await former.post('/ratings', { stars: 2, comment: 'earlier rating', requestId: request.id });
  await photoBy(former, 'unattached');
  const postWith = async (name, fields) => make.post({ imageKey: await photoBy(manager, name), ...fields });
  return {
    photos,
    meter,
    request,
    bill: await make.bill(),
    order: await make.order(former, { comment: 'earlier order' }),
    payment: await make.payment(former),
    reading: await meter.send('125.000', { photoKey: await photoBy(former, 'reading') }, former),
    message: await say(former, {
      apartmentId,
      text: 'earlier message',
      photoKey: await photoBy(former, 'message'),
    }),
    personal: await say(unlinked, {
      text: 'personal message',
      photoKey: await photoBy(unlinked, 'personal'),
    }),
    post: await postWith('post'),
    entrancePost: await postWith('entrancePost', { body: 'for one entrance', entrances: [1] }),
    scheduledPost: await postWith('scheduledPost', {
      body: 'not published yet',
      publishAt: instant(Date.now() + 20 * DAY_MS),
    }),
  };
}

/** Pairs of a value and the only callers in whose answers it may appear. */
function secretsOf(people, earlier) {
  const { former, resident, unlinked, neighbour } = people;
  const phones = Object.entries(people).flatMap(([name, { phone }]) => {
    // People who live together see who sent a reading.
    const housemates = name === 'former' ? ['resident'] : HOUSEHOLD.includes(name) ? HOUSEHOLD : [];
    return phone ? [[phone, [name, ...housemates, ...STAFF]]] : [];
  });
  const fromBeforeTheLink = ['earlier request', 'earlier order', 'earlier message', earlier.photos.reading];
  return [
    ...phones,
    ...Object.values(people).flatMap(({ token }) => (token ? [[token, []]] : [])),
    ...fromBeforeTheLink.map((value) => [value, WITNESSES]),
    [former.id, ['former', ...WITNESSES]],
    [unlinked.id, ['unlinked', ...STAFF]],
    [resident.id, APARTMENT],
    [resident.apartment.id, APARTMENT],
    [resident.apartment.accountNo, APARTMENT],
    [neighbour.apartment.id, ['neighbour', ...STAFF]],
    ['SERIAL-OF-THE-APARTMENT', APARTMENT],
    ['for one entrance', APARTMENT],
    ['personal message', ['unlinked', ...STAFF]],
    ['earlier rating', MANAGER],
    ['not published yet', MANAGER],
    [earlier.payment.url, []],
  ];
}

/** A building with one caller of each kind, and one real thing of each kind in the resident's apartment. */
export async function startScene(t) {
  const building = await startBuilding(t, { env: STAND_IN });
  const home = await building.addApartment({ entrance: 1, accountNo: 'ACCOUNT-OF-THE-APARTMENT' });
  const people = {
    signedOut: building.anonymous,
    unlinked: await building.signIn(),
    neighbour: await building.addResident(await building.addApartment({ entrance: 2 })),
    former: await building.addResident(home),
    resident: await building.addResident(home),
    dispatcher: await building.addStaff('dispatcher'),
    manager: await building.addStaff('manager'),
  };
  const make = makersFor(building, people);
  const earlier = await earlierThings(people, make);
  advanceClock(SECOND_MS);
  await building.unlink(home, people.former);
  people.newcomer = await building.addResident(home);
  const secrets = secretsOf(people, earlier);

  return {
    building,
    home,
    people,
    make,
    earlier,
    withId: (fields) => ({ clientId: randomUUID(), ...fields }),

    assertNoLeak(caller, answer, where) {
      const text = Buffer.isBuffer(answer) ? answer.toString() : JSON.stringify(answer);
      const leaked = secrets.filter(([value, readers]) => !readers.includes(caller) && text.includes(value));
      assert.deepEqual(leaked, [], `${where} gave ${caller} someone else's data: ${text}`);
    },
  };
}
