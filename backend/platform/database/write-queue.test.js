import assert from 'node:assert/strict';
import { test } from 'node:test';
import { emptyData } from '../../testing/empty-data.js';
import { readConfig } from '../config.js';
import { openContext } from '../context.js';
import { createLog } from '../log.js';
import { Refusal } from '../refusal.js';

const addRow = (tx, phone) =>
  tx.insertInto('wrongCodes').values({ phone, attempts: 1, lastAt: '' }).execute();
const phonesIn = async (db) =>
  (await db.selectFrom('wrongCodes').select('phone').orderBy('phone').execute()).map(({ phone }) => phone);

async function emptyContext(t) {
  const data = await emptyData();
  const context = await openContext(readConfig(data.env), createLog('error'));
  t.after(() => context.close().then(data.remove));
  return context;
}

test('in a shared commit a failing write is undone alone, and a returned refusal is kept', async (t) => {
  const { db, write } = await emptyContext(t);
  const outcomes = await Promise.allSettled([
    write((tx) => addRow(tx, 'a')),
    write((tx) => addRow(tx, 'b').then(() => addRow(tx, 'a'))),
    write((tx) => addRow(tx, 'c').then(() => new Refusal(422, 'late', 'Stored, but late.'))),
    write((tx) => addRow(tx, 'd')),
  ]);
  assert.deepEqual(
    outcomes.map(({ status }) => status),
    ['fulfilled', 'rejected', 'rejected', 'fulfilled'],
  );
  assert.deepEqual(await phonesIn(db), ['a', 'c', 'd']);
});

test('readers see nothing of a write until its commit', async (t) => {
  const { db, write } = await emptyContext(t);
  assert.deepEqual(await write((tx) => addRow(tx, 'a').then(() => phonesIn(db))), []);
  assert.deepEqual(await phonesIn(db), ['a']);
});
