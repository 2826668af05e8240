export const BILL_CATEGORIES = ['maintenance', 'electricity', 'water', 'heating', 'other'];

export const isPayable = (bill) => !bill.paidAt && bill.totalKop > 0;

/** With no payment provider nobody here learns what was paid, so nothing is called overdue. */
export function billStatus(bill, { today, paymentsEnabled }) {
  if (bill.paidAt) return 'paid';
  return paymentsEnabled && isPayable(bill) && today > bill.dueDate ? 'overdue' : 'issued';
}

/** An apartment has one bill a month. */
export const billKey = ({ apartmentId, month }) => `${apartmentId} ${month}`;
