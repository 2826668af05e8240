export { billsBeingPaid, cancelPending } from './pending.js';
export { addRefund } from './refunds.js';
