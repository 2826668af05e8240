import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { clientFor } from '../../testing/client.js';
import { contentsOf, scratchData } from '../../testing/data.js';
import { clockAt, ras, serve } from '../../testing/server-process.js';

const BACKUP = path.join(import.meta.dirname, '../../platform/backup/fixtures/format-1/backup.tar.gz');

const AUTHOR = '+79980000001';

test("the first release's requests are numbered oldest first, and one sent again is answered", async (t) => {
  const env = await scratchData(t);
  await ras(['restore', BACKUP], env);
  const { receipts } = (await contentsOf(env)).tables;
  const { clientId, answer } = receipts
    .map((row) => JSON.parse(row))
    .find(({ purpose }) => purpose === 'request');
  const { id, apartmentId, category, description } = JSON.parse(answer);

  const server = await serve({ ...env, ...clockAt('2027-01-20T09:30:00Z') });
  try {
    const anonymous = clientFor(server.url);
    await anonymous.post('/auth/code', { phone: AUTHOR });
    const code = await server.codeFor(AUTHOR);
    const author = clientFor(
      server.url,
      (await anonymous.post('/auth/verify', { phone: AUTHOR, code })).token,
    );
    const again = await author.post('/requests', { clientId, apartmentId, category, description });
    assert.deepEqual([again.id, again.number], [id, 2]);
  } finally {
    await server.stop();
  }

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
