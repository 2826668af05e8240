import { isStaff } from '@ras/rules/roles';
import { createMutex } from '@ras/rules/support/mutex';
import { changesViewer } from '../access/viewers.js';
import { to } from './audiences.js';

/**
 * Hands new events to the open sockets. Joins and deliveries take turns, so a subscriber gets every
 * event after the position that it joined at, judged by the rights that it has by then.
 */
export function createHub({ feed, viewers, delivery, log }) {
  const byTopic = new Map();
  let position = feed.head();
  const inTurn = createMutex();

  const subscribersOf = (topic) => byTopic.get(topic) ?? [];
  const topicsOf = ({ viewer }) => [
    ...viewer.topics.keys(),
    ...(isStaff(viewer.role) ? [to.staff.topic] : []),
  ];

  function leave(subscriber) {
    if (!subscriber.viewer) return;
    for (const topic of topicsOf(subscriber)) {
      byTopic.get(topic)?.delete(subscriber);
      if (byTopic.get(topic)?.size === 0) byTopic.delete(topic);
    }
  }

  async function seat(subscriber) {
    const viewer = await viewers.byToken(subscriber.token);
    leave(subscriber);
    subscriber.viewer = viewer;
    if (!viewer) subscriber.turnAway();
    else if (subscriber.isOpen()) {
      for (const topic of topicsOf(subscriber))
        byTopic.set(topic, (byTopic.get(topic) ?? new Set()).add(subscriber));
    }
  }

  async function deliver(event) {
    const audience = new Set(subscribersOf(event.topic));
    if (event.staffToo) subscribersOf(to.staff.topic).forEach((subscriber) => audience.add(subscriber));
    if (audience.size === 0) return;
    const dataFor = await delivery.contentOf(event);
    // Viewers who get the same object share one serialised frame.
    const frames = new Map();
    for (const subscriber of audience) {
      const data = subscriber.viewer && dataFor(subscriber.viewer);
      if (!data) continue;
      if (!frames.has(data))
        frames.set(data, Buffer.from(JSON.stringify({ seq: event.seq, type: event.type, data })));
      subscriber.take(frames.get(data));
    }
  }

  async function dispatch(events) {
    try {
      for (const { data } of events.filter(changesViewer)) {
        for (const subscriber of [...subscribersOf(to.user(data.userId).topic)]) await seat(subscriber);
      }
      for (const event of events) await deliver(event);
    } catch (err) {
      // An app that reconnects catches up by its cursor; one that stayed would have a gap.
      log.error({ err }, 'could not deliver events');
      for (const subscriber of subscribersOf(to.everyone.topic)) subscriber.drop();
    }
    position = events.at(-1).seq;
  }

  feed.listen((events) => inTurn(() => dispatch(events)));

  return {
    /** Sets `subscriber.viewer`, and gives the seq after which the subscriber gets events from the hub. */
    join: (subscriber) =>
      inTurn(async () => {
        await seat(subscriber);
        return position;
      }),
    leave,
  };
}
