import { randomUUID } from 'node:crypto';
import { PAYMENT_HOLD_MS } from '@ras/rules/payment';
import { paymentPurpose } from '@ras/rules/payment-code';
import { findRow } from '../../platform/database/queries.js';
import { Refusal, forbidden, secondsUntil } from '../../platform/refusal.js';
import { instant } from '../../platform/time.js';
import { blockingPayments, cancelPending } from '../payments/api.js';
import { changePayment, recordOutcome } from './outcomes.js';
import { subjectOf } from './subjects.js';

const LONGEST_DESCRIPTION = 128;
const UNDER_WAY = 'Another payment for this is under way.';

// The payments whose page this process is still waiting for.
const opening = new Set();

/** A crash can leave a reservation with no page. Nobody can pay it, so it gives way to its payer's next try. */
const isStranded = ({ id, url, userId }, viewer) => !url && userId === viewer.id && !opening.has(id);

function blockedBy(pending, viewer) {
  return new Refusal(409, 'payment_pending', UNDER_WAY, {
    retryAfterSeconds: secondsUntil(Date.parse(pending.createdAt) + PAYMENT_HOLD_MS),
    // Lets the payer go on with their own.
    ...(pending.userId === viewer.id && { paymentId: pending.id }),
  });
}

async function reserve(tx, viewer, id, { language, amountKop: shownKop, ...named }) {
  const subject = subjectOf(named);
  const row = await subject.load(tx, viewer, subject.id);
  if (!viewer.links.has(row.apartmentId)) throw forbidden("Only the apartment's residents may pay for it.");
  const price = await subject.priced(tx, row);
  if (shownKop !== undefined && shownKop !== price.amountKop) {
    throw new Refusal(409, 'amount_changed', 'The amount to pay has changed.', {
      amountKop: price.amountKop,
    });
  }
  const pending = await blockingPayments(tx)
    .selectAll()
    .where(subject.column, '=', row.id)
    .executeTakeFirst();
  if (pending && !isStranded(pending, viewer)) throw blockedBy(pending, viewer);
  if (pending) await cancelPending(tx, 'id', '=', pending.id);

  const payment = {
    id,
    apartmentId: row.apartmentId,
    [subject.column]: row.id,
    userId: viewer.id,
    status: 'pending',
    createdAt: instant(),
    ...price,
  };
  await tx.insertInto('payments').values(payment).execute();
  const apartment = await findRow(tx, 'apartments', row.apartmentId);
  return {
    paymentId: payment.id,
    amountKop: price.amountKop,
    kind: subject.kind,
    accountNo: apartment.accountNo,
    description: paymentPurpose(subject.title(row, language), apartment, {
      language,
      longest: LONGEST_DESCRIPTION,
    }),
  };
}

/** The payment is reserved before the provider is called, so that of two payers only one gets a page. */
async function openPage({ db, write, log, provider }, paymentId, { viewer, body, origin }) {
  const purchase = await write((tx) => reserve(tx, viewer, paymentId, body));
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
  const payment = await findRow(db, 'payments', paymentId);
  // Another instance took it for stranded, or a late success paid the bill meanwhile.
  if (payment.status === 'cancelled')
    throw new Refusal(409, 'payment_pending', UNDER_WAY, { retryAfterSeconds: 1 });
  return payment;
}

export function startPayment(context, request) {
  const paymentId = randomUUID();
  opening.add(paymentId);
  return openPage(context, paymentId, request).finally(() => opening.delete(paymentId));
}
