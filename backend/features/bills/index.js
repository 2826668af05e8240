import { scope } from '../../platform/access/rules.js';
import { findRow } from '../../platform/database/queries.js';
import { paging } from '../../platform/http/schemas.js';
import { describeBalance, describeBills, describeExpenses, listBills, withStatus } from './views.js';

export default function bills(context) {
  return {
    routes: {
      'GET /apartments/:id/bills': {
        summary: "An apartment's bills with their lines, newest month first",
        role: 'member',
        scope: scope.row('apartments'),
        query: paging(24),
        handler: ({ row, query }) => listBills(context, row.id, query),
      },
      'GET /apartments/:id/balance': {
        summary: 'The amount due, the unpaid bills oldest first, and the latest bill',
        role: 'member',
        scope: scope.row('apartments'),
        handler: ({ row }) => describeBalance(context, row.id),
      },
      'GET /apartments/:id/expenses': {
        summary: 'Paid bills of twelve months, by billing month and by category',
        role: 'member',
        scope: scope.row('apartments'),
        handler: ({ row }) => describeExpenses(context, row.id),
      },
      'GET /bills/:id': {
        summary: 'One bill with its lines',
        role: 'member',
        scope: scope.row('bills'),
        handler: async ({ row }) => (await describeBills(context, [row]))[0],
      },
    },
    events: {
      async 'bill.issued'({ id }) {
        const [bill] = await withStatus(context, [await findRow(context.db, 'bills', id)]);
        return () => bill;
      },
    },
  };
}
