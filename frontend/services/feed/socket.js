import { SECOND_MS } from '@ras/rules/durations';
import { backoffMs } from '../delivery/backoff';

const IDLE_MS = 25 * SECOND_MS;
const DEADLINE_MS = 10 * SECOND_MS;
const TOKEN_REFUSED = 4401;

/**
 * A connection that comes back by itself while it is wanted. `onEvents({ events, seq, reset })` gets the
 * backlog as one batch, and each later event alone. `onTime(now, askedAt)` hears the server's clock.
 */
export function createSocket({ connect, hello, onEvents, onReady, onPong, onTime, onDown, onTokenRefused }) {
  let link = null;
  let timer = null;
  let failures = 0;

  function after(ms, action) {
    clearTimeout(timer);
    timer = setTimeout(action, ms);
  }

  // React Native's WebSocket has no ping and no read timeout, so a dead link looks open for ever.
  function ping() {
    if (!link?.ready) return;
    link.askedAt = Date.now();
    link.socket.send(JSON.stringify({ type: 'ping' }));
    after(DEADLINE_MS, fail);
  }

  function becomeReady({ seq, reset }) {
    failures = 0;
    link.ready = true;
    link.settle();
    onEvents({ events: link.backlog.splice(0), seq, reset });
    onReady();
  }

  function receive(frame) {
    if (link.ready || frame.type === 'ready') after(IDLE_MS, ping);
    else after(DEADLINE_MS, fail);

    if (frame.now) onTime?.(frame.now, link.askedAt);
    if (frame.type === 'ready') becomeReady(frame);
    else if (frame.type === 'pong') onPong();
    else if (link.ready) onEvents({ events: [frame], seq: frame.seq });
    else link.backlog.push(frame);
  }

  function close() {
    clearTimeout(timer);
    if (!link) return;
    Object.assign(link.socket, { onopen: null, onmessage: null, onclose: null });
    link.socket.close();
    link.settle();
    link = null;
  }

  function fail({ code } = {}) {
    const wasReady = link.ready;
    close();
    if (code === TOKEN_REFUSED) return onTokenRefused();
    failures += 1;
    after(backoffMs(failures), open);
    onDown({ wasReady });
  }

  /** Resolves when the connection is ready, or this try at it has failed. */
  function open() {
    if (link) return link.settled;
    const socket = connect();
    link = { socket, ready: false, backlog: [], askedAt: Date.now() };
    link.settled = new Promise((resolve) => {
      link.settle = resolve;
    });
    socket.onopen = () => socket.send(JSON.stringify({ type: 'hello', ...hello() }));
    socket.onmessage = ({ data }) => receive(JSON.parse(data));
    socket.onerror = () => {};
    socket.onclose = fail;
    after(DEADLINE_MS, fail);
    return link.settled;
  }

  return { open, close, ping };
}
