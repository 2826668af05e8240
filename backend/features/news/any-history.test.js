import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@ras/rules/durations';
import { currentOutages, outageState, standingUpdates } from '@ras/rules/news';
import { urgentText } from '@ras/rules/news-input';
import fc from 'fast-check';
import { instant } from '../../platform/time.js';
import { startBuilding } from '../../testing/building.js';
import { advanceClock } from '../../testing/clock.js';
import { OUTAGE, URGENT, postAs, updateAs, urgentTexts } from '../../testing/news.js';

const ACTIONS = [
  'comment',
  'extend',
  'restore',
  'offAgain',
  'editEnd',
  'move',
  'retitle',
  'widen',
  'read',
  'readAll',
  'wait',
  'wait',
  'wait',
];
const step = fc.record({
  action: fc.constantFrom(...ACTIONS),
  size: fc.integer({ min: 1, max: 8 }),
  notify: fc.boolean(),
});
const inHours = (hours) => instant(Date.now() + hours * HOUR_MS);

/** One outage, beside a model that is kept by the manual's words and not by the server's code. */
async function startOutage({ manager, inbox, runJobs }, people) {
  const model = {
    startsAt: instant(),
    endsAt: inHours(2),
    restoredAt: null,
    entrances: [1],
    title: 'Авария',
  };
  const { id } = await postAs(manager, model.title, {
    ...OUTAGE,
    ...URGENT,
    ...model,
    restoredAt: undefined,
  });
  const [seen, texted, waitingSince] = [new Set(), new Set(), new Map()];
  const audience = () => people.filter(({ apartment }) => model.entrances.includes(apartment.entrance));
  const isOver = () => model.restoredAt !== null || Date.now() >= Date.parse(model.endsAt);
  const update = (fields, notify) => updateAs(manager, { id }, { text: 'Работаем', notify, ...fields });
  const edit = (fields, notify) => manager.patch(`/news/${id}`, { ...fields, notify });
  const retime = (times) => Object.assign(model, times, { restoredAt: null }) && times;
  const laterEnd = (size) => ({
    endsAt: instant(Math.max(Date.now(), Date.parse(model.startsAt)) + size * 10 * MINUTE_MS),
  });

  async function readBy(person, path) {
    const { status } = await person.request('POST', path);
    if (status === 200 && audience().includes(person)) seen.add(person.phone);
  }

  const actions = {
    comment: (_size, notify) => update({ endsAt: model.endsAt }, notify),
    extend: (size, notify) => update(retime(laterEnd(size)), notify),
    restore: (_size, notify) =>
      update({ restored: true }, notify).then(() => (model.restoredAt ??= Date.now())),
    offAgain: (_size, notify) => update({ offAgain: true, ...retime({}) }, notify),
    editEnd: (size, notify) => edit(retime(laterEnd(size)), notify),
    move: (size, notify) =>
      edit(retime({ startsAt: inHours(size * 10), endsAt: inHours(size * 10 + 2) }), notify),
    retitle: (size, notify) => edit({ title: (model.title = `Авария ${size}`) }, notify),
    widen: (_size, notify) => edit({ entrances: (model.entrances = [1, 2]) }, notify),
    read: (size) => readBy(people[size % people.length], `/news/${id}/read`),
    readAll: (size) => readBy(people[size % people.length], '/news/read-all'),
    wait: (size) => advanceClock(size * size * 2 * MINUTE_MS + 1000),
  };

  async function checkTexts() {
    inbox.texts = [];
    await runJobs();
    for (const { phone, text } of urgentTexts(inbox)) {
      assert.ok(!texted.has(phone) && !seen.has(phone) && !isOver(), `${phone} was texted needlessly`);
      assert.ok(audience().some((person) => person.phone === phone));
      assert.equal(text, urgentText(model, { associationName: '', utcOffsetMinutes: 180 }));
      texted.add(phone);
    }
    if (isOver()) return waitingSince.clear();
    for (const { phone } of audience().filter((one) => !seen.has(one.phone) && !texted.has(one.phone))) {
      if (!waitingSince.has(phone)) waitingSince.set(phone, Date.now());
      assert.ok(Date.now() - waitingSince.get(phone) < 15.5 * MINUTE_MS, `${phone} was promised a text`);
    }
  }

  async function checkSurfaces({ seq }) {
    const [resident] = people;
    const reach = await manager.get(`/news/${id}/reach`);
    const listed = (await resident.get('/news')).items;
    const { items: events } = await resident.get(`/events?after=${seq}&limit=100`);
    const notified = events.findLast(({ data }) => data.title).data;
    for (const post of [await resident.get(`/news/${id}`), listed[0], notified, reach.post]) {
      assert.deepEqual([post.title, post.startsAt, post.endsAt], [model.title, model.startsAt, model.endsAt]);
      assert.equal(outageState(post, Date.now()) === 'restored', model.restoredAt !== null);
      for (const { endsAt, restored } of standingUpdates(post)) {
        assert.ok((endsAt ?? model.endsAt) === model.endsAt && (!restored || model.restoredAt));
      }
    }
    const isOnHome = model.restoredAt
      ? Date.now() - model.restoredAt < HOUR_MS
      : !isOver() && Date.parse(model.startsAt) - Date.now() <= 48 * HOUR_MS;
    assert.equal(currentOutages(listed, [resident.apartment], Date.now()).length, Number(isOnHome));
    assert.deepEqual([reach.readIn, reach.texts.sent], [seen.size, texted.size]);
  }

  return { id, actions, checkTexts, checkSurfaces, texted };
}

test('after any edits, updates, restorations and clock moves, every surface agrees and nobody is texted twice', async (t) => {
  const building = await startBuilding(t);
  const people = [];
  for (const entrance of [1, 1, 2, 2])
    people.push(await building.addResident(await building.addApartment({ entrance })));
  let textsSeen = 0;

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 12, maxLength: 16 }), async (steps) => {
      const socket = await people[0].socket();
      socket.close();
      const outage = await startOutage(building, people);
      try {
        await outage.checkTexts();
        for (const { action, size, notify } of steps) {
          await outage.actions[action](size, notify);
          await outage.checkTexts();
          await outage.checkSurfaces(socket.ready);
        }
        textsSeen += outage.texted.size;
      } finally {
        await building.manager.delete(`/news/${outage.id}`);
      }
    }),
    { seed: 14, numRuns: 14, endOnFailure: true },
  );
  assert.ok(textsSeen > 10, 'the histories must reach the texts');
});
