import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { Refusal } from '../refusal.js';
import { prepared } from './queries.js';

const MOST_IN_A_COMMIT = 200;
const savepoint = prepared(() => sql`savepoint one_write`);
const release = prepared(() => sql`release savepoint one_write`);
const undo = prepared(() => sql`rollback to savepoint one_write`);

async function attempt(tx, job) {
  await savepoint(tx);
  try {
    job.result = await job.work(tx);
  } catch (error) {
    job.error = error;
    // Some failures, such as a full disk, have ended the whole transaction already.
    await undo(tx).catch(() => Promise.reject(error));
  }
  await release(tx);
}

function answer(job) {
  if (job.error) job.reject(job.error);
  else if (job.result instanceof Refusal) job.reject(job.result);
  else job.resolve(job.result);
}

/**
 * Runs writes one at a time and commits those that waited together, so they share one disk flush.
 * A write that throws is undone alone. One that returns a Refusal is kept, and then refused.
 * Nothing is answered before its commit.
 */
export function createWriteQueue(driver, afterCommit) {
  const waiting = [];
  let draining = null;

  async function commit(batch) {
    try {
      await driver.transaction(async (tx) => {
        for (const job of batch) await attempt(tx, job);
      });
    } catch (error) {
      batch.forEach((job) => job.reject(error));
      return;
    }
    await afterCommit();
    batch.forEach(answer);
  }

  /** A flush costs as much as ten writes, so a commit waits while each turn still brings it more. */
  async function gather() {
    let before;
    do {
      before = waiting.length;
      await nextTurn();
    } while (waiting.length > before && waiting.length < MOST_IN_A_COMMIT);
  }

  async function drain() {
    do {
      await gather();
      await commit(waiting.splice(0, MOST_IN_A_COMMIT));
    } while (waiting.length > 0);
    draining = null;
  }

  return {
    write: (work) =>
      new Promise((resolve, reject) => {
        waiting.push({ work, resolve, reject });
        draining ??= drain();
      }),
    finish: () => draining,
  };
}
