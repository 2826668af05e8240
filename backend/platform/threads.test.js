import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Refusal } from './refusal.js';
import { inThread } from './threads.js';

const WORK = `data:text/javascript,${encodeURIComponent(`
  import { Refusal } from '${new URL('./refusal.js', import.meta.url)}';
  export const double = async (numbers) => numbers.map((number) => number * 2);
  export const refuse = () => { throw new Refusal(409, 'taken', 'Taken.', { by: 'Anna' }); };
  export const fail = () => { throw new RangeError('broken'); };
  export const spin = () => { for (;;); };
  export const hoard = () => { for (const kept = []; ; ) kept.push(new Array(10_000).fill(kept.length)); };
`)}`;

test('a function runs in a thread and gives its result', async () => {
  assert.deepEqual(await inThread(WORK, 'double', [1, 2]), [2, 4]);
});

test('a refusal and an error there are thrown here', async () => {
  await assert.rejects(inThread(WORK, 'refuse'), new Refusal(409, 'taken', 'Taken.', { by: 'Anna' }));
  await assert.rejects(inThread(WORK, 'fail'), { name: 'RangeError', message: 'broken' });
});

test('work past the limits of time or memory is refused', async () => {
  await assert.rejects(inThread(WORK, 'spin', null, { timeoutMs: 100 }), { code: 'too_complex' });
  await assert.rejects(inThread(WORK, 'hoard', null, { heapMb: 16 }), { code: 'too_complex' });
});
