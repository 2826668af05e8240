import { SECOND_MS } from '@ras/rules/durations';
import { pagedList } from '../cache';
import { getJson, sendJson } from '../http';
import { refreshStaffViews, STAFF_VIEWS } from './index';

// Residents' reading raises no event for staff, so these figures are asked for again while on screen.
const LIVE = { staleTime: 0, refetchInterval: 20 * SECOND_MS };

export const managedPostsQuery = { ...pagedList([...STAFF_VIEWS, 'posts'], '/news/managed'), staleTime: 0 };

export const reachQuery = (id) => ({
  queryKey: [...STAFF_VIEWS, 'reach', id],
  queryFn: () => getJson(`/news/${encodeURIComponent(id)}/reach`),
  ...LIVE,
});

export const entrancesQuery = {
  queryKey: ['building', 'entrances'],
  queryFn: async () => (await getJson('/entrances')).items,
};

export const audienceQuery = (entrances) => ({
  queryKey: ['building', 'audience', entrances],
  queryFn: () =>
    getJson(`/news/audience?${(entrances ?? []).map((entrance) => `entrances=${entrance}`).join('&')}`),
});

const change = (method, url, data) => sendJson(method, url, data).finally(refreshStaffViews);

export const createPost = (fields) => change('POST', '/news', fields);
export const editPost = (id, fields) => change('PATCH', `/news/${id}`, fields);
export const withdrawPost = (id) => change('DELETE', `/news/${id}`);
export const addOutageUpdate = (id, fields) => change('POST', `/news/${id}/updates`, fields);
