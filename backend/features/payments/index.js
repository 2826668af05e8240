import { scope } from '../../platform/access/rules.js';
import { flag, id, paging } from '../../platform/http/schemas.js';
import { languageField, returnPage } from '../../platform/payments/pages.js';
import { guarded, startProviderModule } from '../../platform/payments/provider.js';
import { createStandIn } from '../../platform/payments/stand-in.js';
import { Refusal, forbidden, malformed } from '../../platform/refusal.js';
import { notePaymentsEnabled } from '../../platform/settings.js';
import { describePayment } from './describe.js';
import { takeConfirmation } from './outcomes.js';
import { cancelStalePayments, recoverConfirmations } from './recovery.js';
import { listRefunds, markReturned } from './refunds.js';
import { standInRoutes } from './stand-in-routes.js';
import { startPayment } from './start.js';
import { subjectOf } from './subjects.js';

function requireProvider({ provider }) {
  if (!provider) throw new Refusal(422, 'payments_off', 'Online payment is not set up.');
}

function originOf({ publicUrl }, request) {
  const url = URL.parse(publicUrl ?? `${request.protocol}://${request.host}`);
  if (!url) throw malformed('The Host header is no host.');
  return url.origin;
}

const paymentRoutes = (context) => ({
  'POST /payments': {
    summary: "Start paying a bill or an order. The 409 for the caller's own pending one has its `paymentId`",
    role: 'member',
    scope: scope.custom('apartment', (db, { viewer, body }) => {
      const subject = subjectOf(body);
      return subject.load(db, viewer, subject.id);
    }),
    body: { 'billId?': id, 'orderId?': id, ...languageField },
    rate: { max: 60, minutes: 10 },
    async handler(request) {
      requireProvider(context);
      const { viewer, body } = request;
      const payment = await startPayment(context, {
        viewer,
        body,
        origin: originOf(context.config, request),
      });
      return describePayment(context.db, viewer, payment);
    },
  },
  'GET /payments/:id': {
    summary: 'One payment; poll it until it is no longer pending',
    role: 'member',
    scope: scope.row('payments', { since: 'createdAt' }),
    handler: ({ viewer, row }) => describePayment(context.db, viewer, row),
  },
  'GET /payments/return': {
    summary: 'The page that a provider sends the payer back to',
    role: 'anyone',
    scope: scope.building,
    query: languageField,
    handler: ({ query }, reply) => returnPage(reply, query.language),
  },
  'POST /payments/confirmations': {
    summary: "The provider's confirmation, in the provider's own format",
    role: 'anyone',
    scope: scope.building,
    kind: 'raw',
    async handler({ headers, query, body = Buffer.alloc(0) }) {
      requireProvider(context);
      const confirmation = await takeConfirmation(context, { headers, query, body });
      if (!confirmation) throw forbidden('This is not a confirmation from the payment provider.');
      return confirmation.reply;
    },
  },
});

const refundRoutes = ({ db, write }) => ({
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
});

export default async function payments({ db, write, log, config }) {
  const standIn = config.payments === 'stand-in' && createStandIn({ db, write });
  const provider = standIn
    ? guarded(standIn)
    : config.payments && (await startProviderModule(config.payments, config.env));
  const context = { db, write, log, config, provider };
  await notePaymentsEnabled(context, Boolean(provider));

  async function settlePayments() {
    if (provider) await recoverConfirmations(context);
    await write(cancelStalePayments);
  }

  return {
    routes: {
      ...paymentRoutes(context),
      ...refundRoutes(context),
      ...(standIn && standInRoutes(context, standIn)),
    },
    jobs: [{ name: 'settle pending payments', every: '* * * * *', run: settlePayments }],
    hooks: { settlePayments },
  };
}
