import { daysBetween } from '@ras/rules/calendar';
import { DAY_MS } from '@ras/rules/durations';
import { meterInPeriod } from '@ras/rules/meter';
import { formatReading, parseReading } from '@ras/rules/reading';
import { keptOffline, PRIORITY, refresh } from '../cache';
import { toDate } from '../format';
import { getJson } from '../http';

// Events keep both fresh; the daily refetch only moves their months along.

export const metersQuery = (apartmentId) => ({
  queryKey: ['apartment', apartmentId, 'meters'],
  queryFn: () => getJson(`/apartments/${apartmentId}/meters`),
  ...keptOffline(PRIORITY.essential),
  staleTime: DAY_MS,
});

export const meterHistoryQuery = (meterId) => ({
  queryKey: ['meter-history', meterId],
  queryFn: () => getJson(`/meters/${meterId}/history`),
  ...keptOffline(PRIORITY.low),
  staleTime: DAY_MS,
});

export const BOARD = ['readings-board'];
export const refreshBoard = () => refresh(BOARD);

/** With no `meterId`, meters were added to the apartment. */
export function refreshMeters({ apartmentId, meterId }) {
  refresh(metersQuery(apartmentId).queryKey);
  refresh(meterId ? meterHistoryQuery(meterId).queryKey : ['meter-history']);
  refreshBoard();
}

/** The list with an accepted reading in place, unless the meter already shows a newer one. */
export function withReading(list, reading) {
  const { id, meterId, value, period, createdAt } = reading;
  const apply = (listed) => {
    if (listed.id !== meterId || listed.last.createdAt > createdAt) return listed;
    const meter = meterInPeriod(listed, period);
    const use = formatReading(parseReading(value) - parseReading(meter.previous.value));
    const date = toDate(createdAt);
    const days = daysBetween(meter.previous.date, date);
    const current = { ...reading, readingId: id, date, use, days };
    return { ...meter, last: current, current };
  };
  return { ...list, items: list.items.map(apply) };
}
