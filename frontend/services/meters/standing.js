import { meterInPeriod } from '@ras/rules/meter';
import { windowAt } from '@ras/rules/reading-window';
import { isLate } from '../delivery/reading-kind';

export const holdsValue = (item) => item.step === 'value';

function stateOf({ meter, waiting, refused, isOpen }) {
  if (waiting) return waiting.state;
  if (refused) return 'refused';
  if (!isOpen) return 'closed';
  return meter.current ? 'accepted' : 'due';
}

/**
 * One meter with its outbox items.
 * - `state`: `queued`, `sending`, `refused`, `accepted`, `due`, or `closed` outside the window.
 * - `unsent`: the item behind the first three.
 * - `photoItem`: an item whose value has arrived and whose photo has not.
 */
function standingOf(listed, window, allItems) {
  const meter = window?.open ? meterInPeriod(listed, window.period) : listed;
  const items = allItems.filter(({ lane }) => lane === meter.id).reverse();
  const waiting = items.find((item) => holdsValue(item) && item.state !== 'refused');
  const refused = items.find((item) => isLate(item) || (holdsValue(item) && item.state === 'refused'));
  return {
    meter,
    state: stateOf({ meter, waiting, refused, isOpen: window?.open }),
    unsent: waiting ?? refused ?? null,
    photoItem: items.find((item) => item.photo && !holdsValue(item) && !isLate(item)) ?? null,
  };
}

/** Where an apartment's readings stand at `now`, from its cached list and the outbox alone. */
export function apartmentStanding({ items: meters, windows }, outboxItems, now) {
  const window = windowAt(now, windows);
  const standings = meters.map((meter) => standingOf(meter, window, outboxItems));
  const countOf = (...states) => standings.filter(({ state }) => states.includes(state)).length;
  return {
    window,
    windows,
    standings,
    meters: standings.map(({ meter }) => meter),
    sent: countOf('accepted'),
    waiting: countOf('queued', 'sending'),
    refused: countOf('refused'),
  };
}

export const needsValue = ({ state }) => state === 'due' || state === 'refused';

/** The window that an item must reach the server in, or null once that has closed. */
export const deadlineOf = (item, windows, now) =>
  windows.find(({ period, closesAt }) => period === item.payload.period && now < Date.parse(closesAt)) ??
  null;
