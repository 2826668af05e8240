import { pagedList, refresh } from '../cache';
import { getJson, sendJson } from '../http';
import { refreshRequest } from './index';
import { requestKeys } from './keys';

export const nextRatingQuery = { queryKey: requestKeys.rating('next'), queryFn: () => getJson('/me/rating') };
export const ratingSummaryQuery = {
  queryKey: requestKeys.rating('summary'),
  queryFn: () => getJson('/ratings/summary'),
};
export const ratingsQuery = pagedList(requestKeys.rating('all'), '/ratings');

// With no `request`, these two are about the association as a whole.
export const ratingDraftKey = (request) => `rating:${request?.id ?? 'general'}`;

export const sendRating = (request, rating) =>
  sendJson('POST', '/ratings', { ...rating, requestId: request?.id }).finally(() =>
    request ? refreshRequest(request) : refresh(requestKeys.ratings),
  );
