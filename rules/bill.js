import { addDays, addMonths, dayOfMonth } from './calendar.js';
import { sumOf } from './lists.js';

export const BILL_CATEGORIES = ['maintenance', 'electricity', 'water', 'heating', 'other'];

const USUAL_DUE_DAY = 15;
const DAYS_TO_PAY_A_LATE_BILL = 10;

/** An apartment has one bill a month. */
export const billKey = ({ apartmentId, month }) => `${apartmentId} ${month}`;

export function usualDueDate(month, today) {
  const usual = dayOfMonth(addMonths(month, 1), USUAL_DUE_DAY);
  return usual < today ? addDays(today, DAYS_TO_PAY_A_LATE_BILL) : usual;
}

/** The day up to which the accountant is taken to have counted payments in a month's stated debt. */
export function defaultStatedOn(month, today) {
  const lastDay = dayOfMonth(month, 31);
  return lastDay < today ? lastDay : today;
}

/** While payments are not `tracked`, nobody here learns what was paid, so nothing is overdue. */
export const isOverdue = ({ tracked, restKop, dueDate }, today) => tracked && restKop > 0 && today > dueDate;

export const overdueKopOf = (bills, today) =>
  sumOf(
    bills.filter((bill) => isOverdue(bill, today)),
    'restKop',
  );
