import { getCursor } from '../cache/persistence';
import { noteServerTime } from '../clock';
import { SERVER_URL } from '../device/server';
import { reportRefusedToken } from '../http';
import { createSocket } from './socket';
import { createEventReader, markLevelWithServer } from './reader';

/** One session's event feed. `onLevel` is called each time it has caught up, `onAlive` on each heartbeat. */
export function createFeed(session, features, { onLevel, onAlive }) {
  const reader = createEventReader(session, features);
  let applied = Promise.resolve();

  const socket = createSocket({
    connect: () => new WebSocket(`${SERVER_URL.replace(/^http/i, 'ws')}/ws`),
    hello: () => ({ token: session.token, after: getCursor() ?? undefined }),
    onEvents(batch) {
      applied = reader.take(batch);
    },
    onReady: () => applied.then(onLevel),
    onPong() {
      markLevelWithServer();
      onAlive();
    },
    // A start with everything cached makes no request that would set the clock.
    onTime: noteServerTime,
    // Some networks let requests through and not sockets. If this fails too, the app is offline.
    onDown({ wasReady }) {
      if (!wasReady) reader.catchUp().then(onLevel, () => {});
    },
    onTokenRefused: () => reportRefusedToken(session.token),
  });

  return { ...socket, catchUp: reader.catchUp };
}
