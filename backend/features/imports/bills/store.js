import { billKey } from '@ras/rules/bill';
import { addDays, addMonths, dayOfMonth } from '@ras/rules/calendar';
import { findBills, storeBills } from '../../bills/api.js';

export const BILL_COUNTS = ['imported', 'unchanged', 'replaced', 'changed'];

const USUAL_DUE_DAY = 15;
const DAYS_TO_PAY_A_LATE_BILL = 10;

function usualDueDate(month, today) {
  const usual = dayOfMonth(addMonths(month, 1), USUAL_DUE_DAY);
  return usual < today ? addDays(today, DAYS_TO_PAY_A_LATE_BILL) : usual;
}

// The order of lines makes no difference, nor do labels and a due date that the file doesn't give.
function isSame(bill, stored) {
  const content = ({ lines }) =>
    lines
      .map(({ category, amountKop, label }) => `${category} ${amountKop} ${bill.hasOwnLabels ? label : ''}`)
      .sort()
      .join('\n');
  return content(bill) === content(stored) && (!bill.due || bill.due.date === stored.dueDate);
}

function outcomeOf(bill, stored, replace) {
  if (!stored) return { count: 'imported' };
  if (isSame(bill, stored)) return { count: 'unchanged' };
  if (stored.status === 'paid') return { problem: 'bill_paid' };
  if (stored.paymentPending) return { problem: 'payment_pending' };
  return replace ? { count: 'replaced' } : { count: 'changed', problem: 'bill_changed' };
}

/** Issues the new bills of a batch and replaces confirmed ones, or only counts them. */
export async function importBills(db, bills, { dryRun, replace, today, problems }) {
  const among = {
    apartmentIds: bills.map(({ apartmentId }) => apartmentId),
    months: bills.map(({ month }) => month),
  };
  const found = new Map((await findBills(db, among)).map((stored) => [billKey(stored), stored]));
  const counts = Object.fromEntries(BILL_COUNTS.map((name) => [name, 0]));
  const toStore = [];

  for (const bill of bills) {
    const { apartmentId, apartment, month, totalKop, lines, due } = bill;
    const stored = found.get(billKey(bill));
    const { count, problem } = outcomeOf(bill, stored, replace);
    if (count) counts[count] += 1;
    if (problem)
      problems.add(lines[0].line, { code: problem, apartment, month, storedKop: stored.totalKop, totalKop });
    if (count !== 'imported' && count !== 'replaced') continue;
    const dueDate = due?.date ?? usualDueDate(month, today);
    toStore.push({ apartmentId, month, dueDate, totalKop, lines, replacesId: stored?.id });
  }
  if (!dryRun) await storeBills(db, toStore);
  return counts;
}
