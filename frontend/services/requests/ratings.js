import { pagedList, refresh } from '../cache';
import { getJson, sendJson } from '../http';
import { refreshRequest } from './index';

export const nextRatingQuery = { queryKey: ['ratings', 'next'], queryFn: () => getJson('/me/rating') };
export const ratingSummaryQuery = {
  queryKey: ['ratings', 'summary'],
  queryFn: () => getJson('/ratings/summary'),
};
export const ratingsQuery = pagedList(['ratings', 'all'], '/ratings');

/** With no `request`, it rates the association as a whole. */
export const sendRating = (request, { stars, comment }) =>
  sendJson('POST', '/ratings', { stars, comment, requestId: request?.id }).finally(() =>
    request ? refreshRequest(request) : refresh(['ratings']),
  );
