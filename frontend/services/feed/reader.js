import { createMutex } from '@ras/rules/support/mutex';
import { setOnline, useConnection } from '@/stores/connection';
import { isCurrentToken } from '@/stores/session';
import { refresh } from '../cache';
import { getCursor, setCursor } from '../cache/persistence';
import { serverNow } from '../clock';
import { reportCrash } from '../device/crash-reports';
import { http } from '../http';
import { startLanguage } from '../i18n';
import { getMe } from '../me';
import { deliver } from '../push/delivery';

const EVERYTHING = [];

export function markLevelWithServer() {
  setOnline(true);
  useConnection.setState({ updatedAt: serverNow() });
}

/** Hands each event to the features once, whichever way it came, and then moves the cursor. */
export function createEventReader({ token, userId }, features) {
  const inTurn = createMutex();

  function handle(feature, { seq, type, data }) {
    try {
      const context = { me: getMe(), userId, seq };
      feature.events?.[type]?.(data, context);
      return feature.notifications?.[type]?.(data, context) ?? [];
    } catch (error) {
      // One event that can't be applied must not stop the feed, nor leave the cache wrong.
      console.error(`The ${type} event could not be applied`, error);
      reportCrash(error);
      refresh(EVERYTHING);
      return [];
    }
  }

  async function apply({ events, seq, reset }) {
    await startLanguage();
    if (!isCurrentToken(token)) return;
    const cursor = reset ? null : getCursor();
    if (cursor === null) refresh(EVERYTHING);
    const notifications = events
      .filter((event) => event.seq > (cursor ?? 0))
      .flatMap((event) => features.flatMap((feature) => handle(feature, event)));
    await deliver(notifications, userId).catch(reportCrash);
    if (!isCurrentToken(token)) return;
    markLevelWithServer();
    setCursor(Math.max(cursor ?? 0, seq));
  }

  const take = (batch) => inTurn(() => apply(batch));

  async function catchUp() {
    const events = [];
    let page = { seq: getCursor() ?? undefined };
    do {
      page = (await http.get('/events', { token, params: { after: page.seq, limit: 100 } })).data;
      events.push(...page.items);
    } while (page.next && !page.reset);
    await take({ events, seq: page.seq, reset: page.reset });
  }

  return { take, catchUp };
}
