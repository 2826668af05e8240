import { LIMITS } from '@ras/rules/limits';
import { STARS } from '@ras/rules/requests';
import { scope } from '../../platform/access/rules.js';
import { many, moment, number, page, string, whole } from '../../platform/http/answers.js';
import { id, integer, object, orNull, paging, repeatable, text } from '../../platform/http/schemas.js';
import { addRating, listRatings, nextGeneralRatingAt, summarise } from './ratings.js';

const rating = {
  id: string,
  userId: orNull(string),
  requestId: orNull(string),
  stars: whole,
  comment: string,
  createdAt: moment,
};
const tally = object({ count: whole, average: orNull(number), byStars: many(whole) });

export default ({ db, writeOnce }) => ({
  routes: {
    'POST /ratings': {
      summary: "Rate one's own done request once, or the association once in 30 days",
      role: 'member',
      scope: scope.self,
      body: {
        ...repeatable,
        stars: integer(1, STARS.length),
        'comment?': text(LIMITS.comment),
        'requestId?': orNull(id),
      },
      returns: object(rating),
      handler: (request) => writeOnce(request, 'rating', (tx) => addRating(tx, request.viewer, request.body)),
    },
    'GET /me/rating': {
      summary: 'When the caller may next rate the association; null means now',
      role: 'member',
      scope: scope.self,
      returns: object({ nextAt: orNull(moment) }),
      handler: async ({ viewer }) => ({ nextAt: await nextGeneralRatingAt(db, viewer.id) }),
    },
    'GET /ratings': {
      summary: 'Ratings, newest first; one of the association has no `userId`',
      role: 'manager',
      scope: scope.building,
      query: paging(),
      returns: page(object({ ...rating, category: orNull(string), apartmentNumber: orNull(string) })),
      handler: ({ query }) => listRatings(db, query),
    },
    'GET /ratings/summary': {
      summary: 'Counts and averages: in all, for the last 30 days, general, and for requests',
      role: 'manager',
      scope: scope.building,
      returns: object({ all: tally, last30Days: tally, general: tally, requests: tally }),
      handler: () => summarise(db),
    },
  },
});
