import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { MINUTE_MS } from '@ras/rules/durations';
import { Refusal } from './refusal.js';

const ENTRY = new URL('./threads-entry.js', import.meta.url);
const OVER_THE_LIMITS = ['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'];

/**
 * Calls a module's exported function in a thread of its own: the server keeps answering meanwhile, and gets
 * the memory back afterwards. `input` and the result are copied, so they hold data only; a Buffer arrives
 * as a Uint8Array. A Refusal thrown there is thrown here, and so is `too_complex` past the limits.
 */
export async function inThread(moduleUrl, name, input, { heapMb = 200, timeoutMs = MINUTE_MS } = {}) {
  const worker = new Worker(ENTRY, {
    workerData: { moduleUrl: String(moduleUrl), name, input },
    resourceLimits: { maxOldGenerationSizeMb: heapMb, maxYoungGenerationSizeMb: 16 },
    execArgv: [],
  });
  try {
    const [{ result, refusal }] = await once(worker, 'message', { signal: AbortSignal.timeout(timeoutMs) });
    if (refusal) throw new Refusal(refusal.status, refusal.code, refusal.message, refusal.details);
    return result;
  } catch (error) {
    if (!OVER_THE_LIMITS.includes(error.code)) throw error;
    throw new Refusal(422, 'too_complex', 'This takes too much time or memory. Do it in smaller parts.');
  } finally {
    await worker.terminate();
  }
}
