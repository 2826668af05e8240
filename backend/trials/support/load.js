import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { addMonths } from '@ras/rules/calendar';
import { formatReading } from '@ras/rules/reading';
import { fileForm } from '../../testing/client.js';
import { meterMaker } from '../../testing/meters.js';
import { orderBody } from '../../testing/money.js';
import { plainImage } from '../../testing/photos.js';
import { follow } from './follower.js';
import { eventually } from './patience.js';

const HOUSEHOLDS = 3;
const BILLS_EACH = 60;
const MOST_STEPS = 20_000;
const PAUSE_MS = 10;

async function addHousehold({ url, manager, addResident }) {
  const resident = await addResident();
  const { id, number } = resident.apartment;
  const months = Array.from({ length: BILLS_EACH }, (_, back) => addMonths('2026-12-01', -back));
  await manager.upload('/imports/bills', months.map((month) => `${number},${month},water,84050`).join('\n'));
  return {
    resident,
    meter: await meterMaker(manager, resident)(),
    unpaid: (await resident.get(`/apartments/${id}/bills?limit=${BILLS_EACH}`)).items,
    socket: follow(url, resident.token, (await resident.get('/events')).seq),
  };
}

/** Sends as the app's outbox does: the same thing again, until the server says yes or no. */
function patientSender(troubles) {
  const insist = (what, attempt) =>
    eventually(what, async () => {
      const answer = await attempt();
      if (!answer) troubles.unanswered += 1;
      else if (answer.status === 503) troubles.unavailable.push(answer.body.error);
      else return answer;
    });
  const call = (person, method, path, body) =>
    insist(`${method} ${path}`, () => person.request(method, path, body).catch(() => null));
  const accepted = ({ status, body }) => {
    assert.equal(status, 200, JSON.stringify(body));
    return body;
  };
  return {
    call,
    accepted,
    get: async (person, path) => accepted(await call(person, 'GET', path)),
    post: async (person, path, body) => accepted(await call(person, 'POST', path, body)),
    frame: async (socket, frame) => accepted(await insist('a frame', () => socket.exchange(frame))),
  };
}

async function payInFull(send, resident, subject) {
  const answer = await send.call(resident, 'POST', '/payments', subject);
  // When an answer was lost, the refusal of the repeat names the payer's own payment.
  const ownId = answer.body.error?.paymentId;
  const payment = ownId ? await send.get(resident, `/payments/${ownId}`) : send.accepted(answer);
  assert.ok(payment.url, 'The payer is left with a payment that has no page.');
  await send.post(resident, payment.url, { outcome: 'succeeded' });
  return { id: payment.id, ...subject };
}

function stepsFor(send, { resident, meter, unpaid, socket }, { item, photo }) {
  const apartmentId = resident.apartment.id;
  return {
    async readings(count) {
      const photoKey = count % 5 === 0 ? (await send.post(resident, '/media', fileForm(photo))).key : null;
      const body = { clientId: randomUUID(), value: formatReading(121_000 + count), photoKey };
      return send.post(resident, `${meter.path}/readings`, body);
    },
    messages: (count) =>
      send.frame(socket, {
        type: 'message',
        clientId: randomUUID(),
        apartmentId,
        text: `Сообщение ${count}`,
      }),
    async payments(count) {
      if (count % 2 === 0 && unpaid.length > 0) return payInFull(send, resident, { billId: unpaid.pop().id });
      const order = await send.post(resident, '/orders', orderBody(resident, item));
      return payInFull(send, resident, { orderId: order.id });
    },
  };
}

/**
 * Sets ten senders going with readings, posts, chat and payments, until `finish()` or the test's end.
 * `acknowledged` holds each thing as the server gave it. None of those is ever sent again.
 */
export async function startLoad(t, building) {
  const { manager } = building;
  const households = [];
  t.after(() => households.forEach(({ socket }) => socket.stop()));
  while (households.length < HOUSEHOLDS) households.push(await addHousehold(building));
  const item = await manager.post('/catalog', { title: 'Уборка', priceKop: 150_000 });
  const photo = await plainImage().jpeg().toBuffer();

  const troubles = { unanswered: 0, unavailable: [] };
  const send = patientSender(troubles);
  const acknowledged = { posts: [], readings: [], messages: [], payments: [] };
  const publish = (count) =>
    send.post(manager, '/news', { clientId: randomUUID(), title: `Пост ${count}`, body: 'Текст' });
  const senders = [
    ['posts', publish],
    ...households.flatMap((household) => Object.entries(stepsFor(send, household, { item, photo }))),
  ].map(([kind, step]) => ({ kind, step, done: 0 }));

  let isOver = false;
  t.after(() => (isOver = true));
  const running = Promise.all(
    senders.map(async (sender) => {
      for (; !isOver && sender.done < MOST_STEPS; sender.done += 1) {
        acknowledged[sender.kind].push(await sender.step(sender.done));
        await pause(PAUSE_MS);
      }
    }),
  );
  const failure = running.then(
    () => null,
    (error) => error,
  );
  const orFailure = (waiting) => Promise.race([waiting, running]);

  return {
    households,
    acknowledged,
    troubles,

    /** Waits until every sender has got something new through. */
    progress() {
      const before = senders.map(({ done }) => done);
      const hasMoved = ({ done }, index) => isOver || done > before[index];
      return orFailure(eventually('every sender to get on', () => senders.every(hasMoved)));
    },

    async finish() {
      isOver = true;
      assert.ifError(await failure);
    },
  };
}
