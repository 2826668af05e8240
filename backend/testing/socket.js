import { once } from 'node:events';
import WebSocket from 'ws';

const PATIENCE_MS = 20_000;

/** `frames` holds all that arrived. `next` gives the first frame of a type that it has not given before. */
export async function openSocket(url) {
  const raw = new WebSocket(new URL('/ws', url));
  const frames = [];
  const given = new WeakSet();
  raw.on('message', (bytes) => frames.push(JSON.parse(bytes)));
  const closed = new Promise((resolve) => raw.once('close', resolve));
  await once(raw, 'open');
  raw.on('error', () => {});

  async function next(type, matches = () => true) {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    for (;;) {
      const frame = frames.find(
        (candidate) => candidate.type === type && !given.has(candidate) && matches(candidate),
      );
      if (frame) {
        given.add(frame);
        return frame;
      }
      await once(raw, 'message', { signal }).catch(() => {
        throw new Error(`No "${type}" frame came; there were: ${frames.map((seen) => seen.type)}`);
      });
    }
  }

  return {
    raw,
    frames,
    next,
    closed,
    send: (frame) => raw.send(JSON.stringify(frame)),
    close: () => raw.close(),
  };
}
