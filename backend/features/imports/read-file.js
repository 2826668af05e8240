import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { MINUTE_MS } from '@ras/rules/durations';

const THREAD = new URL('./reading-thread.js', import.meta.url);
const RESOURCE_LIMITS = { maxOldGenerationSizeMb: 200, maxYoungGenerationSizeMb: 16 };
const OVER_THE_LIMITS = ['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'];

/**
 * Reads a file of `bills` or a `register` in a thread of its own: the server keeps answering meanwhile,
 * and gets the memory back afterwards. Gives `{ batches, problems, facts }` or `{ refusal }`.
 */
export async function readFile(kind, bytes, building) {
  const worker = new Worker(THREAD, {
    workerData: { kind, bytes, building },
    resourceLimits: RESOURCE_LIMITS,
    execArgv: [],
  });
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
