import { scope } from '../../platform/access/rules.js';
import { findRow } from '../../platform/database/queries.js';
import { file, nothing, page, whole } from '../../platform/http/answers.js';
import {
  editing,
  flag,
  id,
  integer,
  month,
  object,
  oneOf,
  orNull,
  paging,
  repeatable,
} from '../../platform/http/schemas.js';
import { TABLE_FORMATS, TABLE_TYPES, sendTable } from '../../platform/tables/write.js';
import { bankPayment, debt, loadAnswer, trackingAnswer } from './answers.js';
import { assignPayment, listUnmatched } from './bank-payments.js';
import { debtsTable, listDebts } from './debts.js';
import { listLoads, takeBack } from './loads.js';
import { withdrawBill } from './store.js';
import { changeTracking, describeTracking } from './tracking.js';

const manager = { role: 'manager', scope: scope.building };

export const managerRoutes = ({ db, write, writeOnce }, findDebts) => ({
  'DELETE /bills/:id': {
    ...manager,
    summary: 'Withdraw a bill that has no payment; with `revision`, only if it has not changed since',
    scope: scope.row('bills'),
    query: { 'revision?': integer(0, 1_000_000) },
    returns: nothing,
    handler: ({ row, query }) => write((tx) => withdrawBill(tx, row, query.revision)),
  },
  'GET /tracking': {
    ...manager,
    summary: 'Whether payments are tracked, and from which month',
    returns: trackingAnswer,
    handler: () => describeTracking(db),
  },
  'PUT /tracking': {
    ...manager,
    summary: 'Track payments from a month, or with null from the first bill',
    body: { ...editing, fromMonth: orNull(month) },
    returns: trackingAnswer,
    handler: (request) => writeOnce(request, 'tracked month', (tx) => changeTracking(tx, request.body)),
  },
  'GET /debts': {
    ...manager,
    summary: 'Who owes, the largest debt first, with the totals',
    query: paging(100),
    returns: page(debt, { tracked: flag, count: whole, dueKop: whole, overdueKop: whole }),
    handler: ({ query }) => listDebts(findDebts, query),
  },
  'GET /debts/export': {
    ...manager,
    summary: 'Who owes, as a table in the order of the apartments',
    query: {
      'format?': { ...oneOf(TABLE_FORMATS), default: 'csv' },
      'language?': { ...oneOf(['ru', 'en']), default: 'ru' },
    },
    returns: file(...Object.values(TABLE_TYPES)),
    handler: async ({ query: { format, language } }, reply) =>
      sendTable(reply, { name: 'debts', format }, await debtsTable(findDebts, language)),
  },
  'GET /loads': {
    ...manager,
    summary: 'The loaded files of bills and bank payments, newest first',
    query: paging(20),
    returns: page(loadAnswer),
    handler: ({ query }) => listLoads(db, query),
  },
  'DELETE /loads/:id': {
    ...manager,
    summary: 'Take a file back. Payments for its bills stay on their accounts',
    scope: scope.custom('building', (on, { params }) => findRow(on, 'loads', params.id)),
    returns: object({ count: whole }),
    handler: ({ row }) => takeBack({ db, write }, row),
  },
  'GET /bank-payments/unmatched': {
    ...manager,
    summary: "The bank's payments whose account no apartment has, newest first",
    query: paging(50),
    returns: page(bankPayment),
    handler: ({ query }) => listUnmatched(db, query),
  },
  'PUT /bank-payments/:id/apartment': {
    ...manager,
    summary: 'Assign an unmatched payment to an apartment, or with null undo that',
    body: { ...repeatable, apartmentId: orNull(id) },
    returns: bankPayment,
    handler: ({ viewer, params, body }) =>
      writeOnce({ viewer, body }, 'assigned payment', (tx) =>
        assignPayment(tx, viewer, params.id, body.apartmentId),
      ),
  },
});
