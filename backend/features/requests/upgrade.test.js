import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { contentsOf, scratchData } from '../../testing/data.js';
import { clockAt, ras, serve } from '../../testing/server-process.js';

const BACKUP = path.join(import.meta.dirname, '../../platform/backup/fixtures/format-1/backup.tar.gz');

test("the first release's requests are numbered oldest first, and stay their residents' own", async (t) => {
  const env = await scratchData(t);
  await ras(['restore', BACKUP], env);
  await (await serve({ ...env, ...clockAt('2027-01-20T09:00:00Z') })).stop();
  const { requests } = (await contentsOf(env)).tables;
  const byAge = requests.map((row) => JSON.parse(row));
  byAge.sort((one, other) => one.createdAt.localeCompare(other.createdAt));
  assert.deepEqual(
    byAge.map(({ number, byStaff, routine }) => [number, byStaff, routine]),
    [
      [1, 0, 1],
      [2, 0, 1],
    ],
  );
});
