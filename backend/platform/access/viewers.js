import { DAY_MS } from '@ras/rules/durations';
import { SIGN_IN } from '@ras/rules/sign-in';
import { prepared } from '../database/queries.js';
import { to, topicsOf } from '../events/audiences.js';
import { publish } from '../events/log.js';
import { digest, newSecret } from '../secrets.js';
import { instant } from '../time.js';
import { cachedByUser } from './user-cache.js';

const TOKEN = /^([0-9a-f-]{36})\.[\w-]{43}$/;
const ACCESS_CHANGED = 'access.changed';
const SESSIONS_CHANGED = 'sessions.changed';

export const changesViewer = ({ type }) => type === ACCESS_CHANGED || type === SESSIONS_CHANGED;

/** Call in the transaction that changes a user's role or links. */
export const accessChanged = (tx, userId) => publish(tx, to.user(userId), ACCESS_CHANGED, { userId });
const sessionsChanged = (tx, userId) => publish(tx, to.servers, SESSIONS_CHANGED, { userId });

export async function startSession(tx, userId) {
  const token = `${userId}.${newSecret()}`;
  await tx
    .insertInto('sessions')
    .values({ tokenHash: digest(token), userId, lastUsedAt: instant() })
    .execute();
  await sessionsChanged(tx, userId);
  return token;
}

/** Ends the session with that token, or with no token all of the user's. */
export async function endSessions(tx, userId, token) {
  const all = tx.deleteFrom('sessions').where('userId', '=', userId);
  await (token ? all.where('tokenHash', '=', digest(token)) : all).execute();
  await sessionsChanged(tx, userId);
}

const selectSessions = prepared((db, { userId }) =>
  db
    .selectFrom('users')
    .innerJoin('sessions', 'sessions.userId', 'users.id')
    .select(['phone', 'role', 'createdAt', 'firstLinkedAt', 'tokenHash', 'lastUsedAt'])
    .where('users.id', '=', userId),
);
const selectLinks = prepared((db, { userId }) =>
  db
    .selectFrom('residencies')
    .innerJoin('apartments', 'apartments.id', 'residencies.apartmentId')
    .select(['id', 'number', 'entrance', 'areaM2', 'accountNo', 'kind', 'linkedAt'])
    .where('userId', '=', userId)
    .where('active', '=', 1)
    .orderBy('sortKey'),
);

async function loadAccount(db, userId) {
  const sessions = await selectSessions(db, { userId });
  if (sessions.length === 0) return null;
  const { phone, role, createdAt, firstLinkedAt } = sessions[0];
  const links = new Map((await selectLinks(db, { userId })).map((link) => [link.id, link]));
  const viewer = { id: userId, phone, role, createdAt, firstLinkedAt, links };
  viewer.topics = topicsOf(viewer);
  return { viewer, lastUse: new Map(sessions.map((row) => [row.tokenHash, Date.parse(row.lastUsedAt)])) };
}

/** Turns a token into its viewer: the user with their role and active links, kept until those change. */
export function createViewers({ db, write, feed, log, clock }) {
  const accountOf = cachedByUser(feed, changesViewer, (userId) => loadAccount(db, userId));

  function noteUse(account, tokenHash) {
    account.lastUse.set(tokenHash, Date.now());
    write((tx) =>
      tx.updateTable('sessions').set({ lastUsedAt: instant() }).where('tokenHash', '=', tokenHash).execute(),
    ).catch((err) => log.warn({ err }, 'could not prolong a session'));
  }

  async function byToken(token) {
    const userId = TOKEN.exec(token)?.[1];
    if (!userId) return null;
    const account = await accountOf(userId);
    const tokenHash = digest(token);
    if (!account?.lastUse.has(tokenHash)) return null;
    const idleMs = Date.now() - account.lastUse.get(tokenHash);
    // A refusal makes the app throw its token away, so a clock that has just jumped is not believed.
    if (idleMs >= SIGN_IN.sessionLifeMs && !(await clock.hasJumped())) return null;
    if (Math.abs(idleMs) > DAY_MS) noteUse(account, tokenHash);
    return account.viewer;
  }

  return { byToken };
}
