import { SECOND_MS } from '@ras/rules/durations';
import { DOCUMENT_LIMITS } from '@ras/rules/news-input';
import { pagedList, refresh, updateCached } from '../cache';
import { refusal } from '../delivery/request-error';
import { getJson, postFile, sendJson } from '../http';
import { refreshStaffViews } from './index';
import { newsKeys } from './keys';

// Residents' reading raises no event for staff, so these figures are asked for again while on screen.
const LIVE = { staleTime: 0, refetchInterval: 20 * SECOND_MS };

export const managedPostsQuery = { ...pagedList(newsKeys.managed, '/news/managed'), staleTime: 0 };

export const reachQuery = (id) => ({
  queryKey: newsKeys.reach(id),
  queryFn: () => getJson(`/news/${encodeURIComponent(id)}/reach`),
  ...LIVE,
});

export const entrancesQuery = {
  queryKey: newsKeys.entrances,
  queryFn: async () => (await getJson('/entrances')).items,
  staleTime: 0,
};

export const audienceQuery = ({ entrances, apartmentList, postId }) => ({
  queryKey: newsKeys.audience({ entrances, apartmentList, postId }),
  queryFn: () =>
    getJson(`/news/audience?${(entrances ?? []).map((entrance) => `entrances=${entrance}`).join('&')}`, {
      apartmentList: apartmentList ?? undefined,
      postId,
    }),
  staleTime: 0,
});

const change = (method, url, data) => sendJson(method, url, data).finally(refreshStaffViews);

/** The next form must start from the version that this one made, before any refetch. */
function remember(post) {
  // A repeat of a try from release 1.0 gets that release's answer, which has too few fields to be drawn.
  if (post.version) updateCached(newsKeys.reach(post.id), (reach) => ({ ...reach, post }));
  refresh(newsKeys.post(post.id));
  return post;
}

export const createPost = (fields) => change('POST', '/news', fields);
export const editPost = (id, fields) => change('PATCH', `/news/${id}`, fields).then(remember);
export const withdrawPost = (id) => change('DELETE', `/news/${id}`);
export const addOutageUpdate = (id, fields) => change('POST', `/news/${id}/updates`, fields).then(remember);

/** Takes what `pickDocument` gave, and gives `{ key, name, bytes }`. */
export async function uploadDocument({ size, file }) {
  if (size > DOCUMENT_LIMITS.bytes) throw refusal(413, { code: 'document_too_large' });
  return postFile('/media?as=document', file);
}
