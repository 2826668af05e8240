import { DAY_MS } from '@ras/rules/durations';
import { launch, pass, signIn } from '@/testing/app';
import { moveAppFolder, phone } from '@/testing/phone';
import { features, serveSample } from '@/testing/sample-feature';
import { server } from '@/testing/server';

let app;
let me;
let sample;

beforeEach(async () => {
  jest.useFakeTimers();
  sample = serveSample();
  app = await launch({ features });
  me = await signIn(app);
});

const keptFiles = () => [...phone.files].filter(([uri]) => /documents.*\.jpg$/.test(uri));

async function pick(shape = { width: 3024, height: 4032 }) {
  phone.pictures.push(shape);
  const [asset] = await require('@/services/device/camera').choosePictures(1);
  return require('./keeping').keepPicture(asset);
}

test('a large picture is kept among the documents as a JPEG of at most 400 KB', async () => {
  const name = await pick();
  const [[uri, bytes]] = keptFiles();
  expect(uri.endsWith(name)).toBe(true);
  expect(bytes).toBeLessThanOrEqual(400_000);
  expect(bytes).toBeGreaterThan(300_000);
});

test('a file that is no picture is refused by name', async () => {
  await expect(pick({})).rejects.toMatchObject({ code: 'photo_unreadable' });
});

test('a queued photo is sent after the app’s folder has moved', async () => {
  server.online = false;
  const photo = await pick();
  await app.enqueue({ kind: 'note', payload: {}, photo });
  moveAppFolder();
  app = await launch({ features });
  server.online = true;
  await pass();
  expect(sample.notes).toMatchObject([{ photoKey: `key-${photo}` }]);
});

test('a photo that is gone is said to be missing, not taken for a lost connection', async () => {
  const photo = await pick();
  phone.files.clear();
  await app.enqueue({ kind: 'note', payload: {}, photo });
  await pass();
  expect(app.outboxItems()).toMatchObject([{ state: 'refused', error: { code: 'photo_missing' } }]);
  await expect(require('./index').uploadPhoto(photo)).rejects.toMatchObject({ code: 'photo_missing' });
});

test('only photos that nothing names are removed, and sign-out keeps those of the outbox', async () => {
  server.online = false;
  const [queued, drafted] = [await pick(), await pick(), await pick()];
  await app.enqueue({ kind: 'note', payload: {}, photo: queued });
  await require('@/services/drafts').saveDraft(me.user.id, 'form', { photos: [drafted] });
  const names = () => keptFiles().map(([uri]) => uri.split('/').at(-1));

  jest.setSystemTime(Date.now() + 2 * DAY_MS);
  app = await launch({ features });
  await pass(15_000);
  expect(names()).toEqual([queued, drafted]);
  await app.signOut();
  await pass();
  expect(names()).toEqual([queued]);
});
