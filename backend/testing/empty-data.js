import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';

async function administer(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Settings for a server with no data: on PostgreSQL when TEST_DATABASE_URL is set, else on SQLite. */
export async function emptyData({ postgres = Boolean(process.env.TEST_DATABASE_URL) } = {}) {
  const env = { RAS_DATA_DIR: await mkdtemp(path.join(tmpdir(), 'ras-')) };
  const name = `ras_${randomUUID().replaceAll('-', '')}`;
  if (postgres) {
    await administer(`create database ${name} encoding 'UTF8' locale 'C' template template0`);
    env.DATABASE_URL = Object.assign(new URL(process.env.TEST_DATABASE_URL), { pathname: name }).href;
  }
  async function remove() {
    await rm(env.RAS_DATA_DIR, { recursive: true, force: true });
    if (postgres) await administer(`drop database ${name} with (force)`);
  }
  return { env, remove };
}
