import { keptOffline, pagedList, PRIORITY, refresh } from '../cache';
import { getJson, sendJson } from '../http';
import { refreshMe } from '../me';
import { chatKeys } from './keys';

export const inboxQuery = { ...pagedList(chatKeys.inbox, '/inbox'), ...keptOffline(PRIORITY.low) };

export const blockedQuery = pagedList(chatKeys.blocked, '/blocked-users');

export const personQuery = (id) => ({
  queryKey: chatKeys.person(id),
  queryFn: () => getJson(`/users/${encodeURIComponent(id)}`),
});

export const messageQuery = (id) => ({
  queryKey: chatKeys.message(id),
  queryFn: () => getJson(`/messages/${encodeURIComponent(id)}`),
});

export function refreshCounts() {
  refreshMe();
  refresh(chatKeys.inbox);
}

export function refreshThread(thread) {
  refresh(chatKeys.messages(thread));
  refreshCounts();
}

export const refreshPeople = () => refresh(chatKeys.people);

export const closeThread = (lastMessage) =>
  sendJson('POST', `/messages/${lastMessage.id}/close`).finally(() => refreshThread(lastMessage));

export const setBlocked = (id, blocked) =>
  sendJson('PUT', `/users/${id}/blocked`, { blocked }).finally(refreshPeople);

export const deleteThread = (threadUserId) =>
  sendJson('DELETE', `/users/${threadUserId}/messages`).finally(() => refreshThread({ threadUserId }));
