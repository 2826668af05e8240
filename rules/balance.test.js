import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ALL_MONTHS, settleAccount } from './balance.js';
import { addDays, addMonths, dayOfMonth } from './calendar.js';
import { sumOf } from './lists.js';
import { splitByOwner } from './owners.js';

const [OCT, NOV, DEC, JAN] = [0, 1, 2, 3].map((months) => addMonths('2026-10-01', months));

const bill = (month, totalKop, carriedKop = null, more) => ({
  id: month,
  month,
  totalKop,
  dueDate: dayOfMonth(addMonths(month, 1), 15),
  carriedKop,
  statedOn: carriedKop === null ? null : dayOfMonth(month, 31),
  statedAt: null,
  ...more,
});
const paid = (paidOn, amountKop, month = null, more) => ({
  id: `${paidOn} ${amountKop}`,
  paidOn,
  amountKop,
  month,
  ...more,
});
const settle = (bills, payments = [], trackedFrom = ALL_MONTHS) =>
  settleAccount({ bills, payments, trackedFrom, today: '2027-01-10' });
const standing = ({ bills }) =>
  bills.map(({ status, history, restKop }) => `${history ? 'history ' : ''}${status} ${restKop}`);

test('a payment goes to the bill that it names, else to the oldest', () => {
  const bills = [bill(OCT, 100), bill(NOV, 200), bill(DEC, 300)];
  const account = settle(bills, [paid('2027-01-05', 300, DEC), paid('2027-01-06', 150)]);
  assert.deepEqual(standing(account), ['paid 0', 'overdue 150', 'paid 0']);
  assert.deepEqual(standing(settle(bills, [paid('2027-01-05', 100, '2025-01-01')])), [
    'paid 0',
    'overdue 200',
    'issued 300',
  ]);
});

test('only the bills past their date are overdue', () => {
  const { dueKop, overdueKop } = settle([bill(NOV, 200), bill(DEC, 300)]);
  assert.deepEqual([dueKop, overdueKop], [500, 200]);
});

test('a surplus and a negative bill are credit', () => {
  const { dueKop, creditKop } = settle([bill(NOV, -50), bill(DEC, 300)], [paid('2027-01-05', 400, DEC)]);
  assert.deepEqual([dueKop, creditKop], [0, 150]);
});

test('a stated debt replaces the earlier sum, and only later payments lower it', () => {
  const bills = [bill(OCT, 100), bill(NOV, 200), bill(DEC, 300, 120)];
  const account = settle(bills, [paid('2026-12-31', 100, OCT), paid('2027-01-01', 20, NOV)]);
  assert.deepEqual(standing(account), ['history paid 0', 'history issued 0', 'issued 400']);
});

test('a bill that was paid stays paid when later statements make it history, and one that was not does not', () => {
  const bills = [bill(OCT, 100, 70), bill(NOV, 200, 0), bill(DEC, 300, 50), bill(JAN, 400, 50)];
  const account = settle(bills, [paid('2026-11-10', 170), paid('2026-12-10', 150), paid('2027-01-10', 300)]);
  assert.deepEqual(standing(account), [
    'history paid 0',
    'history issued 0',
    'history issued 0',
    'issued 450',
  ]);
});

test("a debt stated in mid-day is lowered by that day's bank payments, and by online ones made since", () => {
  const stated = bill(JAN, 300, 0, { statedOn: '2027-01-10', statedAt: '2027-01-10T09:00:00.000Z' });
  const on10th = (amountKop, paidAt) => paid('2027-01-10', amountKop, JAN, { paidAt });
  const payments = [
    on10th(1, null),
    on10th(10, '2027-01-10T08:00:00.000Z'),
    on10th(100, '2027-01-10T10:00:00.000Z'),
  ];
  assert.equal(settle([stated], payments).dueKop, 199);
});

test('bills, stated debts and payments from before the tracked month are history', () => {
  const bills = [bill(OCT, 100, 900), bill(NOV, 200), bill(DEC, 300)];
  const account = settle(bills, [paid('2026-11-10', 100), paid('2027-01-05', 210, NOV)], DEC);
  assert.deepEqual(standing(account), ['history issued 0', 'history paid 0', 'issued 290']);
});

test('while payments are not tracked there is no amount due, and nothing is overdue', () => {
  const account = settle([bill(OCT, 100), bill(NOV, 200, 100)], [], null);
  assert.deepEqual([account.dueKop, ...standing(account)], [null, 'history issued 0', 'issued 300']);
});

