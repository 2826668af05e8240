import { phone } from './phone';

// A stand-in for the server, behind axios and WebSocket. The browser tests use the real one.

const freshState = () => ({
  online: true,
  answersToLose: 0,
  socketsBlocked: false,
  /** Sockets stay open and carry nothing. */
  silent: false,
  clockAhead: 0,
  events: [],
  oldestSeq: 0,
  /** `/me` answers, by phone. */
  accounts: {},
  tokens: new Map(),
  /** Handlers by `GET /news`. Each gets `{ me, params, body }` and gives the data, or throws `{ status, code }`. */
  routes: {},
  /** Takes `(route, request)` for any route that has no handler. */
  otherRoutes() {
    throw { status: 404, code: 'not_found' };
  },
  requests: [],
  sockets: new Set(),
});

export const server = (globalThis.serverUnderTest ??= freshState());
export const resetServer = () => Object.assign(server, freshState());

export function addAccount(phoneNumber, fields) {
  server.accounts[phoneNumber] = {
    user: { id: `user${phoneNumber}`, phone: phoneNumber, role: 'resident' },
    apartments: [{ id: 'flat-1', number: '1', linkedAt: '2020-01-01T00:00:00.000Z' }],
    settings: { utcOffsetMinutes: 180 },
    unreadNews: 0,
    unreadMessages: 0,
    chats: [],
    ...fields,
  };
  return server.accounts[phoneNumber];
}

export function emitEvent(type, data = {}) {
  const event = { seq: server.events.length + 1, type, data };
  server.events.push(event);
  server.sockets.forEach((socket) => socket.push(event));
}

function eventsAfter(after = server.events.length) {
  const reset = after < server.oldestSeq;
  return { items: reset ? [] : server.events.slice(after), next: null, seq: server.events.length, reset };
}

function verify({ body }) {
  const token = `token-${server.requests.length}`;
  const me = server.accounts[body.phone];
  server.tokens.set(token, body.phone);
  return { token, user: me.user, role: me.user.role, me, seq: server.events.length };
}

const OPEN_ROUTES = {
  'POST /auth/code': () => ({ resendInSeconds: 60 }),
  'POST /auth/verify': verify,
  'GET /health': () => ({}),
};
const CORE_ROUTES = {
  'GET /me': ({ me }) => me,
  'GET /events': ({ params }) => eventsAfter(params.after),
  'POST /auth/sign-out': () => ({}),
};

const networkError = () => Object.assign(new Error('Network Error'), { isAxiosError: true });

function bodyOf({ data }) {
  if (!(data instanceof FormData)) return data && JSON.parse(data);
  const [file] = data.getAll('file');
  // On Android both of these look like a lost connection.
  if (!file.type || !phone.files.has(file.uri)) throw networkError();
  return file;
}

async function answer(route, request) {
  const handle = server.routes[route] ?? OPEN_ROUTES[route] ?? CORE_ROUTES[route];
  try {
    if (!request.me && !OPEN_ROUTES[route]) throw { status: 401, code: 'unauthorized' };
    const data = await (handle ? handle(request) : server.otherRoutes(route, request));
    return { status: 200, data: JSON.stringify(data ?? {}) };
  } catch ({ status = 500, ...error }) {
    return { status, data: JSON.stringify({ error: { code: 'internal', ...error } }) };
  }
}

async function adapter(config) {
  if (!server.online) throw networkError();
  const route = `${config.method.toUpperCase()} ${config.url}`;
  const me = server.accounts[server.tokens.get(config.headers.Authorization?.replace('Bearer ', ''))];
  server.requests.push(route);
  const response = await answer(route, { me, params: config.params, body: bodyOf(config) });
  if (server.answersToLose > 0) {
    server.answersToLose -= 1;
    throw networkError();
  }
  return { ...response, config, headers: { 'x-server-time': String(Date.now() + server.clockAhead) } };
}

class Socket {
  constructor() {
    setTimeout(() => (server.online && !server.socketsBlocked ? this.onopen?.() : this.drop(1006)));
  }

  push(frame) {
    if (server.online && !server.silent) setTimeout(() => this.onmessage?.({ data: JSON.stringify(frame) }));
  }

  greet({ token, after }) {
    if (!server.tokens.has(token)) return this.drop(4401);
    const { items, seq, reset } = eventsAfter(after);
    server.sockets.add(this);
    [...items, { type: 'ready', seq, reset }].forEach((frame) => this.push(frame));
  }

  send(text) {
    const frame = JSON.parse(text);
    if (frame.type === 'hello') this.greet(frame);
    else if (frame.type === 'ping') this.push({ type: 'pong' });
  }

  drop(code) {
    this.close();
    this.onclose?.({ code });
  }

  close() {
    server.sockets.delete(this);
  }
}

/** Call it before the app's first request. */
export function connectServer() {
  globalThis.WebSocket = Socket;
  globalThis.FormData = require('react-native/Libraries/Network/FormData').default;
  // axios notes what FormData is as it loads.
  require('axios').default.defaults.adapter = adapter;
}
