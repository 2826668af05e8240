import { SECOND_MS } from '@ras/rules/durations';
import { pagedList, refresh } from './cache';
import { getJson, http } from './http';

const STAFF = ['news', 'staff'];
// Residents' reading raises no event for staff, so these figures are asked for again while on screen.
const LIVE = { staleTime: 0, refetchInterval: 20 * SECOND_MS };

export const managedPostsQuery = { ...pagedList([...STAFF, 'posts'], '/news/managed'), staleTime: 0 };

export const reachQuery = (id) => ({
  queryKey: [...STAFF, 'reach', id],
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

async function change(method, url, data) {
  const answer = await http.request({ method, url, data });
  refresh(STAFF);
  return answer.data;
}

export const createPost = (fields) => change('POST', '/news', fields);
export const editPost = (id, fields) => change('PATCH', `/news/${id}`, fields);
export const withdrawPost = (id) => change('DELETE', `/news/${id}`);
export const addOutageUpdate = (id, fields) => change('POST', `/news/${id}/updates`, fields);
