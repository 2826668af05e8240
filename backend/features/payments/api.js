export { describePayment, paymentAnswer } from './describe.js';
export { billsBeingPaid, blockingPayments, cancelPending, cancelStalePayments } from './pending.js';
export { addRefund, ownRefund, refundsOwed } from './refunds.js';
