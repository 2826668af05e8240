import { LIMITS } from '@ras/rules/limits';
import { STARS } from '@ras/rules/requests';
import { scope } from '../../platform/access/rules.js';
import { id, integer, orNull, paging, text } from '../../platform/http/schemas.js';
import { addRating, listRatings, nextGeneralRatingAt, summarise } from './ratings.js';

export default ({ db, write }) => ({
  routes: {
    'POST /ratings': {
      summary: "Rate one's own done request once, or the association once in 30 days",
      role: 'member',
      scope: scope.self,
      body: { stars: integer(1, STARS.length), 'comment?': text(LIMITS.comment), 'requestId?': orNull(id) },
      handler: ({ viewer, body }) => write((tx) => addRating(tx, viewer, body)),
    },
    'GET /me/rating': {
      summary: 'When the caller may next rate the association; null means now',
      role: 'member',
      scope: scope.self,
      handler: async ({ viewer }) => ({ nextAt: await nextGeneralRatingAt(db, viewer.id) }),
    },
    'GET /ratings': {
      summary: 'Ratings, newest first',
      role: 'manager',
      scope: scope.building,
      query: paging(),
      handler: ({ query }) => listRatings(db, query),
    },
    'GET /ratings/summary': {
      summary: 'Counts and averages: in all, for the last 30 days, general, and for requests',
      role: 'manager',
      scope: scope.building,
      handler: () => summarise(db),
    },
  },
});
