import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { test } from 'node:test';
import { sql } from 'kysely';
import { onPostgres, scratchData, withDatabase } from '../../testing/data.js';

const options = { skip: !onPostgres && 'needs PostgreSQL', timeout: 60_000 };

test(
  "an instance hears of another's commit by itself, also after its connection is cut",
  options,
  async (t) => {
    const env = await scratchData(t);
    await withDatabase(env, (listening) =>
      withDatabase(env, async (writing) => {
        const notices = new EventEmitter();
        const noticeAfter = (action) => Promise.all([once(notices, 'commit'), action()]);
        const cutListener = () =>
          sql`
          select pg_terminate_backend(pid) from pg_stat_activity
          where datname = current_database() and query like 'listen %'
        `.execute(writing.reader);

        // Each time that it starts to listen, it also reports once, for whatever it may have missed.
        await noticeAfter(() => listening.onCommitElsewhere(() => notices.emit('commit')));
        await noticeAfter(() => writing.transaction(() => {}));
        const [, { rows }] = await noticeAfter(cutListener);
        assert.equal(rows.length, 1);
        await noticeAfter(() => writing.transaction(() => {}));
      }),
    );
  },
);

test('a database that is not UTF-8 is refused by name', options, async (t) => {
  const env = await scratchData(t);
  const url = new URL(env.DATABASE_URL);
  const name = sql.id(`${url.pathname.slice(1)}_ascii`);
  await withDatabase(env, async ({ reader }) => {
    await sql`create database ${name} encoding 'SQL_ASCII' locale 'C' template template0`.execute(reader);
    url.pathname += '_ascii';
    await assert
      .rejects(
        withDatabase({ ...env, DATABASE_URL: url.href }, async () => {}),
        { message: /^DATABASE_URL .*must be UTF8/ },
      )
      .finally(() => sql`drop database ${name} with (force)`.execute(reader));
  });
});
