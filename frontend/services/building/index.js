import { pagedList, refresh, updateCached } from '../cache';
import { getJson, sendJson } from '../http';
import { meQuery } from '../me';
import { buildingKeys } from './keys';

const apartmentList = (filter) => pagedList(buildingKeys.apartments(filter), '/apartments', filter);

export const apartmentsQuery = (search) => apartmentList({ q: search || undefined });
export const apartmentsWithoutAppQuery = apartmentList({ hasApp: false });

export const apartmentQuery = (id) => ({
  queryKey: buildingKeys.apartment(id),
  queryFn: () => getJson(`/apartments/${encodeURIComponent(id)}`),
});

export const staffQuery = pagedList(buildingKeys.staff, '/staff');
export const reachQuery = { queryKey: buildingKeys.reach, queryFn: () => getJson('/reach') };

const change = (method, url, data) => sendJson(method, url, data).finally(() => refresh(buildingKeys.all));

export const addApartment = (fields) => change('POST', '/apartments', fields);
export const changeApartment = (id, fields) => change('PATCH', `/apartments/${id}`, fields);

export const deleteApartment = (id) =>
  change('DELETE', `/apartments/${id}`).catch((error) => {
    // An earlier try, whose answer was lost, has done it.
    if (error.status !== 404) throw error;
  });

const linkUrl = ({ apartmentId, userId }) => `/apartments/${apartmentId}/residents/${userId}`;

export const linkPhone = (id, fields) => change('POST', `/apartments/${id}/residents`, fields);
export const changeLink = (link, fields) => change('PATCH', linkUrl(link), fields);
export const endLink = (link) => change('DELETE', linkUrl(link));
export const setRole = (fields) => change('PUT', '/staff', fields);

export async function changeSettings(changes) {
  const settings = await sendJson('PATCH', '/settings', changes);
  // A repeat gets the first answer, which must not replace newer settings.
  updateCached(meQuery.queryKey, (me) =>
    me.settings.version === changes.version ? { ...me, settings } : me,
  );
  return settings;
}
