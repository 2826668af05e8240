import { many, moment, string, whole } from '../../platform/http/answers.js';
import { flag, object, orNull } from '../../platform/http/schemas.js';
import { ownRefund } from '../payments/api.js';

const about = (schema, description) => ({ ...schema, description });
const someText = orNull(string);

const billFields = {
  id: string,
  apartmentId: string,
  month: string,
  totalKop: whole,
  status: string,
  dueDate: string,
  issuedAt: moment,
  revision: whole,
  carriedKop: about(
    orNull(whole),
    'The debt that the accountant states beside the charges; below zero, credit',
  ),
  statedOn: about(someText, 'Payments up to this day are inside the stated debt'),
  paidKop: whole,
  restKop: about(whole, 'What Pay and the code ask for'),
  paidOn: someText,
  paidAt: orNull(moment),
  tracked: flag,
  history: about(flag, 'From before the tracked months or a stated debt: neither due nor payable'),
  former: about(flag, "A former owner's; staff only"),
};

export const billSummary = object(billFields);

export const billAnswer = object({
  ...billFields,
  lines: many(
    object({
      category: string,
      label: string,
      amountKop: whole,
      volume: someText,
      unit: someText,
      tariff: someText,
    }),
  ),
  qr: about(someText, "The payment code's text; null without bank details, or with nothing to pay"),
  canWithdraw: flag,
});

const standing = { dueKop: orNull(whole), overdueKop: whole, creditKop: whole };

export const balanceAnswer = object({
  ...standing,
  statedOn: someText,
  unpaid: many(billSummary),
  latest: orNull(billSummary),
  refunds: about(many(ownRefund), 'Owed to the household, or returned in the last 30 days'),
  formerOwners: about(many(object({ ...standing, untilMonth: string, accountNo: string })), 'Staff only'),
});

export const accountPayment = object({
  id: string,
  via: about(string, '`online` or `bank`'),
  amountKop: whole,
  paidOn: string,
  month: someText,
  former: flag,
  assigned: about(flag, 'The manager chose its apartment'),
  payer: about(someText, 'Staff only'),
});

const breakdown = { totalKop: whole, categories: many(object({ category: string, amountKop: whole })) };

export const expensesAnswer = object({
  ...breakdown,
  tracked: flag,
  months: many(object({ month: string, ...breakdown })),
});

export const bankPayment = object({
  id: string,
  apartmentId: someText,
  accountNo: string,
  paidOn: string,
  month: someText,
  amountKop: whole,
  payer: string,
});

export const debt = object({
  id: string,
  apartmentId: string,
  apartmentNumber: string,
  accountNo: string,
  former: flag,
  dueKop: whole,
  overdueKop: whole,
  lastPaidOn: someText,
});

export const loadAnswer = object({
  id: string,
  kind: string,
  fileName: string,
  createdAt: moment,
  count: whole,
  first: string,
  last: string,
});

export const trackingAnswer = object({
  tracked: flag,
  fromMonth: about(someText, 'Null for all months'),
  version: string,
});

const change = (value) => object({ from: orNull(value), to: value });

/** What a file does to a bill that exists. */
export const billChanges = object({
  totalKop: change(whole),
  lines: many(object({ category: string, label: string, fromKop: orNull(whole), toKop: orNull(whole) })),
  dueDate: orNull(change(string)),
  carriedKop: orNull(change(whole)),
  statedOn: orNull(change(string)),
});
