import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '@ras/rules/limits';
import { onPostgres } from '../testing/data.js';
import { postAs } from '../testing/news.js';
import { startBuildingProcess } from '../testing/server-process.js';
import { MEGABYTE, peakMegabytesDuring, withoutProc } from './support/memory.js';
import { TRIAL, isFull } from './support/sizes.js';

const STALLED = isFull ? 100 : 3;
// At three bytes a character, enough to overflow what the system buffers for a socket.
const POSTS = 450;
const BODY = '№'.repeat(LIMITS.postBody);
const CLOSED_ABRUPTLY = 1006;
const skip = withoutProc || (onPostgres && 'runs with the SQLite tests');

const postsIn = ({ frames }) =>
  frames.filter(({ type }) => type === 'news.published').map(({ data }) => data.id);

async function start(t) {
  const building = await startBuildingProcess();
  t.after(building.close);
  return { ...building, resident: await building.addResident() };
}

test(
  'sockets that stop reading are dropped, cost others nothing, and catch up later',
  { ...TRIAL, skip },
  async (t) => {
    const { manager, resident, process: server } = await start(t);
    const reading = await resident.socket();
    const stalled = await Promise.all(Array.from({ length: STALLED }, () => resident.socket()));
    for (const { raw } of stalled) raw.pause();
    t.after(() => stalled.forEach(({ raw }) => raw.terminate()));

    const posted = [];
    const peak = await peakMegabytesDuring(server().pid, async () => {
      while (posted.length < POSTS) posted.push((await postAs(manager, 'Отчёт', { body: BODY })).id);
    });
    await reading.next('news.published', ({ data }) => data.id === posted.at(-1));
    assert.deepEqual(postsIn(reading), posted);
    assert.ok(peak < 512, `The server took ${peak} MB.`);

    const [dropped] = stalled;
    dropped.raw.resume();
    assert.equal(await dropped.closed, CLOSED_ABRUPTLY);
    const again = await resident.socket({ after: dropped.frames.at(-1).seq });
    assert.deepEqual([...postsIn(dropped), ...postsIn(again)], posted);
    const owed = Math.round((STALLED * POSTS * Buffer.byteLength(BODY)) / MEGABYTE);
    t.diagnostic(`${STALLED} stalled sockets were owed ${owed} MB. Peak memory: ${peak} MB.`);
  },
);

test('a socket that keeps asking and never reads the answers is dropped', { ...TRIAL, skip }, async (t) => {
  const { resident } = await start(t);
  // A refusal repeats the frame's clientId, so each answer is as long as its question.
  const frame = JSON.stringify({ type: 'message', clientId: 'x'.repeat(LIMITS.frameBytes - 100) });
  const { raw } = await resident.socket();
  t.after(() => raw.terminate());
  raw.pause();
  let failure;
  for (let sent = 0; sent < 2000 && !failure; sent++) {
    failure = await new Promise((done) => raw.send(frame, done));
  }
  assert.ok(failure, 'The socket is still served.');
  await resident.get('/me');
});
