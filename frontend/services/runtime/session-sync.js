import { SECOND_MS } from '@ras/rules/durations';
import { useConnection } from '@/stores/connection';
import { hasFailedQueries, onRefetch, refetchOutdated } from '../cache/freshness';
import { saveCache } from '../cache/persistence';
import { scheduleBackgroundWork } from '../device/background';
import { reportCrash } from '../device/crash-reports';
import { isForeground, onForegroundChange, RUNS_IN_BACKGROUND } from '../device/foreground';
import { onNetworkChange } from '../device/network';
import { createFeed } from '../feed';
import { startLanguage } from '../i18n';
import { drainOutbox, loadOutbox, openOutbox } from '../outbox';
import { readPermission } from '../push';
import { applyReminders } from '../push/reminders';
import { keepPushCurrent } from '../push/upkeep';
import { followAccess } from './access';
import { features } from './features';
import { createRefetcher } from './refetcher';

// The first screen gets the network and the processor to itself for this long.
const HEAD_START_MS = 700;
const RECHECK_MS = 3 * SECOND_MS;

const kinds = () => Object.assign({}, ...features.map((feature) => feature.outbox));
const wantsSocket = () => RUNS_IN_BACKGROUND || isForeground();

/** Runs everything that keeps one signed-in session in step with the server. */
export function startSessionSync(session) {
  const refetchAll = createRefetcher(session, features);
  const feed = createFeed(session, features, { onLevel: resume, onAlive: retryFailed });
  let stopped = false;
  let hasHeadStart = true;
  let recheck = null;

  function refetch() {
    if (!stopped) (hasHeadStart ? refetchOutdated : refetchAll)();
  }

  function retryFailed() {
    if (hasFailedQueries()) refetch();
  }

  function resume() {
    if (stopped) return;
    refetch();
    drainOutbox().catch(reportCrash);
  }

  function followForeground(foreground) {
    if (!foreground) saveCache();
    if (!wantsSocket()) return feed.close();
    feed.open();
    if (foreground) feed.ping();
  }

  function followConnection({ online }, previous) {
    if (online === previous.online) return;
    clearTimeout(recheck);
    if (!online) recheck = setTimeout(feed.ping, RECHECK_MS);
    else if (wantsSocket()) feed.open();
    if (online) resume();
  }

  function reconnect() {
    feed.close();
    if (wantsSocket()) feed.open();
  }

  const headStart = setTimeout(() => {
    hasHeadStart = false;
    if (useConnection.getState().online) refetch();
  }, HEAD_START_MS);

  const stops = [
    openOutbox(session, kinds()),
    onRefetch(refetch),
    onForegroundChange(followForeground),
    onNetworkChange(reconnect),
    useConnection.subscribe(followConnection),
    ...keepPushCurrent(),
    followAccess(),
  ];

  const started = Promise.allSettled([loadOutbox(), readPermission(), startLanguage()]).then(() => {
    if (!stopped) stops.push(...features.flatMap((feature) => feature.watch?.() ?? []));
  });
  scheduleBackgroundWork().catch(reportCrash);
  if (wantsSocket()) feed.open();

  /** One round of the background task. Its time is short, so what the user made doesn't wait for the rest. */
  async function syncOnce() {
    await started;
    const receive = () => feed.catchUp().then(saveCache).then(refetchAll);
    const results = await Promise.allSettled([drainOutbox(), receive()]);
    await Promise.all([saveCache(), applyReminders()]);
    const failure = results.find(({ status }) => status === 'rejected');
    if (failure) throw failure.reason;
  }

  function stop() {
    stopped = true;
    clearTimeout(headStart);
    clearTimeout(recheck);
    feed.close();
    stops.forEach((stopOne) => stopOne());
  }

  return { syncOnce, stop };
}
