import { once } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';
import { MINUTE_MS } from '@ras/rules/durations';
import { Refusal } from '../../platform/refusal.js';
import { described } from './messages.js';

const THREAD = new URL('./reading-thread.js', import.meta.url);
const RESOURCE_LIMITS = { maxOldGenerationSizeMb: 200, maxYoungGenerationSizeMb: 16 };
const OVER_THE_LIMITS = ['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'];

async function askThread(workerData) {
  const worker = new Worker(THREAD, { workerData, resourceLimits: RESOURCE_LIMITS, execArgv: [] });
  try {
    const [answer] = await once(worker, 'message', { signal: AbortSignal.timeout(MINUTE_MS) });
    return answer;
  } catch (error) {
    if (!OVER_THE_LIMITS.includes(error.code)) throw error;
    return { refusal: { code: 'too_complex' } };
  } finally {
    await worker.terminate();
  }
}

async function* unpacked(batches) {
  while (batches.length > 0) {
    // SQLite answers without yielding, so other requests get their turn here.
    await nextTurn();
    yield JSON.parse(Buffer.from(batches.shift()).toString());
  }
}

/**
 * Reads a file of `bills` or a `register` in a thread of its own: the server keeps answering meanwhile,
 * and gets the memory back afterwards. Gives `{ batches, problems, facts }`, or refuses the file whole.
 */
export async function readFile(kind, path, building) {
  const { refusal, batches, problems, facts } = await askThread({ kind, path, building });
  if (!refusal) return { batches: unpacked(batches), problems, facts };
  const { code, message, ...details } = described(refusal);
  throw new Refusal(422, code, message, details);
}
