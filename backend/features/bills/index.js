import { isManager } from '@ras/rules/roles';
import { scope } from '../../platform/access/rules.js';
import { findRow } from '../../platform/database/queries.js';
import { page, serializerOf } from '../../platform/http/answers.js';
import { paging } from '../../platform/http/schemas.js';
import { accountPayment, balanceAnswer, billAnswer, billSummary, expensesAnswer } from './answers.js';
import { countUnmatched } from './bank-payments.js';
import { watchDebts } from './debts.js';
import { settledBill, visibleBill } from './ledger.js';
import { managerRoutes } from './manager-routes.js';
import {
  describeBalance,
  describeBill,
  describeExpenses,
  listBills,
  listPayments,
  summaryOf,
} from './views.js';

const ofApartment = { role: 'member', scope: scope.row('apartments') };
const summaryJson = serializerOf(billSummary);

const householdRoutes = ({ db }) => ({
  'GET /apartments/:id/bills': {
    ...ofApartment,
    summary: "An apartment's bills with their lines, newest month first",
    query: paging(24),
    returns: page(billAnswer),
    handler: ({ viewer, row, query }) => listBills(db, viewer, row, query),
  },
  'GET /apartments/:id/balance': {
    ...ofApartment,
    summary: 'The amount due or the credit, the unpaid bills oldest first, and the latest bill',
    returns: balanceAnswer,
    handler: ({ viewer, row }) => describeBalance(db, viewer, row.id),
  },
  'GET /apartments/:id/payments': {
    ...ofApartment,
    summary: 'Confirmed payments for bills, online and through the bank, newest first',
    query: paging(24),
    returns: page(accountPayment),
    handler: ({ viewer, row, query }) => listPayments(db, viewer, row.id, query),
  },
  'GET /apartments/:id/expenses': {
    ...ofApartment,
    summary: 'Paid bills and history of twelve months, by billing month and by category',
    returns: expensesAnswer,
    handler: ({ row }) => describeExpenses(db, row.id),
  },
  'GET /bills/:id': {
    summary: 'One bill with its lines and its payment code',
    role: 'member',
    scope: scope.custom('apartment', (on, { viewer, params }) => visibleBill(on, viewer, params.id)),
    returns: billAnswer,
    handler: ({ viewer, row }) => describeBill(db, viewer, row),
  },
});

export default function bills(context) {
  const { db } = context;
  return {
    routes: { ...householdRoutes(context), ...managerRoutes(context, watchDebts(context)) },
    events: {
      async 'bill.issued'({ id }) {
        const row = await findRow(db, 'bills', id);
        const bill = row && (await settledBill(db, row));
        const data = bill && !bill.former && JSON.parse(summaryJson(summaryOf(bill)));
        return () => data;
      },
    },
    hooks: { describeViewer: (viewer) => (isManager(viewer.role) ? countUnmatched(db) : {}) },
  };
}
