import { keptOffline, PRIORITY } from './cache';
import { getJson } from './http';

export const metersQuery = (apartmentId) => ({
  queryKey: ['apartment', apartmentId, 'meters'],
  queryFn: () => getJson(`/apartments/${apartmentId}/meters`),
  ...keptOffline(PRIORITY.essential),
});

export const meterHistoryQuery = (meterId) => ({
  queryKey: ['meters', 'history', meterId],
  queryFn: () => getJson(`/meters/${meterId}/history`),
  ...keptOffline(PRIORITY.normal),
});
