// Acts out a household and its manager against the server, and keeps its own account of what is true.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addMonths } from '@ras/rules/calendar';
import { DAY_MS, MINUTE_MS } from '@ras/rules/durations';
import { meterInPeriod, takesReading, takesStaffEntry } from '@ras/rules/meter';
import { formatReading, parseReading, parseUse } from '@ras/rules/reading';
import { checkReading } from '@ras/rules/reading-hints';
import fc from 'fast-check';
import { advanceClock } from '../../testing/clock.js';
import { goTo, startWithMeter } from '../../testing/meter-building.js';
import { readCalendar } from './calendar.js';
import { exportPeriod } from './export/index.js';

const START = 120_500;
const WINDOWS = [
  [15, 25],
  [15, 30],
  [23, 28],
  [25, 5],
  [1, 10],
  [1, 31],
];
const SLIP = 700_000;

/** What a phone would put in its outbox now, with the use that its form shows. Null when it isn't asked. */
async function typeOnPhone({ meter, home, calendar }, phone, value) {
  const listed = await meter.listed(phone);
  if (!calendar.open || !takesReading(listed, calendar.period)) return null;
  const form = checkReading({
    text: formatReading(value),
    date: calendar.today,
    meter: meterInPeriod(listed, calendar.period),
  });
  const { period } = calendar;
  const body = {
    value: formatReading(value),
    period,
    generation: listed.generation,
    enteredAt: new Date().toISOString(),
  };
  return { phone, form, body, device: home.devices.length };
}

function counts(home, period, value, typedAt = new Date().toISOString()) {
  const before = home.lastTyped.get(period);
  assert.ok(!before || before.typedAt <= typedAt, 'an earlier value took the place of a later one');
  home.lastTyped.set(period, { value, typedAt });
}

async function deliver({ meter, home }, { phone, body, device }, more) {
  const { body: answer } = await phone.request('POST', `${meter.path}/readings`, {
    clientId: randomUUID(),
    ...body,
    ...more,
  });
  const code = answer.error?.code ?? 'accepted';
  home.seen.add(code);
  if (device !== home.devices.length) assert.equal(code, 'meter_replaced');
  if (code === 'superseded') assert.ok(home.lastTyped.get(body.period).typedAt > body.enteredAt);
  if (code === 'accepted') counts(home, body.period, body.value, body.enteredAt);
  return answer;
}

async function sendNow(world, phone, value) {
  const item = await typeOnPhone(world, phone, value);
  if (!item) return;
  const answer = await deliver(world, item, { disputed: true });
  assert.equal(answer.error?.code ?? null, item.form.refusal, 'the form and the server judge alike');
  if (!answer.error) assert.equal(parseUse(answer.use), item.form.use, 'the form shows the use that counts');
}

async function staffCall({ manager, home, meter }, route, fields, mayRefuse) {
  const { body } = await manager.request('POST', `${meter.path}/${route}`, {
    clientId: randomUUID(),
    ...fields,
  });
  if (body.error) assert.ok(mayRefuse.includes(body.error.code), body.error.message);
  else counts(home, body.period, body.value);
  return body.error ? null : body;
}

const ACTIONS = {
  send: (world, { phone }) => sendNow(world, world.phones[phone], world.home.dial),
  mistype: (world, { phone }) => sendNow(world, world.phones[phone], world.home.dial + SLIP),
  async typeOffline(world, { phone }) {
    const item = await typeOnPhone(world, world.phones[phone], world.home.dial);
    if (item) world.home.outbox.push(item);
  },
  async reconnect(world) {
    for (const item of world.home.outbox.splice(0).reverse()) await deliver(world, item);
  },
  async sendUnasked(world, { phone }) {
    const { home, calendar, phones } = world;
    const body = {
      value: formatReading(home.dial),
      period: calendar.latest,
      enteredAt: new Date().toISOString(),
    };
    if (!calendar.open) await deliver(world, { phone: phones[phone], body, device: home.devices.length });
  },
  correct: (world) =>
    staffCall(world, 'corrections', { value: formatReading(world.home.dial), reason: 'Seen' }, []),
  async takeWaiting(world) {
    const { months } = await world.manager.get(`${world.meter.path}/history`);
    const waiting = months.find((month) => month.waiting)?.waiting;
    if (!waiting) return;
    world.home.seen.add('taken');
    await staffCall(world, 'corrections', { value: waiting.value, reason: 'Taken', readingId: waiting.id }, [
      'above_next',
    ]);
  },
  async fillGap(world) {
    const { meter, calendar, home } = world;
    const { months } = await world.manager.get(`${meter.path}/history`);
    const gap = months.find((month) =>
      takesStaffEntry({ ...meter, ...month }, 'manager', { ...calendar, open: false }),
    );
    if (!gap) return;
    const isNewest = gap.period >= (await meter.listed()).last.period;
    const value = isNewest ? formatReading(home.dial) : gap.previous.value;
    const fields = { value, period: gap.period, generation: gap.device.generation };
    home.seen.add((await staffCall(world, 'readings', fields, ['below_last']))?.source);
  },
  async replace(world, { flow }) {
    const { home } = world;
    const [finalValue, firstValue] = [home.dial, flow % 500].map((value) => formatReading(value));
    const fields = { finalValue, firstValue, serial: randomUUID(), belowReading: true };
    if (!(await staffCall(world, 'replacements', fields, ['below_last']))) return;
    home.devices.push(home.dial - home.dialStart);
    home.dial = home.dialStart = flow % 500;
  },
  moveWindow({ manager }, { flow }) {
    const [meterWindowStart, meterWindowEnd] = WINDOWS[flow % WINDOWS.length];
    return manager.patch('/settings', { meterWindowStart, meterWindowEnd });
  },
  wait: (_world, { flow }) => advanceClock((1 + (flow % 12)) * DAY_MS),
};

