import { DAY_MS } from '@ras/rules/durations';
import { launch, pass, signIn } from '@/testing/app';
import { listedMeter, WINDOWS } from '@/testing/meters';
import { moveAppFolder, phone, runBackgroundTasks } from '@/testing/phone';
import { emitEvent, server } from '@/testing/server';

let app;
let meter;
let readings;

function serveOneMeter() {
  readings = new Map();
  meter = listedMeter('cold', '120.500', { verifyBy: '2027-04-10' });
  Object.assign(server.routes, {
    'GET /apartments/flat-1/meters': () => ({
      items: [meter],
      windows: WINDOWS,
    }),
    'POST /meters/cold/readings': ({ body: { clientId, value, period } }) => {
      const reading = { id: 'one', meterId: 'cold', value, period, createdAt: new Date().toISOString() };
      meter.current = reading;
      return readings.get(clientId) ?? readings.set(clientId, reading).get(clientId);
    },
    'POST /media': () => ({ key: 'photo-key' }),
    'PUT /readings/one/photo': ({ body }) => Object.assign(meter.current, body),
  });
}

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-20T09:00:00Z') });
  phone.notificationPermission.status = 'granted';
  serveOneMeter();
  app = await launch();
  await signIn(app);
});

const reminders = () =>
  Object.fromEntries(
    [...phone.scheduled].map(([id, { trigger }]) => [
      id.replace('reminder:meters:', ''),
      new Date(trigger.date).toISOString(),
    ]),
  );
const LATER = {
  'verification:flat-1:2027-04-10': '2027-02-09T07:00:00.000Z',
  'opening:2027-02-01': '2027-02-15T07:00:00.000Z',
  'closing:2027-02-01': '2027-02-24T15:00:00.000Z',
};
const ON_THE_24TH = { 'closing:2027-01-01': '2027-01-24T15:00:00.000Z' };

async function saveOffline({ withPhoto } = {}) {
  server.online = false;
  phone.pictures.push({ width: 3024, height: 4032 });
  const [picture] = await require('../device/camera').choosePictures(1);
  const photo = withPhoto ? await require('../photos/keeping').keepPicture(picture) : null;
  await require('../meters/readings').saveReading({ meter, state: 'due' }, { value: 125_000, photo });
  await pass();
}

test('reminders stand for each opening, each day before closing, and 60 days before verification', () => {
  expect(reminders()).toEqual({ ...ON_THE_24TH, ...LATER });
});

test('readings sent on the 20th by someone else, with the app closed: no reminder on the 24th', async () => {
  await launch({ state: 'background' });
  meter.current = { value: '125.000' };
  emitEvent('meters.changed', { apartmentId: 'flat-1', meterId: 'cold' });
  await Promise.all([runBackgroundTasks(), pass()]);
  expect(reminders()).toEqual(LATER);
});

test('an unsent reading raises its own reminder, until the background task has sent it', async () => {
  await saveOffline();
  expect(Object.keys(reminders())).toEqual(expect.arrayContaining(['unsent:flat-1', 'closing:2027-01-01']));
  await launch({ state: 'background' });
  server.online = true;
  await Promise.all([runBackgroundTasks(), pass()]);
  expect([readings.size, reminders()]).toEqual([1, LATER]);
});

const changeCacheVersion = () => {
  phone.storage = new Map(
    [...phone.storage].map(([key, text]) => [key.replace(/^cache:\d+/, 'cache:0'), text]),
  );
};

test.each([
  ['the cache version changes', changeCacheVersion],
  ['the documents folder moves', moveAppFolder],
  ['two days pass', () => jest.setSystemTime(Date.now() + 2 * DAY_MS)],
])('%s while a reading waits: exactly one arrives, with its photo', async (_name, change) => {
  await saveOffline({ withPhoto: true });
  change();
  server.online = true;
  app = await launch();
  await pass();
  expect([...readings.values()]).toMatchObject([{ value: '125.000', photoKey: 'photo-key' }]);
  expect(app.outboxItems()).toEqual([]);
});

test('a photo file that is gone is said so, and the value still arrives', async () => {
  await saveOffline({ withPhoto: true });
  phone.files.clear();
  server.online = true;
  app = await launch();
  await pass();
  expect(readings.size).toBe(1);
  expect(app.outboxItems()).toMatchObject([{ state: 'refused', error: { code: 'photo_missing' } }]);
});

test.each([
  ['stays while its meter is listed', () => {}, 1],
  [
    'stays when its meter is retired',
    () => {
      server.routes['GET /apartments/flat-1/meters'] = () => ({ items: [], windows: [] });
      emitEvent('meters.changed', { apartmentId: 'flat-1', meterId: 'cold' });
    },
    1,
  ],
  [
    'goes with a lost apartment',
    () => {
      Object.values(server.accounts).forEach((account) => (account.apartments = []));
      emitEvent('access.changed');
    },
    0,
  ],
])('a refused reading %s', async (_name, change, itemsLeft) => {
  server.routes['POST /meters/cold/readings'] = () => Promise.reject({ status: 422, code: 'below_last' });
  await saveOffline();
  server.online = true;
  app = await launch();
  await pass();
  expect(app.outboxItems()).toMatchObject([{ state: 'refused' }]);
  change();
  await pass();
  expect(app.outboxItems()).toHaveLength(itemsLeft);
});

test('an owner of two is told which apartment a reminder is about', async () => {
  const { apartments } = Object.values(server.accounts)[0];
  apartments.push({ ...apartments[0], id: 'flat-2', number: '2' });
  emitEvent('access.changed');
  await pass();
  expect(phone.scheduled.get('reminder:meters:closing:2027-01-01').content.body).toMatch(/^(Apt|Кв)\. 1 · /);
});
