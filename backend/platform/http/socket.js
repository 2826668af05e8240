import { LIMITS } from '@ras/rules/limits';
import { checkRole, isKnownRole } from '../access/rules.js';
import { createHub } from '../events/hub.js';
import { malformed } from '../refusal.js';
import { serializerOf } from './answers.js';
import { toRefusal } from './errors.js';
import { object, orNull, seq, text } from './schemas.js';
import { CLOSE, Subscriber } from './subscriber.js';
import { checkerOf } from './validation.js';

const HELLO_WITHIN_MS = 10_000;
const PING_EVERY_MS = 60_000;
const checkHello = checkerOf(object({ token: text(200), 'after?': orNull(seq) }));

function parseFrame(bytes) {
  try {
    return JSON.parse(bytes) ?? {};
  } catch {
    return {};
  }
}

function frameHandlers(frames) {
  const compile = ([type, { role, body, returns, handler }]) => {
    if (!isKnownRole(role) || !returns)
      throw new Error(`The frame "${type}" must declare its role and its answer.`);
    return [
      type,
      {
        role,
        check: checkerOf(object(body)),
        toJson: serializerOf(returns),
        handler,
      },
    ];
  };
  return new Map(frames.map(compile));
}

function dropSilentSockets(app) {
  const unanswered = new WeakSet();
  const timer = setInterval(() => {
    for (const socket of app.websocketServer.clients) {
      if (unanswered.has(socket)) socket.terminate();
      unanswered.add(socket);
      socket.once('pong', () => unanswered.delete(socket)).ping();
    }
  }, PING_EVERY_MS).unref();
  app.addHook('onClose', async () => clearInterval(timer));
}

export function serveSocket(app, context, { frames, usualLimiter }) {
  const { feed, viewers, delivery, log } = context;
  const hub = createHub(context);
  const handlers = frameHandlers(frames);
  dropSilentSockets(app);

  async function greet(subscriber, hello) {
    if (hello.type !== 'hello' || typeof hello.token !== 'string') return subscriber.turnAway();
    checkHello(hello);
    subscriber.token = hello.token;
    await feed.settle();
    // Loading the viewer first keeps the hub's turn short when every app reconnects at once.
    if (!(await viewers.byToken(hello.token))) return subscriber.turnAway();
    await subscriber.catchUp(delivery, hello.after, await hub.join(subscriber));
  }

  async function answer(subscriber, request, frame) {
    if (frame.type === 'ping') return subscriber.send({ type: 'pong', now: Date.now() });
    const clientId = typeof frame.clientId === 'string' ? frame.clientId : undefined;
    try {
      await feed.settle();
      request.viewer = await viewers.byToken(subscriber.token);
      if (!request.viewer) return subscriber.turnAway();
      await usualLimiter(request);
      const known = handlers.get(frame.type);
      if (!known) throw malformed('The frame is not JSON of a type that this server takes.');
      checkRole(request.viewer, known.role);
      known.check(frame);
      const result = await known.handler({ viewer: request.viewer, body: frame });
      subscriber.send({ type: 'ack', clientId, data: JSON.parse(known.toJson(result)) });
    } catch (error) {
      const refusal = toRefusal(error, log, '/ws');
      subscriber.send({ type: 'error', clientId, status: refusal.status, error: refusal });
    }
  }

  app.get('/ws', { websocket: true, compress: false }, (socket, request) => {
    const subscriber = new Subscriber(socket);
    const helloTimer = setTimeout(() => socket.terminate(), HELLO_WITHIN_MS);
    let turn = null;
    let waiting = 0;

    function take(frame) {
      if (turn) return turn.then(() => subscriber.isOpen() && answer(subscriber, request, frame));
      clearTimeout(helloTimer);
      return greet(subscriber, frame).catch((error) => {
        const { status, code } = toRefusal(error, log, '/ws');
        socket.close(status === 400 ? CLOSE.malformed : CLOSE.tryAgain, code);
      });
    }

    // Frames are answered in order, and a sender that runs ahead is not read until they are.
    socket.on('message', (bytes) => {
      if (++waiting > 8) socket.pause();
      turn = take(parseFrame(bytes)).then(() => --waiting === 0 && socket.resume());
    });
    socket.on('close', () => {
      clearTimeout(helloTimer);
      hub.leave(subscriber);
    });
  });
}

export const socketOptions = {
  options: { maxPayload: LIMITS.frameBytes },
  // `ws` has already closed the socket with the fitting code, such as 1009 for a frame past the limit.
  errorHandler() {},
  preClose(done) {
    for (const socket of this.websocketServer.clients) socket.terminate();
    this.websocketServer.close(done);
  },
};
