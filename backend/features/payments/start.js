import { randomUUID } from 'node:crypto';
import { SECOND_MS } from '@ras/rules/durations';
import { PAYMENT_HOLD_MS } from '@ras/rules/payment';
import { findRow } from '../../platform/database/queries.js';
import { Refusal } from '../../platform/refusal.js';
import { instant } from '../../platform/time.js';
import { changePayment, recordOutcome } from './outcomes.js';
import { pendingPayments } from './pending.js';
import { describePurchase, subjectOf } from './subjects.js';

function blockedBy(pending, viewer) {
  const leftMs = Date.parse(pending.createdAt) + PAYMENT_HOLD_MS - Date.now();
  return new Refusal(409, 'payment_pending', 'Another payment for this is under way.', {
    retryAfterSeconds: Math.ceil(leftMs / SECOND_MS),
    // Lets the payer go on with their own.
    ...(pending.userId === viewer.id && { paymentId: pending.id }),
  });
}

async function reserve(tx, viewer, { language, ...named }) {
  const subject = subjectOf(named);
  const row = await subject.load(tx, viewer, subject.id);
  const price = subject.priced(row);
  const pending = await pendingPayments(tx).selectAll().where(subject.column, '=', row.id).executeTakeFirst();
  if (pending) throw blockedBy(pending, viewer);

  const payment = {
    id: randomUUID(),
    apartmentId: row.apartmentId,
    [subject.column]: row.id,
    userId: viewer.id,
    status: 'pending',
    createdAt: instant(),
    ...price,
  };
  await tx.insertInto('payments').values(payment).execute();
  const description = await describePurchase(tx, subject, row, language);
  return { paymentId: payment.id, amountKop: price.amountKop, description };
}

/** The payment is reserved before the provider is called, so that of two payers only one gets a page. */
export async function startPayment({ db, write, log, provider }, { viewer, body, origin }) {
  const purchase = await write((tx) => reserve(tx, viewer, body));
  const { paymentId } = purchase;
  let created;
  try {
    created = await provider.createPayment({
      ...purchase,
      language: body.language,
      phone: viewer.phone,
      returnUrl: new URL(`/payments/return?language=${body.language}`, origin).href,
      confirmationUrl: new URL('/payments/confirmations', origin).href,
    });
  } catch (err) {
    log.error({ err, paymentId }, 'the provider did not create a payment');
    await write((tx) => recordOutcome(tx, { paymentId, status: 'failed' }));
    throw new Refusal(503, 'provider_unavailable', 'The payment service does not answer. Try again shortly.');
  }
  await write((tx) => changePayment(tx, paymentId, { ...created, askAt: instant() }));
  return findRow(db, 'payments', paymentId);
}
