import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { scratchData, withDatabase } from '../../testing/data.js';

test('a query that is run again after a migration names its columns rightly', async (t) => {
  await withDatabase(await scratchData(t, { postgres: false }), async ({ reader, transaction }) => {
    const rows = async () => (await sql`select *, 'end' as last from notes`.execute(reader)).rows;
    await transaction((tx) => sql`create table notes as select 1 as id`.execute(tx));
    assert.deepEqual(await rows(), [{ id: 1, last: 'end' }]);
    await transaction((tx) => sql`alter table notes add column title text`.execute(tx));
    assert.deepEqual(await rows(), [{ id: 1, title: null, last: 'end' }]);
  });
});
