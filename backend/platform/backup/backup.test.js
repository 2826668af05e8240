import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { seedBuilding } from '../../demo/seed.js';
import { startBuilding } from '../../testing/building.js';
import { clientFor } from '../../testing/client.js';
import {
  contentsOf,
  onPostgres,
  scratchData,
  scratchFolder,
  withContext,
  withDatabase,
} from '../../testing/data.js';
import { uploadPhoto } from '../../testing/photos.js';
import { ras } from '../../testing/server-process.js';
import { readConfig } from '../config.js';
import { createLog } from '../log.js';
import { readArchive, writeArchive } from './archive.js';
import { writeBackup } from './backup.js';
import { backUpTo, restoreFrom } from './commands.js';

const log = createLog('error');
const NOTHING = { tables: {}, photos: {} };

const newFile = async (t) => path.join(await scratchFolder(t), 'backup.tar.gz');
const restore = (file, env) => restoreFrom(file, readConfig(env), log);
const withoutEvents = ({ tables, photos }) => ({ tables: { ...tables, events: null }, photos });

async function backedUpBuilding(t) {
  const building = await startBuilding(t);
  const resident = await building.addResident();
  const photoKey = await uploadPhoto(resident);
  const file = await newFile(t);
  await backUpTo(file, readConfig(building.env), log);
  return { ...building, resident, photoKey, file };
}

async function rewritten(t, file, change) {
  const copy = await newFile(t);
  await writeArchive(copy, async (add) => {
    for await (const { name, content } of readArchive(file))
      await add(...(change(name, content) ?? [name, content]));
  });
  return copy;
}

test('the sample building comes back row for row, also by way of the other database', async (t) => {
  let source = await scratchData(t, { postgres: false });
  await withContext(source, (context) => seedBuilding(context, { apartments: 40 }));
  const original = withoutEvents(await contentsOf(source));

  for (const postgres of [onPostgres, false]) {
    const file = await newFile(t);
    const target = await scratchData(t, { postgres });
    assert.equal((await ras(['backup', file], source)).code, 0);
    assert.equal((await ras(['restore', file], target)).code, 0);
    assert.deepEqual(withoutEvents(await contentsOf(target)), original);
    source = target;
  }
});

test('every column has a type that JSON carries exactly, and none counts by itself', async (t) => {
  const { context } = await startBuilding(t);
  const columns = (await context().db.introspection.getTables()).flatMap((table) => table.columns);
  const portable = /^(text|integer|bigint|double precision|int4|int8|float8)$/i;
  assert.deepEqual(
    columns.filter(
      ({ dataType, isAutoIncrementing }) => !portable.test(dataType) || (onPostgres && isAutoIncrementing),
    ),
    [],
  );
});

test('after a restore, tokens and photos work and every old cursor is reset', async (t) => {
  const { resident, photoKey, file, ...building } = await backedUpBuilding(t);
  const photo = await resident.get(`/media/${photoKey}`);
  const cursors = [(await resident.get('/events')).seq];
  await building.manager.patch('/settings', { contactText: 'After the backup' });
  cursors.push((await resident.get('/events')).seq);

  const target = await scratchData(t);
  await restore(file, target);
  await building.restart(() => Object.assign(building.env, target));

  const app = clientFor(building.url, resident.token);
  assert.deepEqual(await app.get(`/media/${photoKey}`), photo);
  assert.equal((await app.get('/settings')).contactText, '');
  for (const contactText of ['a', 'b', 'c']) await building.manager.patch('/settings', { contactText });
  for (const after of cursors) assert.equal((await app.get(`/events?after=${after}`)).reset, true);
  assert.equal((await stat(file)).mode & 0o077, 0);
});

test('a backup is of one moment, though the server commits while it is made', async (t) => {
  const building = await startBuilding(t);
  await building.addResident();
  const before = withoutEvents(await contentsOf(building.env));
  const { config, database } = building.context();
  const interrupted = (rowsOf) =>
    async function* (table) {
      await building.addResident();
      yield* rowsOf(table);
    };
  const snapshot = (work) => database.snapshot((db, rowsOf) => work(db, interrupted(rowsOf)));

  const file = await newFile(t);
  await writeBackup({ config, database: { ...database, snapshot } }, file);
  const target = await scratchData(t);
  await restore(file, target);
  assert.deepEqual(withoutEvents(await contentsOf(target)), before);
});

