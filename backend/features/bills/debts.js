import { setImmediate as nextTurn } from 'node:timers/promises';
import { sumOf } from '@ras/rules/lists';
import { ledgersOf } from './ledger.js';
import { circumstances } from './tracking.js';
import { pageDown } from './views.js';

// Years of bills and payments for this many are read without holding up other requests.
const APARTMENTS_AT_ONCE = 15;

const debtOf = (apartment, { leaving, dueKop, overdueKop, payments }) => ({
  id: leaving ? `${apartment.id} ${leaving.fromMonth}` : apartment.id,
  apartmentId: apartment.id,
  apartmentNumber: apartment.number,
  accountNo: leaving?.formerAccountNo ?? apartment.accountNo,
  former: leaving !== null,
  dueKop,
  overdueKop,
  lastPaidOn:
    payments
      .map(({ paidOn }) => paidOn)
      .sort()
      .at(-1) ?? null,
});

/** Everyone who owes, former owners too, in the order of the apartments. Null while payments are not tracked. */
export async function findDebts(db) {
  const now = await circumstances(db);
  if (now.trackedFrom === null) return null;
  const apartments = await db
    .selectFrom('apartments')
    .select(['id', 'number', 'accountNo'])
    .orderBy('sortKey')
    .execute();
  const debts = [];
  for (let start = 0; start < apartments.length; start += APARTMENTS_AT_ONCE) {
    const some = apartments.slice(start, start + APARTMENTS_AT_ONCE);
    const ledgers = await ledgersOf(
      db,
      some.map(({ id }) => id),
      now,
    );
    for (const apartment of some) {
      const owing = ledgers.get(apartment.id).filter(({ dueKop }) => dueKop > 0);
      debts.push(...owing.map((owner) => debtOf(apartment, owner)));
    }
    await nextTurn();
  }
  return debts;
}

/** The largest debt comes first. */
export async function listDebts(db, query) {
  const found = await findDebts(db);
  const debts = found ?? [];
  return {
    ...pageDown(debts, query, ({ dueKop, id }) => `${String(dueKop).padStart(16, '0')} ${id}`),
    tracked: found !== null,
    count: debts.length,
    dueKop: sumOf(debts, 'dueKop'),
    overdueKop: sumOf(debts, 'overdueKop'),
  };
}
