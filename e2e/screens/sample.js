import { DEMO_PHONES } from '../../backend/demo/phones.js';
import { clientFor } from '../../backend/testing/client.js';
import { advanceClock } from '../../backend/testing/clock.js';
import { orderBody, payFor } from '../../backend/testing/money.js';
import { clockAt } from '../../backend/testing/server-process.js';
import { startSampleBuilding } from '../../bench/support/building.js';

const NOW = '2027-01-20T09:00:00Z';
const NEWCOMER_PHONE = '+73003000002';

/** The sample's history ends on the day it is made, so this process lives on that day while making it. */
async function startAtNow(size) {
  const clock = clockAt(NOW);
  advanceClock(Number(clock.CLOCK_SHIFT_MS));
  try {
    return await startSampleBuilding(size, clock);
  } finally {
    advanceClock(-Number(clock.CLOCK_SHIFT_MS));
  }
}

async function signInNewcomer(building) {
  const anonymous = clientFor(building.url);
  await anonymous.post('/auth/code', { phone: NEWCOMER_PHONE });
  const code = await building.process().codeFor(NEWCOMER_PHONE);
  const { token, user } = await anonymous.post('/auth/verify', { phone: NEWCOMER_PHONE, code });
  return { id: user.id, token };
}

/** The demo building in the middle of a meter window, with its `people` signed in. The caller must `close()` it. */
export async function startDemo(apartments) {
  const building = await startAtNow({ apartments, years: 1 });
  const { manager, residents } = building;
  const withPhone = (phone) => residents.find((resident) => resident.phone === phone);
  const people = {
    manager,
    resident: withPhone(DEMO_PHONES.resident),
    ownerOfTwo: withPhone(DEMO_PHONES.ownerOfTwo),
    newcomer: await signInNewcomer(building),
    visitor: null,
  };
  return {
    url: building.url,
    people,
    codeFor: (phone) => building.process().codeFor(phone),
    close: building.close,
  };
}

/** One record of each kind that a route takes by id. Adds a declined payment and a refund, which the demo lacks. */
export async function pickRecords({ manager, resident }) {
  const home = `/apartments/${resident.apartment.id}`;
  const first = async (client, path, isWanted = () => true) => (await client.get(path)).items.find(isWanted);

  const item = await first(resident, '/catalog');
  const order = await resident.post('/orders', orderBody(resident, item));
  await payFor(resident, { orderId: order.id });
  await resident.post(`/requests/${order.requestId}/status`, { status: 'cancelled' });

  const bill = await first(resident, `${home}/bills`);
  return {
    apartment: resident.apartment,
    item,
    bill,
    declined: await payFor(resident, { billId: bill.id }, 'failed'),
    meter: await first(resident, `${home}/meters`, ({ current }) => !current),
    outage: await first(resident, '/news', ({ kind }) => kind === 'outage'),
    request: await first(resident, `${home}/requests`, ({ status }) => status === 'scheduled'),
    personalThread: await first(manager, '/inbox', ({ apartmentId }) => !apartmentId),
  };
}
