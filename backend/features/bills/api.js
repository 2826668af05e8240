export { billChanges } from './answers.js';
export { PAYMENTS_A_BATCH, closedAccounts, loadBankPayments } from './bank-payments.js';
export { settledBill, visibleBill } from './ledger.js';
export { BILLS_A_BATCH, loadBills } from './loading.js';
export { startLoad } from './loads.js';
export { changeToCorrect, creditPayment, recordOwnerChange } from './store.js';
export { startTracking } from './tracking.js';
