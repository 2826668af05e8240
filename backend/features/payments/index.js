import { isManager } from '@ras/rules/roles';
import { scope } from '../../platform/access/rules.js';
import { page } from '../../platform/http/answers.js';
import { flag, paging } from '../../platform/http/schemas.js';
import { describePayment, paymentAnswer } from './describe.js';
import { countRefundsDue, listRefunds, markReturned, refundAnswer } from './refunds.js';

/** The records of online payments and their refunds. Taking a payment is the checkout's job. */
export default function payments({ db, write }) {
  return {
    routes: {
      'GET /payments/:id': {
        summary: 'One payment; poll it until it is no longer pending',
        role: 'member',
        scope: scope.row('payments', { since: 'createdAt' }),
        returns: paymentAnswer,
        handler: ({ viewer, row }) => describePayment(db, viewer, row),
      },
      'GET /refunds': {
        summary: 'Refunds due, newest first; with `returned`, those already returned',
        role: 'manager',
        scope: scope.building,
        query: { ...paging(50), 'returned?': flag },
        returns: page(refundAnswer),
        handler: ({ query }) => listRefunds(db, query),
      },
      'POST /refunds/:id/returned': {
        summary: 'Note that the money was returned',
        role: 'manager',
        scope: scope.building,
        returns: refundAnswer,
        handler: ({ viewer, params }) => write((tx) => markReturned(tx, viewer, params.id)),
      },
    },
    hooks: { describeViewer: (viewer) => (isManager(viewer.role) ? countRefundsDue(db) : {}) },
  };
}
