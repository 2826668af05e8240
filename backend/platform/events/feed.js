import { setImmediate as nextTurn } from 'node:timers/promises';
import { eventsAfter, newestSeq } from './log.js';

const PAGE = 1000;
// Notices other processes' commits while no request comes, such as `ras add-manager` beside the server.
const POLL_MS = 1000;

/** Follows the stored events, whoever committed them, and hands each batch to its listeners in order. */
export async function followFeed(database, log) {
  const listeners = [];
  let head = await newestSeq(database.reader);
  let settledVersion;
  let reading = null;
  let nextRead = null;
  let nextLook = null;
  let stopped = false;

  async function readToEnd() {
    const version = database.version();
    let events;
    do {
      events = await eventsAfter(database.reader, head, PAGE);
      if (events.length === 0) break;
      head = events.at(-1).seq;
      for (const listener of listeners) listener(events);
    } while (events.length === PAGE);
    settledVersion = version;
  }

  function startReading() {
    nextRead = null;
    reading = readToEnd().finally(() => (reading = null));
    return reading;
  }

  /** Resolves once everything committed before the call has reached the listeners, so caches are right. */
  async function settle() {
    if (stopped || settledVersion === database.version()) return;
    // A read under way may have started before the commit in question, so callers share the next one.
    await (nextRead ?? (reading ? (nextRead = reading.then(startReading, startReading)) : startReading()));
  }

  /** As `settle`, for requests. Those that arrive in one turn of the event loop share one look at the database. */
  const settleTogether = () =>
    (nextLook ??= nextTurn().then(() => {
      nextLook = null;
      return settle();
    }));

  const settleQuietly = () => settle().catch((err) => log.warn({ err }, 'could not read the event feed'));
  const poll = setInterval(settleQuietly, POLL_MS).unref();
  database.onCommitElsewhere(settleQuietly);

  /** Gives a getter for `load()`'s result, kept until an event whose type starts with a prefix. */
  function cached(typePrefixes, load) {
    let value = null;
    listeners.push((events) => {
      if (events.some(({ type }) => typePrefixes.some((prefix) => type.startsWith(prefix)))) value = null;
    });
    return () =>
      (value ??= load().catch((error) => {
        value = null;
        throw error;
      }));
  }

  return {
    head: () => head,
    listen: (listener) => listeners.push(listener),
    settle,
    settleTogether,
    settleQuietly,
    cached,
    /** Resolves once no read is left, so that the database can close. */
    async stop() {
      stopped = true;
      clearInterval(poll);
      await Promise.allSettled([reading, nextRead]);
    },
  };
}
