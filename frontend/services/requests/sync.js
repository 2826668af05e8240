import { queryClient, refresh } from '../cache';
import { currentRequestsQuery, refreshRequest, refreshSlots, requestQuery, requestsQuery } from './index';
import { requestKeys } from './keys';
import { notifyOfStep } from './notifications';

async function prefetchApartment({ id }) {
  const { items } = await queryClient.fetchQuery(currentRequestsQuery(id));
  await queryClient.prefetchInfiniteQuery(requestsQuery(id));
  for (const request of items) await queryClient.prefetchQuery(requestQuery(request.id));
}

export default {
  events: {
    'request.changed': refreshRequest,
    'slots.changed': refreshSlots,
    'ratings.changed': () => refresh(requestKeys.ratings),
    // Staff see each request with its apartment's number and its author's phone.
    'building.changed': () => refresh(requestKeys.all),
  },
  notifications: { 'request.changed': notifyOfStep },
  prefetch: ({ me }) => Promise.all(me.apartments.map(prefetchApartment)),
};