async function checkAgreement({ meter, manager, home, calendar, db }) {
  const listed = await meter.listed();
  const { months } = await manager.get(`${meter.path}/history`);
  const shown = ({ current }) => current && [current.value, current.use];

  for (const period of new Set([listed.period, calendar.coming, addMonths(calendar.latest, -1)])) {
    if (period < listed.firstPeriod) continue;
    const card =
      period < listed.period
        ? months.find((month) => month.period === period)
        : meterInPeriod(listed, period);
    const board = await manager.get(`/readings/board?period=${period}`);
    const line = board.items[0].meters.find(({ id }) => id === meter.id);
    assert.deepEqual([shown(line), board.counts.missing], [shown(card), card.current ? 0 : 1], period);
    if (!card.current) continue;
    const { table } = await exportPeriod(db, calendar, { period, layout: 'meters', language: 'en' });
    const row = [...table.rows].find((cells) => cells[3] === line.serial);
    assert.deepEqual(
      row.slice(5, 7).map((value) => formatReading(value)),
      shown(card),
    );
    const form = checkReading({
      text: card.current.value,
      date: calendar.today,
      meter: { ...listed, ...card },
    });
    assert.equal(form.use, row[6]);
    if (form.use < 0) assert.ok(line.suspicious);
  }

  const periods = new Set([
    ...months.map(({ period }) => period),
    ...listed.later.map(({ period }) => period),
  ]);
  const useIn = async (period) => {
    const month = months.find((one) => one.period === period);
    if (month) return parseUse(month.use ?? '0');
    const { current, useBefore } = meterInPeriod(listed, period);
    return parseUse(current?.use ?? useBefore);
  };
  const uses = await Promise.all(
    [...periods, ...(periods.has(listed.period) ? [] : [listed.period])].map(useIn),
  );
  const moved = [...home.devices, parseReading(listed.lastValue) - home.dialStart];
  const sum = (values) => values.reduce((total, value) => total + value);
  assert.equal(sum(uses), sum(moved), 'the uses add up to the dials’ movement');

  for (const { period, value } of months.filter((month) => month.value)) {
    assert.equal(value, home.lastTyped.get(period).value, `the value typed last stands in ${period}`);
  }
}

const step = fc.record({
  action: fc.constantFrom(
    ...Object.keys(ACTIONS),
    'send',
    'typeOffline',
    'takeWaiting',
    'fillGap',
    'wait',
    'wait',
    'wait',
  ),
  phone: fc.nat(1),
  flow: fc.nat(3000),
});

test('through any mix of phones, late arrivals, corrections, replacements and moved windows, all agree', async (t) => {
  const { meter: first, addMeter, manager, resident, addResident, context } = await startWithMeter(t);
  const phones = [resident, await addResident(resident.apartment)];
  const { db } = context();
  const seen = new Set();
  let meter = first;

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 24, maxLength: 24 }), async (steps) => {
      goTo('2027-01-20');
      await ACTIONS.moveWindow({ manager }, { flow: 0 });
      await manager.delete(meter.path);
      meter = await addMeter();
      const home = { dial: START, dialStart: START, devices: [], outbox: [], lastTyped: new Map(), seen };
      const world = async () => ({ meter, manager, phones, home, db, calendar: await readCalendar(db) });
      for (const one of steps) {
        advanceClock(MINUTE_MS);
        home.dial += one.flow;
        await ACTIONS[one.action](await world(), one);
        await checkAgreement(await world());
      }
    }),
    {
      seed: Number(process.env.MODEL_SEED ?? 4),
      numRuns: Number(process.env.MODEL_RUNS ?? 8),
      endOnFailure: true,
    },
  );
  for (const outcome of ['accepted', 'superseded', 'window_closed', 'meter_replaced', 'taken', 'paper']) {
    assert.ok(seen.has(outcome), `the walk never met ${outcome}`);
  }
});
