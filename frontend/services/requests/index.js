import { DAY_MS } from '@ras/rules/durations';
import { LIMITS } from '@ras/rules/limits';
import { keptOffline, pagedList, PRIORITY, putCached, refresh } from '../cache';
import { getJson, sendJson } from '../http';

export const requestsQuery = (apartmentId) => ({
  ...pagedList(['apartment', apartmentId, 'requests', 'all'], `/apartments/${apartmentId}/requests`),
  ...keptOffline(PRIORITY.normal),
});

/** Open requests, and lately done ones that the user has not rated. The latter drop out with time alone. */
export const currentRequestsQuery = (apartmentId) => ({
  queryKey: ['apartment', apartmentId, 'requests', 'current'],
  queryFn: () => getJson(`/apartments/${apartmentId}/requests`, { current: true, limit: LIMITS.pageSize }),
  ...keptOffline(PRIORITY.normal),
  staleTime: DAY_MS,
});

export const requestQuery = (id) => ({
  queryKey: ['requests', 'one', id],
  queryFn: () => getJson(`/requests/${encodeURIComponent(id)}`),
  ...keptOffline(PRIORITY.low),
});

export const boardQuery = (status) => ({
  ...pagedList(['requests', 'board', status], '/requests', { status }),
  ...keptOffline(PRIORITY.low),
});

export const refreshSlots = () => refresh(['requests', 'slots']);

export function refreshRequest({ id, apartmentId }) {
  refresh(['apartment', apartmentId, 'requests']);
  refresh(requestQuery(id).queryKey);
  refresh(['requests', 'board']);
  refreshSlots();
}

// A refusal, too, means that the request is not as the screen shows it.
async function change(request, call) {
  try {
    putCached(requestQuery(request.id), await call);
  } finally {
    refreshRequest(request);
  }
}

export const moveRequest = (request, status) =>
  change(request, sendJson('POST', `/requests/${request.id}/status`, { status }));

export const rescheduleRequest = (request, slotId) =>
  change(request, sendJson('PUT', `/requests/${request.id}/slot`, { slotId }));
