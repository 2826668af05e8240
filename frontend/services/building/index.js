import { pagedList, refresh, updateCached } from '../cache';
import { getJson, sendJson } from '../http';

export const apartmentsQuery = (search) =>
  pagedList(['building', 'apartments', search], '/apartments', { q: search || undefined });

export const apartmentQuery = (id) => ({
  queryKey: ['building', 'apartment', id],
  queryFn: () => getJson(`/apartments/${encodeURIComponent(id)}`),
});

export const staffQuery = pagedList(['building', 'staff'], '/staff');

const change = (method, url, data) => sendJson(method, url, data).finally(() => refresh(['building']));

export const addApartment = (fields) => change('POST', '/apartments', fields);
export const changeApartment = (id, fields) => change('PATCH', `/apartments/${id}`, fields);
export const linkPhone = (id, link) => change('POST', `/apartments/${id}/residents`, link);
export const unlinkUser = (id, userId) => change('DELETE', `/apartments/${id}/residents/${userId}`);
export const setRole = (phone, role) => change('PUT', '/staff', { phone, role });

export async function changeSettings(changes) {
  const settings = await sendJson('PATCH', '/settings', changes);
  updateCached(['me'], (me) => ({ ...me, settings }));
}
