import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import path from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import pg from 'pg';
import { onPostgres, scratchData, scratchFolder, withContext, withDatabase } from '../../testing/data.js';
import { backUpTo } from '../backup/commands.js';
import { readConfig } from '../config.js';
import { createLog } from '../log.js';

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
  const name = `${url.pathname.slice(1)}_ascii`;
  const admin = new pg.Client(process.env.TEST_DATABASE_URL);
  await admin.connect();
  await admin.query(`create database ${name} encoding 'SQL_ASCII' locale 'C' template template0`);
  t.after(() => admin.query(`drop database ${name} with (force)`).finally(() => admin.end()));
  url.pathname = name;
  await assert.rejects(
    withDatabase({ ...env, DATABASE_URL: url.href }, async () => {}),
    { message: /^DATABASE_URL .*must be UTF8/ },
  );
});

test('`db` cannot write, whatever options DATABASE_URL has, and a backup still reads through it', async (t) => {
  const env = await scratchData(t);
  const own = encodeURIComponent('-c work_mem=9MB -c default_transaction_read_only=off');
  for (const query of onPostgres ? ['', `?options=${own}`] : ['']) {
    const settings = { ...env, DATABASE_URL: env.DATABASE_URL && env.DATABASE_URL + query };
    await withContext(settings, async ({ db, write }) => {
      const rename = (on) => on.updateTable('settings').set({ associationName: 'Ours' }).execute();
      await assert.rejects(rename(db), /read-?only/);
      await write(rename);
      if (query) assert.deepEqual((await sql`show work_mem`.execute(db)).rows, [{ work_mem: '9MB' }]);
    });
    const file = path.join(await scratchFolder(t), 'backup.tar.gz');
    assert.ok((await backUpTo(file, readConfig(settings), createLog('error'))).rows > 0);
  }
});
