export { lineRows } from './lines.js';
export { findBills, markBillPaid, storeBills } from './store.js';
