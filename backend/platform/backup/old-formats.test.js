import assert from 'node:assert/strict';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { clientFor } from '../../testing/client.js';
import { contentsOf, onPostgres, rowCounts, scratchData, withDatabase } from '../../testing/data.js';
import { STAND_IN } from '../../testing/money.js';
import { clockAt, ras, serve } from '../../testing/server-process.js';
import { readConfig } from '../config.js';
import { sqliteFile } from '../database/index.js';
import { readArchive } from './archive.js';
import { photoOfEntry } from './format.js';
import { checkBackup, restoreBackup } from './restore.js';

const FIXTURES = path.join(import.meta.dirname, 'fixtures');

/** Leaves out the fields that a later release has added. */
function inShapeOf(expected, actual) {
  if (!expected || !actual || typeof expected !== 'object') return actual;
  if (Array.isArray(actual)) return actual.map((item, index) => inShapeOf(expected[index], item));
  return Object.fromEntries(Object.keys(expected).map((key) => [key, inShapeOf(expected[key], actual[key])]));
}

async function assertWhole(env, { now, phone, rows, photos, answers }) {
  const server = await serve({ ...env, ...STAND_IN, ...clockAt(now) });
  try {
    const contents = await contentsOf(env);
    // A restore restarts the events, and an upgrade adds migrations.
    const { events, migrations, urgentTexts, ...others } = rows;
    const lasting = { ...others, texts: urgentTexts };
    assert.deepEqual(inShapeOf(lasting, rowCounts(contents)), lasting);
    assert.deepEqual(contents.photos, photos);

    const anonymous = clientFor(server.url);
    await anonymous.post('/auth/code', { phone });
    const { token } = await anonymous.post('/auth/verify', { phone, code: await server.codeFor(phone) });
    const resident = clientFor(server.url, token);
    for (const [route, answer] of Object.entries(answers)) {
      assert.deepEqual(inShapeOf(answer, await resident.get(route)), answer, route);
    }
    for (const name of Object.keys(photos)) await resident.get(`/media/${name.split('.')[0]}`);
  } finally {
    await server.stop();
  }
}

for (const format of await readdir(FIXTURES)) {
  const file = (name) => path.join(FIXTURES, format, name);
  const expected = JSON.parse(await readFile(file('expected.json')));

  test(`a data folder of ${format} opens whole`, async (t) => {
    const env = await scratchData(t, { postgres: false });
    const photos = path.join(env.RAS_DATA_DIR, 'photos');
    await writeFile(sqliteFile(env.RAS_DATA_DIR), gunzipSync(await readFile(file('ras.sqlite.gz'))));
    await mkdir(photos);
    for await (const { name, content } of readArchive(file('backup.tar.gz'))) {
      if (photoOfEntry(name)) await writeFile(path.join(photos, photoOfEntry(name)), content);
    }
    await assertWhole(env, expected);
  });

  test(
    `a PostgreSQL database of ${format} opens whole`,
    { skip: !onPostgres && 'needs PostgreSQL' },
    async (t) => {
      const env = await scratchData(t);
      const unmigrated = { ...(await checkBackup(file('backup.tar.gz'))), missing: [] };
      await withDatabase(env, (database) => restoreBackup({ config: readConfig(env), database }, unmigrated));
      await assertWhole(env, expected);
    },
  );

  test(`a backup of ${format} restores whole`, async (t) => {
    const env = await scratchData(t);
    assert.equal((await ras(['restore', file('backup.tar.gz')], env)).stderr, '');
    await assertWhole(env, expected);
  });
}
