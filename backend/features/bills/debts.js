import { setImmediate as nextTurn } from 'node:timers/promises';
import { sumOf } from '@ras/rules/lists';
import { Refusal } from '../../platform/refusal.js';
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
async function findDebts(db) {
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

const COLUMNS = [
  { field: 'apartmentNumber', kind: 'text', width: 12, ru: 'Помещение', en: 'Premises' },
  { field: 'accountNo', kind: 'text', width: 16, ru: 'Лицевой счёт', en: 'Account' },
  { field: 'owner', kind: 'text', width: 14, ru: 'Собственник', en: 'Owner' },
  { field: 'dueKop', kind: 'kopecks', width: 16, ru: 'К оплате, руб.', en: 'Due, RUB' },
  { field: 'overdueKop', kind: 'kopecks', width: 18, ru: 'Просрочено, руб.', en: 'Overdue, RUB' },
  { field: 'lastPaidOn', kind: 'date', width: 18, ru: 'Последний платёж', en: 'Last payment' },
];
const WORDS = {
  ru: { sheet: 'Задолженность', present: 'нынешний', former: 'прежний' },
  en: { sheet: 'Debts', present: 'present', former: 'former' },
};

export async function debtsTable(db, language) {
  const debts = await findDebts(db);
  if (!debts) throw new Refusal(422, 'not_tracked', 'Payments are not tracked, so debts are unknown.');
  const words = WORDS[language];
  return {
    sheet: words.sheet,
    columns: COLUMNS.map((column) => ({ heading: column[language], kind: column.kind, width: column.width })),
    rows: debts
      .map((debt) => ({ ...debt, owner: debt.former ? words.former : words.present }))
      .map((debt) => COLUMNS.map(({ field }) => debt[field])),
  };
}