test("a seller keeps the debt brought into the buyer's first month, and the payments of their time or account", () => {
  const change = { fromMonth: JAN, paysFrom: '2027-01-15', formerAccountKey: null };
  const bills = [bill(DEC, 300), bill(JAN, 400, 250)];
  const dues = (payments, more) =>
    splitByOwner({ bills, payments, changes: [{ ...change, ...more }] }).map(
      (owner) => settle(owner.bills, owner.payments).dueKop,
    );
  assert.deepEqual(dues([]), [250, 400]);
  assert.deepEqual(
    dues([paid('2027-01-10', 50), paid('2027-02-02', 1, DEC), paid('2027-02-03', 10)]),
    [249, 390],
  );
  const by = (accountKey, amountKop) => paid('2027-02-05', amountKop, null, { accountKey });
  assert.deepEqual(dues([by('12', 5), by('99', 7)], { formerAccountKey: '12' }), [245, 393]);
});

const KEPT_ACCOUNT = { fromMonth: NOV, paysFrom: NOV, formerAccountKey: null };
const netOfEach = (bills, payments = [], changes = [KEPT_ACCOUNT]) =>
  splitByOwner({ bills, payments, changes })
    .map((owner) => settle(owner.bills, owner.payments))
    .map(({ dueKop, creditKop }) => dueKop - creditKop);

test("later statements of a kept account hold the seller's debt until they show it gone", () => {
  const sold = [bill(OCT, 900), bill(NOV, 400, 900)];
  const stating = (carriedKop, payments) => netOfEach([...sold, bill(DEC, 50, carriedKop)], payments);
  assert.deepEqual(stating(1300), [900, 450], 'nobody paid');
  assert.deepEqual(stating(900), [900, 50], 'the buyer paid in cash');
  assert.deepEqual(stating(400), [0, 450], 'the seller paid in cash');
  assert.deepEqual(stating(1000, [paid('2026-12-05', 300, OCT)]), [600, 450], 'the seller paid a part');
  assert.deepEqual(stating(870, [paid('2026-12-05', 430)]), [900, 20], 'the buyer paid ahead');
  assert.deepEqual(netOfEach([...sold, bill(DEC, 50, 0), bill(JAN, 60, 30)]), [0, 90]);
  assert.deepEqual(netOfEach([bill(NOV, 400), bill(DEC, 50, 7400)]), [7000, 450], 'first stated late');
});

test("a seller's debt is followed through a second sale, and into a new account that took it over", () => {
  const bills = [bill(OCT, 900), bill(NOV, 400, 900), bill(DEC, 50, 1300), bill(JAN, 6, 1350)];
  const again = { ...KEPT_ACCOUNT, fromMonth: DEC, paysFrom: DEC };
  assert.deepEqual(netOfEach(bills, [], [KEPT_ACCOUNT, again]), [900, 400, 56]);
  const newAccount = [{ ...KEPT_ACCOUNT, formerAccountKey: '12' }];
  assert.deepEqual(netOfEach(bills, [], newAccount), [900, 456]);
  assert.deepEqual(netOfEach([...bills.slice(0, 2), bill(DEC, 50, 400)], [], newAccount), [900, 450]);
});

test('any account balances to the kopeck, in whatever order its facts stand', () => {
  const monthAt = (at) => addMonths('2026-01-01', at);
  const kopecks = fc.integer({ min: -2000, max: 9000 });
  const bills = fc
    .uniqueArray(fc.tuple(fc.nat(11), kopecks, fc.option(kopecks, { freq: 2 })), { selector: ([at]) => at })
    .map((rows) => rows.map(([at, totalKop, carriedKop]) => bill(monthAt(at), totalKop, carriedKop)));
  const payments = fc
    .array(fc.tuple(fc.nat(370), fc.integer({ min: 1, max: 9000 }), fc.option(fc.nat(11).map(monthAt))))
    .map((rows) => rows.map(([day, ...rest], id) => ({ ...paid(addDays('2026-01-01', day), ...rest), id })));
  fc.assert(
    fc.property(bills, payments, (charged, confirmed) => {
      const account = settle(charged, confirmed);
      const [stated] = charged
        .filter(({ statedOn }) => statedOn)
        .sort((a, b) => b.month.localeCompare(a.month));
      const net =
        (stated?.carriedKop ?? 0) +
        sumOf(
          charged.filter(({ month }) => !stated || month >= stated.month),
          'totalKop',
        ) -
        sumOf(
          confirmed.filter(({ paidOn }) => !stated || paidOn > stated.statedOn),
          'amountKop',
        );
      assert.deepEqual([account.dueKop, account.creditKop], [Math.max(net, 0), Math.max(0 - net, 0)]);
      assert.deepEqual(settle([...charged].reverse(), [...confirmed].reverse()), account);

      const sale = { fromMonth: monthAt(5), paysFrom: monthAt(5), formerAccountKey: null };
      const buyers = confirmed.filter(({ month, paidOn }) => (month ?? paidOn) >= sale.fromMonth);
      const [seller, buyer] = netOfEach(charged, buyers, [sale]);
      assert.deepEqual(netOfEach([...charged].reverse(), buyers, [sale]), [seller, buyer]);
      if (stated?.month >= sale.fromMonth) assert.equal(seller + buyer, netOfEach(charged, buyers, [])[0]);
    }),
    { seed: 16, numRuns: 500 },
  );
});
