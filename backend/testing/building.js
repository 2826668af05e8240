import { fileURLToPath } from 'node:url';
import { setRole } from '../features/building/api.js';
import { readConfig } from '../platform/config.js';
import { createLog } from '../platform/log.js';
import { startServer } from '../server.js';
import { setClock } from './clock.js';
import { watchAnswers } from './declared-answers.js';
import { emptyData } from './empty-data.js';
import { MANAGER_PHONE, arrangePeople } from './people.js';
import { codeFor, inbox } from './sms-inbox.js';

/**
 * Starts the real server in this process on empty data, with a signed-in manager, and removes it after
 * the test. The clock starts at `now` and belongs to the process, so a file's tests run one at a time.
 */
export async function startBuilding(t, { now = '2027-01-20T09:00:00Z', env: ownEnv } = {}) {
  setClock(now);
  Object.assign(inbox, { texts: [], failure: null });
  const data = await emptyData();
  const env = {
    ...data.env,
    PORT: '0',
    RAS_SMS: fileURLToPath(new URL('./sms-inbox.js', import.meta.url)),
    RAS_RATE_LIMITS: 'off',
    // A test that moves the clock means that the time has really passed.
    RAS_CLOCK_GUARD: 'off',
    ...ownEnv,
  };
  const start = () => startServer(readConfig(env), createLog('error'));
  let server = await start();
  env.PORT = new URL(server.url).port;
  t.after(async () => {
    await server.stop();
    await data.remove();
  });
  await watchAnswers(server.url);
  await server.context.write((tx) => setRole(tx, MANAGER_PHONE, 'manager'));

  return {
    ...(await arrangePeople(server.url, codeFor)),
    url: server.url,
    env,
    inbox,
    context: () => server.context,
    runJobs: () => server.runJobs(),

    /** Stops, runs `whileDown`, and starts again on the same port and data. */
    async restart(whileDown) {
      await server.stop();
      await whileDown?.();
      server = await start();
    },
  };
}
