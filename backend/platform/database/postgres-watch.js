import { Socket } from 'node:net';
import pg from 'pg';

const BEAT_MS = 1000;
// Counted in beats, so that a stall of this process is not blamed on the database.
const SILENT_BEATS = 4;
const GIVE_UP_MS = 10_000;

const frozenError = () => Object.assign(new Error('PostgreSQL does not answer.'), { code: 'ETIMEDOUT' });

function trackedSocket(sockets) {
  const socket = new Socket();
  sockets.add(socket.once('close', () => sockets.delete(socket)));
  return socket;
}

/**
 * A frozen server keeps its connections open, and a limit on each query would also end a long migration.
 * So a connection of its own asks each second, and while that gets no answer every `newSocket()` fails.
 */
export function watchForFreeze(connectionString) {
  const watched = new Set();
  const own = new Set();
  const probe = new pg.Pool({
    connectionString,
    max: 1,
    stream: () => trackedSocket(own),
    connectionTimeoutMillis: GIVE_UP_MS,
    query_timeout: GIVE_UP_MS,
  }).on('error', () => {});
  let silentBeats = 0;
  let asking = null;

  const isFrozen = () => silentBeats >= SILENT_BEATS;

  async function ask() {
    // A refusal, which has a code, is an answer too: queries then fail by themselves.
    const answered = await probe.query('select 1').then(
      () => true,
      ({ code }) => Boolean(code),
    );
    if (answered) silentBeats = 0;
    asking = null;
  }

  const beat = setInterval(() => {
    if (asking) silentBeats += 1;
    asking ??= ask();
    if (isFrozen()) watched.forEach((socket) => socket.destroy(frozenError()));
  }, BEAT_MS).unref();

  return {
    newSocket() {
      const socket = trackedSocket(watched);
      if (isFrozen()) setImmediate(() => socket.destroy(frozenError()));
      return socket;
    },
    async stop() {
      clearInterval(beat);
      const ended = probe.end();
      for (const socket of [...own, ...watched]) socket.destroy();
      await ended;
    },
  };
}
