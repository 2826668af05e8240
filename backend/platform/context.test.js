import assert from 'node:assert/strict';
import { test } from 'node:test';
import { scratchData } from '../testing/data.js';
import { readConfig } from './config.js';
import { openContext } from './context.js';

test('closing lets the reads of the event feed end, and a late notice starts no other', async (t) => {
  const warnings = [];
  const log = { warn: (_details, message) => warnings.push(message) };
  const { feed, close } = await openContext(readConfig(await scratchData(t)), log);

  const underWay = feed.settleQuietly();
  const waitingItsTurn = feed.settleQuietly();
  await close();
  await Promise.all([underWay, waitingItsTurn, feed.settleQuietly()]);

  assert.deepEqual(warnings, []);
});
