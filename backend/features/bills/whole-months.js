import { loadBills, storedFor } from './loading.js';
import { startLoad } from './loads.js';

export async function findBills(db, { apartmentIds, months }) {
  const bills = apartmentIds.map((apartmentId, at) => ({ apartmentId, month: months[at] }));
  return bills.length > 0 ? [...(await storedFor(db, bills)).values()] : [];
}

export const storeBills = (tx, bills) =>
  loadBills(tx, bills, { load: startLoad(), today: bills[0]?.month, mode: 'replace' });
