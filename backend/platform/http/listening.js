import { SettingError } from '../config.js';

const GRACE_MS = 10_000;
// After a restart every open app connects at once.
const WAITING_CONNECTIONS = 8192;

export async function listen(app, { host, port }) {
  try {
    return await app.listen({ host, port, backlog: WAITING_CONNECTIONS });
  } catch (error) {
    if (!error.syscall) throw error;
    const setting = ['EADDRINUSE', 'EACCES'].includes(error.code) ? 'PORT' : 'HOST';
    throw new SettingError(setting, `can't be listened on: ${error.message}`);
  }
}

/** Lets requests under way finish, but waits neither for kept-alive connections nor long for stalled ones. */
export async function closeGently(app) {
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}
