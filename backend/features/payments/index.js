import { scope } from '../../platform/access/rules.js';
import { flag, paging } from '../../platform/http/schemas.js';
import { listRefunds, markReturned } from './refunds.js';

export default function payments({ db, write }) {
  return {
    routes: {
      'GET /refunds': {
        summary: 'Refunds due, newest first; with `returned`, those already returned',
        role: 'manager',
        scope: scope.building,
        query: { ...paging(50), 'returned?': flag },
        handler: ({ query }) => listRefunds(db, query),
      },
      'POST /refunds/:id/returned': {
        summary: 'Note that the money was returned',
        role: 'manager',
        scope: scope.building,
        handler: ({ viewer, params }) => write((tx) => markReturned(tx, viewer, params.id)),
      },
    },
  };
}
