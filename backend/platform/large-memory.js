import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { createMutex } from '@ras/rules/support/mutex';

const inTurn = createMutex();
let wasInThread = true;

function collectGarbage() {
  setFlagsFromString('--expose-gc');
  runInNewContext('gc')();
}

/**
 * For whatever can take hundreds of megabytes: decoding a large photo, or importing a file.
 * That work is outside this heap, so the heap would see no reason to let go of what the last one left.
 */
export const inLargeMemoryTurn = (work, { isInThread = false } = {}) =>
  inTurn(() => {
    // A thread leaves nothing behind, and collecting holds up every request.
    if (!isInThread || !wasInThread) collectGarbage();
    wasInThread = isInThread;
    return work();
  });
