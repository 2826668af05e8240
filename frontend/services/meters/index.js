import { daysBetween } from '@ras/rules/calendar';
import { DAY_MS, SECOND_MS } from '@ras/rules/durations';
import { meterInPeriod, monthUseAt } from '@ras/rules/meter';
import { formatReading, parseReading } from '@ras/rules/reading';
import { keptOffline, PRIORITY, refresh } from '../cache';
import { toDate } from '../format';
import { getJson } from '../http';

export const meterKeys = {
  list: (apartmentId) => ['apartment', apartmentId, 'meters'],
  histories: ['meter-history'],
  history: (meterId) => ['meter-history', meterId],
  board: ['readings-board'],
};

// Events keep both fresh; the daily refetch only moves their months along.

export const metersQuery = (apartmentId) => ({
  queryKey: meterKeys.list(apartmentId),
  queryFn: () => getJson(`/apartments/${apartmentId}/meters`),
  ...keptOffline(PRIORITY.essential),
  staleTime: DAY_MS,
});

export const meterHistoryQuery = (meterId) => ({
  queryKey: meterKeys.history(meterId),
  queryFn: () => getJson(`/meters/${meterId}/history`),
  ...keptOffline(PRIORITY.low),
  staleTime: DAY_MS,
});

export const refreshBoard = () => refresh(meterKeys.board);

let boardTimer = null;

/** While readings pour in, an open board asks again only once a second. */
function refreshBoardSoon() {
  boardTimer ??= setTimeout(() => {
    boardTimer = null;
    refreshBoard();
  }, SECOND_MS);
}

/** With no `meterId`, meters were added to the apartment. */
export function refreshMeters({ apartmentId, meterId }) {
  refresh(meterKeys.list(apartmentId));
  refresh(meterId ? meterKeys.history(meterId) : meterKeys.histories);
  refreshBoardSoon();
}

/** The list with an accepted or disputed reading in place, unless the meter already shows a newer one. */
export function withReading(list, reading) {
  const { id, meterId, value, period, createdAt } = reading;
  const apply = (listed) => {
    if (listed.id !== meterId || listed.period > period) return listed;
    if (listed.last.period === period && listed.last.createdAt > createdAt) return listed;
    const meter = meterInPeriod(listed, period);
    if (reading.status === 'rejected') return { ...meter, waiting: reading };
    const use = formatReading(monthUseAt(meter, parseReading(value)));
    const date = toDate(createdAt);
    const days = daysBetween(meter.previous.date, date);
    const current = { ...reading, readingId: id, date, use, days };
    const device = { serial: meter.serial, generation: meter.generation };
    return { ...meter, device, last: current, current, waiting: null };
  };
  return { ...list, items: list.items.map(apply) };
}
