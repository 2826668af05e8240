import { findRow } from '../../platform/database/queries.js';
import { notFound } from '../../platform/refusal.js';
import { instant } from '../../platform/time.js';
import { addRefund, cancelPending } from '../payments/api.js';
import { SUBJECTS } from './subjects.js';

export const changePayment = (tx, id, changes) =>
  tx.updateTable('payments').set(changes).where('id', '=', id).execute();

// Each amount that a provider reports for a payment counts once: it pays, or it is a refund due.
async function recordSuccess(tx, payment, amountKop) {
  const refund = (reason) => addRefund(tx, { paymentId: payment.id, amountKop, reason });
  const wasReceived = payment.receivedKop === payment.amountKop;
  if (!wasReceived) {
    const confirmedAt = payment.confirmedAt ?? instant();
    await changePayment(tx, payment.id, {
      status: 'succeeded',
      receivedKop: amountKop,
      confirmedAt,
      askAt: null,
    });
  }
  if (amountKop !== payment.amountKop) return refund('wrong_amount');
  if (wasReceived) return;

  const subject = SUBJECTS[payment.orderId ? 'order' : 'bill'];
  const reason = await subject.settle(tx, payment);
  await (reason ? refund(reason) : cancelPending(tx, subject.column, '=', payment[subject.column]));
}

/** Records the provider's word on a payment. It may come late, twice or out of order; a success is final. */
export async function recordOutcome(tx, { paymentId, status, amountKop }) {
  const payment = await findRow(tx, 'payments', paymentId);
  if (!payment) throw notFound();
  if (status === 'succeeded') await recordSuccess(tx, payment, amountKop);
  if (status === 'failed' && payment.status === 'pending') await changePayment(tx, paymentId, { status });
}

/** Records a provider's request if it is genuine, and gives what it said, else null. */
export async function takeConfirmation({ write, provider }, request) {
  const confirmation = await provider.verifyConfirmation(request);
  if (confirmation?.paymentId) await write((tx) => recordOutcome(tx, confirmation));
  return confirmation;
}
