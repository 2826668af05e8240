// Run by scripts/make-format-fixtures.js: fills the outbox through the app's own code, and saves the phone.
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { launch, pass, signIn } from './app';
import { phone } from './phone';
import { server } from './server';

async function takePhoto() {
  phone.pictures.push({ width: 1200, height: 1600 });
  const [asset] = await require('@/services/device/camera').choosePictures(1);
  return require('@/services/photos/keeping').keepPicture(asset);
}

async function saveReading(id, value, photo) {
  const meter = { id, apartmentId: 'flat-1', period: '2027-01-01', generation: 1, current: null };
  await require('@/services/meters/readings').saveReading({ meter, state: 'due' }, { value, photo }, 'user');
  await pass();
}

test('a phone with every kind of unsent item is recorded', async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-20T09:00:00Z') });
  const app = await launch();
  await signIn(app);
  Object.assign(server.routes, {
    'POST /meters/refused/readings': () => Promise.reject({ status: 422, code: 'below_last' }),
    'POST /meters/half-sent/readings': ({ body }) => ({ ...body, id: 'reading-1', status: 'accepted' }),
    'POST /media': () => Promise.reject({ status: 503 }),
  });
  await saveReading('refused', 119_000, null);
  await saveReading('half-sent', 64_250, await takePhoto());

  server.online = false;
  const chat = require('@/services/chat/sending');
  await saveReading('queued', 125_001, await takePhoto());
  await chat.sendMessage({ apartmentId: 'flat-1' }, { text: 'Течёт кран', photo: await takePhoto() });
  await chat.sendMessage({ apartmentId: 'flat-1' }, { text: 'Две\nстроки' });
  await chat.markRead({ threadId: 'flat-1', messageId: 'message-1' });
  await require('@/services/news/unread').markRead({ id: 'post-1', edition: 7 });
  await pass();
  expect(app.outboxItems()).toHaveLength(7);

  const { storage, keychain, files } = phone;
  const saved = Object.entries({ storage, keychain, files, tokens: server.tokens }).map(([name, map]) => [
    name,
    Object.fromEntries(map),
  ]);
  mkdirSync(dirname(process.env.OUTBOX_FIXTURE), { recursive: true });
  writeFileSync(process.env.OUTBOX_FIXTURE, `${JSON.stringify(Object.fromEntries(saved), null, 2)}\n`);
});