test('a restore refuses a place that holds data, and leaves it as it was', async (t) => {
  const { file, env } = await backedUpBuilding(t);
  const before = await contentsOf(env);
  const { code, stderr } = await ras(['restore', file], env);
  assert.equal(code, 1);
  assert.match(stderr, /^[^\n]*already holds data[^\n]*\n$/);
  assert.deepEqual(await contentsOf(env), before);
});

test('a file that is no whole backup of a known release is refused, and the good one then restores', async (t) => {
  const { file } = await backedUpBuilding(t);
  const bytes = await readFile(file);
  const holding = async (content) => {
    const other = await newFile(t);
    await writeFile(other, content);
    return other;
  };
  const withManifest = (change) =>
    rewritten(t, file, (name, content) =>
      name === 'manifest.json' ? [name, JSON.stringify({ ...JSON.parse(content), ...change })] : null,
    );
  const flipped = (at) => bytes.map((byte, index) => (index === at ? byte ^ 0xff : byte));

  const target = await scratchData(t);
  const bad = [
    [await newFile(t), /can't be read/],
    [await holding(''), /damaged, cut short or not a backup/],
    [await holding('квартира;телефон\n'), /damaged, cut short or not a backup/],
    [await holding(bytes.subarray(0, bytes.length / 2)), /damaged/],
    [await holding(bytes.subarray(0, -4)), /damaged/],
    [await holding(flipped(bytes.length >> 1)), /damaged/],
    [await holding(flipped(bytes.length - 6)), /damaged/],
    [await withManifest({ format: 2 }), /newer release/],
    [await withManifest({ migrations: ['0001-core', '9999-future'] }), /newer release.*9999-future/],
    [
      await rewritten(t, file, (name, content) =>
        name.startsWith('photos/') ? ['photos/../x', content] : null,
      ),
      /not made by ras/,
    ],
    // Rows that name a missing user are found only at the very end, after the photos are written.
    [
      await rewritten(t, file, (name) => (name.startsWith('tables/users/') ? [name, '[]'] : null)),
      /Nothing was restored/,
    ],
  ];
  for (const [badFile, message] of bad) {
    await assert.rejects(restore(badFile, target), { message });
    assert.deepEqual(await contentsOf(target), NOTHING);
  }
  await restore(file, target);
  assert.equal(Object.keys((await contentsOf(target)).photos).length, 2);
});

test('references are enforced again after a restore', async (t) => {
  const { file } = await backedUpBuilding(t);
  const target = await scratchData(t);
  await restore(file, target);
  const orphan = { tokenHash: 'x', userId: randomUUID(), lastUsedAt: '' };
  await assert.rejects(
    withDatabase(target, ({ transaction }) =>
      transaction((tx) => tx.insertInto('sessions').values(orphan).execute()),
    ),
    /foreign key/i,
  );
});

test('a backup never replaces a file, needs data, and names photos that are missing', async (t) => {
  const { file, env, photoKey } = await backedUpBuilding(t);
  const bytes = await readFile(file);
  assert.match((await ras(['backup', file], env)).stderr, /already exists/);
  assert.deepEqual(await readFile(file), bytes);

  const other = await newFile(t);
  assert.match((await ras(['backup', other], await scratchData(t))).stderr, /There is no data in/);
  assert.match((await ras(['backup', path.join(other, 'x')], env)).stderr, /^No backup was made: [^\n]*\n$/);
  assert.deepEqual(await readdir(path.dirname(other)), []);

  await rm(path.join(env.RAS_DATA_DIR, 'photos', `${photoKey}.jpg`));
  const { code, stderr } = await ras(['backup', other], env);
  assert.equal(code, 0);
  assert.match(stderr, /left out: 1\./);
});

test('a backup that fails or is cancelled half way leaves no file', async (t) => {
  const file = await newFile(t);
  const failing = (add) => add('a', 'first').then(() => Promise.reject(new Error('The database went away')));
  await assert.rejects(writeArchive(file, failing), /went away/);

  const stopping = new AbortController();
  const endless = async (add) => {
    await add('a', 'first');
    stopping.abort();
    for (let count = 0; count < 10_000; count++) await add('b', Buffer.alloc(100_000));
  };
  await assert.rejects(writeArchive(file, endless, { signal: stopping.signal }), { name: 'AbortError' });
  assert.deepEqual(await readdir(path.dirname(file)), []);
});
