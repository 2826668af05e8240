import WebSocket from 'ws';

const RECONNECT_MS = 50;

/** A socket that comes back by its cursor whenever it is lost, as the app's does. */
export function follow(url, token, after) {
  const events = [];
  const awaited = new Map();
  let socket;
  let isReady = false;
  let isStopped = false;
  let resets = 0;

  function take(frame) {
    if (frame.type === 'ready') isReady = true;
    else if (frame.seq) events.push(frame);
    else awaited.get(frame.clientId)?.({ status: frame.status ?? 200, body: frame.data ?? frame });
    if (frame.reset) resets += 1;
    after = frame.seq ?? after;
  }

  function connect() {
    if (isStopped) return;
    socket = new WebSocket(new URL('/ws', url));
    socket.on('open', () => socket.send(JSON.stringify({ type: 'hello', token, after })));
    socket.on('message', (bytes) => take(JSON.parse(bytes)));
    socket.on('error', () => {});
    socket.on('close', () => {
      isReady = false;
      awaited.forEach((answer) => answer(null));
      setTimeout(connect, RECONNECT_MS);
    });
  }
  connect();

  return {
    events,
    resets: () => resets,

    /** Gives the frame's answer as `{ status, body }`, or null if the socket was lost first. */
    async exchange(frame) {
      if (!isReady) return null;
      socket.send(JSON.stringify(frame));
      const answer = await new Promise((resolve) => awaited.set(frame.clientId, resolve));
      awaited.delete(frame.clientId);
      return answer;
    },

    stop() {
      isStopped = true;
      socket.terminate();
    },
  };
}
