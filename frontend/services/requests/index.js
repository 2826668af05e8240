import { DAY_MS } from '@ras/rules/durations';
import { LIMITS } from '@ras/rules/limits';
import { keptOffline, pagedList, PRIORITY, putCached, refresh } from '../cache';
import { getJson, sendJson } from '../http';
import { requestKeys } from './keys';

export const requestsQuery = (apartmentId) => ({
  ...pagedList(requestKeys.list(apartmentId), `/apartments/${apartmentId}/requests`),
  ...keptOffline(PRIORITY.normal),
});

/** Open requests, and lately done ones that the user has not rated. The latter drop out with time alone. */
export const currentRequestsQuery = (apartmentId) => ({
  queryKey: requestKeys.current(apartmentId),
  queryFn: () => getJson(`/apartments/${apartmentId}/requests`, { current: true, limit: LIMITS.pageSize }),
  ...keptOffline(PRIORITY.normal),
  staleTime: DAY_MS,
});

export const requestQuery = (id) => ({
  queryKey: requestKeys.one(id),
  queryFn: () => getJson(`/requests/${encodeURIComponent(id)}`),
  ...keptOffline(PRIORITY.low),
});

export const boardQuery = (status) => ({
  ...pagedList(requestKeys.board(status), '/requests', { status }),
  ...keptOffline(PRIORITY.low),
});

export const foundRequestsQuery = (q) => pagedList(requestKeys.found(q), '/requests', { q });

export const refreshSlots = () => refresh(requestKeys.slots);

export function refreshRequest({ id, apartmentId }) {
  refresh(requestKeys.ofApartment(apartmentId));
  refresh(requestKeys.one(id));
  refresh(requestKeys.boards);
  refreshSlots();
}

export async function openRequest(fields) {
  const request = await sendJson('POST', '/requests', fields);
  refreshRequest(request);
  return request;
}

// A refusal, too, means that the request is not as the screen shows it.
async function change(request, method, part, body) {
  try {
    const changed = await sendJson(method, `/requests/${request.id}/${part}`, body);
    putCached(requestQuery(request.id), changed);
    return changed;
  } finally {
    refreshRequest(request);
  }
}

export const moveRequest = (request, move) => change(request, 'POST', 'status', move);
export const rescheduleRequest = (request, visit) => change(request, 'PUT', 'slot', visit);
export const markEmergency = (request, emergency) => change(request, 'PUT', 'emergency', { emergency });

/** Cancels a request unless it is cancelled already, so it can be repeated. */
export async function withdrawRequest({ id }) {
  const request = await requestQuery(id).queryFn();
  if (request.status !== 'cancelled') await moveRequest(request, { status: 'cancelled' });
}

export function staffFormPath({ apartmentId, messageId }) {
  const query = [apartmentId && `apartmentId=${apartmentId}`, messageId && `messageId=${messageId}`];
  return `/staff/requests/new?${query.filter(Boolean).join('&')}`;
}
