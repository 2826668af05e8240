import { LIMITS } from '@ras/rules/limits';
import { MAX_KOPECKS } from '@ras/rules/money';
import { scope } from '../../platform/access/rules.js';
import { file } from '../../platform/http/answers.js';
import { date, id, integer, text, uuid } from '../../platform/http/schemas.js';
import { languageField, returnPage } from '../../platform/payments/pages.js';
import { guarded, startProviderModule } from '../../platform/payments/provider.js';
import { createStandIn } from '../../platform/payments/stand-in.js';
import { Refusal, forbidden, malformed } from '../../platform/refusal.js';
import { notePaymentsEnabled } from '../../platform/settings.js';
import { dateIn } from '../../platform/time.js';
import { startTracking } from '../bills/api.js';
import { orderAnswer, ordersPastHold } from '../orders/api.js';
import { cancelStalePayments, describePayment, paymentAnswer } from '../payments/api.js';
import { cancelOrdersPastHold, placeOrder } from './ordering.js';
import { takeConfirmation } from './outcomes.js';
import { recoverConfirmations } from './recovery.js';
import { standInRoutes } from './stand-in-routes.js';
import { startPayment } from './start.js';
import { subjectOf } from './subjects.js';

const shownAmount = {
  ...integer(1, 1000 * MAX_KOPECKS),
  description: 'What the payer saw; a 409 if it has changed',
};

function requireProvider({ provider }) {
  if (!provider) throw new Refusal(422, 'payments_off', 'Online payment is not set up.');
}

function originOf({ publicUrl }, request) {
  const url = URL.parse(publicUrl ?? `${request.protocol}://${request.host}`);
  if (!url) throw malformed('The Host header is no host.');
  return url.origin;
}

const routesOf = (context) => ({
  'POST /orders': {
    summary: 'Order an extra service, which also opens its request',
    role: 'member',
    scope: scope.bodyApartment,
    body: {
      clientId: uuid,
      itemId: id,
      apartmentId: id,
      date,
      'comment?': text(LIMITS.comment),
      'version?': { ...text(64), description: "The catalogue item's, as the buyer saw it" },
    },
    returns: orderAnswer,
    async handler(request) {
      const { viewer, body } = request;
      const today = dateIn((await context.settings()).timeZone);
      return context.writeOnce(request, 'service order', (tx) => placeOrder(tx, { viewer, today }, body));
    },
  },
  'POST /payments': {
    summary: "Start paying a bill or an order. The 409 for the caller's own pending one has its `paymentId`",
    role: 'member',
    scope: scope.custom('apartment', (db, { viewer, body }) => {
      const subject = subjectOf(body);
      return subject.load(db, viewer, subject.id);
    }),
    body: { 'billId?': id, 'orderId?': id, 'amountKop?': shownAmount, ...languageField },
    returns: paymentAnswer,
    rate: { max: 60, minutes: 10 },
    async handler(request) {
      requireProvider(context);
      const { viewer, body } = request;
      const origin = originOf(context.config, request);
      return describePayment(context.db, viewer, await startPayment(context, { viewer, body, origin }));
    },
  },
  'GET /payments/return': {
    summary: 'The page that a provider sends the payer back to',
    role: 'anyone',
    scope: scope.building,
    query: languageField,
    returns: file('text/html'),
    handler: ({ query }, reply) => returnPage(reply, query.language),
  },
  'POST /payments/confirmations': {
    summary: "The provider's confirmation, in the provider's own format",
    role: 'anyone',
    scope: scope.building,
    kind: 'raw',
    returns: file('text/plain'),
    async handler({ headers, query, body = Buffer.alloc(0) }) {
      requireProvider(context);
      const confirmation = await takeConfirmation(context, { headers, query, body });
      if (!confirmation) throw forbidden('This is not a confirmation from the payment provider.');
      return confirmation.reply;
    },
  },
});

/** Places orders and takes online payments: the steps that touch bills, orders and requests together. */
export default async function checkout({ db, write, writeOnce, settings, log, config }) {
  const standIn = config.payments === 'stand-in' && createStandIn({ db, write });
  const provider = standIn
    ? guarded(standIn)
    : config.payments && (await startProviderModule(config.payments, config.env));
  const context = { db, write, writeOnce, settings, log, config, provider };
  await notePaymentsEnabled(context, Boolean(provider));
  if (provider) await write(startTracking);

  async function settlePayments() {
    if (provider) await recoverConfirmations(context);
    await write(cancelStalePayments);
  }

  async function cancelUnpaid() {
    if ((await ordersPastHold(db)).length === 0) return;
    // An order may have been paid while the server was down.
    await settlePayments();
    await write(cancelOrdersPastHold);
  }

  return {
    routes: { ...routesOf(context), ...(standIn && standInRoutes(context, standIn)) },
    jobs: [
      { name: 'settle pending payments', every: '* * * * *', run: settlePayments },
      { name: 'cancel unpaid orders', every: '* * * * *', purges: true, run: cancelUnpaid },
    ],
  };
}
