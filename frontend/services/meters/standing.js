import { addMonths } from '@ras/rules/calendar';
import { DAY_MS } from '@ras/rules/durations';
import { devicesOf, meterInPeriod, monthsMissed, takesReading } from '@ras/rules/meter';
import { windowAt } from '@ras/rules/reading-window';
import { holdsValue, isSetAside } from '../delivery/reading-kind';

const isWaiting = (item) => holdsValue(item) && item.state !== 'refused';
const isRefused = (item) => isSetAside(item) || (holdsValue(item) && item.state === 'refused');

export const isSuperseded = (item) => item.progress.reading?.rejectReason === 'superseded';

/** Whether a value accepted since has made this refusal old news. One that displaced the item is the news. */
export function isOutranked(item, { period, current }, now) {
  if (!current) return false;
  if (item.payload.period < period) return true;
  const acceptedAt = Date.parse(current.createdAt);
  return !isSuperseded(item) && acceptedAt > item.createdAt && acceptedAt < now + DAY_MS;
}

function stateOf({ meter, isOpen, unsent, disputed }) {
  const own = unsent?.payload.period === meter.period ? unsent : null;
  if (own && isWaiting(own)) return own.state;
  if (meter.current) return 'accepted';
  if (own) return 'refused';
  if (disputed) return 'review';
  if (isOpen) return 'due';
  return meter.later?.length > 0 || monthsMissed(meter) === 0 ? 'notAsked' : 'missed';
}

/**
 * One meter in the open month, or else in the last closed one, with its outbox items.
 * - `isOpen`: whether a value can be entered.
 * - `state`: of that month's value: `queued`, `sending`, `accepted`, `refused`, `review`, `due`, `missed` or `notAsked`.
 * - `unsent`: the newest item, of any month, whose value is waiting or was not counted.
 * - `disputed`: the reading that waits for staff to decide.
 * - `photoItem`: an item whose value has arrived and whose photo has not.
 */
function standingOf(listed, { window, period, outboxItems, now }) {
  const meter = meterInPeriod(listed, period);
  const isOpen = Boolean(window?.open) && takesReading(listed, period);
  const items = outboxItems.filter(({ lane }) => lane === meter.id).reverse();
  const unsent =
    items.find(isWaiting) ?? items.find((item) => isRefused(item) && !isOutranked(item, meter, now)) ?? null;
  const disputed = meter.waiting?.period === meter.period ? meter.waiting : null;
  return {
    meter,
    isOpen,
    state: stateOf({ meter, isOpen, unsent, disputed }),
    unsent,
    hasRefusal: unsent !== null && isRefused(unsent),
    disputed,
    photoItem: items.find((item) => item.photo && !holdsValue(item) && !isSetAside(item)) ?? null,
  };
}

export const needsValue = ({ state, isOpen }) => isOpen && (state === 'due' || state === 'refused');

/** Where an apartment's readings stand at `now`, from its cached list and the outbox alone. */
export function apartmentStanding({ items, windows }, outboxItems, now) {
  const window = windowAt(now, windows);
  const period = window ? addMonths(window.period, window.open ? 0 : -1) : '';
  const standings = devicesOf(items)
    .flat()
    .map((meter) => standingOf(meter, { window, period, outboxItems, now }));
  const count = (test) => standings.filter(test).length;
  return {
    window,
    windows,
    period,
    standings,
    meters: standings.map(({ meter }) => meter),
    total: count(({ state }) => state !== 'notAsked'),
    sent: count(({ state }) => state === 'accepted'),
    due: count(needsValue),
    missed: count(({ state }) => state === 'missed'),
    inReview: count(({ disputed, unsent }) => disputed && !unsent),
    waiting: count(({ unsent, hasRefusal }) => unsent && !hasRefusal),
    refused: count(({ unsent, hasRefusal }) => hasRefusal && !isSuperseded(unsent)),
    superseded: count(({ unsent }) => unsent && isSuperseded(unsent)),
  };
}

/** The most pressing thing about an apartment's readings: `refused`, `waiting`, `due`, or nothing. */
export const concernOf = (home) => ['refused', 'waiting', 'due'].find((name) => home[name] > 0);

/** The window that an item must reach the server in, or null once that has closed. */
export const deadlineOf = (item, windows, now) =>
  windows.find(({ period, closesAt }) => period === item.payload.period && now < Date.parse(closesAt)) ??
  null;
