import { spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { emptyData } from './empty-data.js';
import { MANAGER_PHONE, arrangePeople } from './people.js';

const CLI = fileURLToPath(new URL('../cli.js', import.meta.url));
const SHIFTED_CLOCK = new URL('./shifted-clock.js', import.meta.url).href;
const PATIENCE_MS = 30_000;

const running = new Set();
process.on('exit', () => running.forEach((child) => child.kill('SIGKILL')));

// This process's own Date may have been moved.
const realNow = () => Math.round(performance.timeOrigin + performance.now());

/** The setting that makes a process's clock start at that instant. */
export const clockAt = (instant) => ({ CLOCK_SHIFT_MS: String(new Date(instant) - realNow()) });

// The developer's own settings are left out, so that a test can never reach real data.
export function spawnRas(args, env, cli = CLI) {
  const preload = env.CLOCK_SHIFT_MS ? ['--import', SHIFTED_CLOCK] : [];
  const child = spawn(process.execPath, [...preload, cli, ...args], {
    env: { PATH: process.env.PATH, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  running.add(child.on('close', () => running.delete(child)));
  const output = { stdout: '', stderr: '' };
  for (const name of Object.keys(output)) {
    child[name].setEncoding('utf8').on('data', (text) => (output[name] += text));
  }
  const ended = once(child, 'close').then(([code, signal]) => ({ code, signal, ...output }));
  return { child, output, ended };
}

/** Runs a `ras` command to its end, and gives `{ code, stdout, stderr }`. */
export function ras(args, env, cli) {
  const { child, ended } = spawnRas(args, env, cli);
  const giveUp = setTimeout(() => child.kill('SIGKILL'), 2 * PATIENCE_MS);
  return ended.finally(() => clearTimeout(giveUp));
}

/** Starts `ras serve` as a process of its own and waits until it listens. */
export async function serve(env, cli) {
  const { child, output, ended } = spawnRas(['serve'], { PORT: '0', ...env }, cli);
  const lines = new EventEmitter();
  const texts = [];
  const used = new WeakSet();

  createInterface(child.stdout).on('line', (line) => {
    const [, url] = /^Listening on (\S+)/.exec(line) ?? [];
    const [, phone, text] = /^SMS to (\+7\d{10}): (.*)/.exec(line) ?? [];
    if (url) lines.emit('listening', url);
    if (phone) lines.emit('text', texts.push({ phone, text }));
  });
  const [url] = await Promise.race([
    once(lines, 'listening'),
    ended.then(({ stderr }) => Promise.reject(new Error(`The server did not start: ${stderr}`))),
  ]);

  /** Waits for a sign-in code that it has not given before. */
  async function codeFor(phone) {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    for (;;) {
      const newest = texts.findLast((sent) => sent.phone === phone && /\d{6}/.test(sent.text));
      if (newest && !used.has(newest)) {
        used.add(newest);
        return /\d{6}/.exec(newest.text)[0];
      }
      await once(lines, 'text', { signal });
    }
  }

  function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return ended;
  }

  return { url, pid: child.pid, output, texts, codeFor, stop };
}

/** As `startBuilding`, but with the server in a process of its own. The caller must `close()` it. */
export async function startBuildingProcess({
  now = '2027-01-20T09:00:00Z',
  env: ownEnv,
  postgres,
  cli,
} = {}) {
  const data = await emptyData({ postgres });
  const env = { ...data.env, ...clockAt(now), RAS_RATE_LIMITS: 'off', ...ownEnv };
  let server;

  async function close() {
    await server?.stop('SIGKILL');
    await data.remove();
  }

  try {
    await ras(['add-manager', MANAGER_PHONE], env, cli);
    server = await serve(env, cli);
    env.PORT = new URL(server.url).port;
    const codeFor = (phone) => server.codeFor(phone);
    return {
      ...(await arrangePeople(server.url, codeFor)),
      url: server.url,
      env,
      codeFor,
      process: () => server,
      close,

      /** Stops, runs `whileDown`, and starts again on the same port and data, at the instant `now` if given. */
      async restart({ now: restartAt, signal, whileDown } = {}) {
        await server.stop(signal);
        await whileDown?.();
        if (restartAt) Object.assign(env, clockAt(restartAt));
        server = await serve(env, cli);
      },
    };
  } catch (error) {
    await close();
    throw error;
  }
}
