import { overdueKopOf } from '@ras/rules/bill';
import { idsOf, sumOf } from '@ras/rules/lists';
import { createMutex } from '@ras/rules/support/mutex';
import { Refusal } from '../../platform/refusal.js';
import { inTurns } from '../../platform/turns.js';
import { ledgersOf } from './ledger.js';
import { circumstances } from './tracking.js';
import { pageDown } from './views.js';

// Years of bills and payments for this many are read without holding up other requests.
const APARTMENTS_AT_ONCE = 10;
const CHANGES_A_BALANCE = ['bill.issued', 'balance.changed'];

/** What is kept of an owner who owes. Nothing in it changes with the day. */
const debtorOf = ({ leaving, dueKop, bills, payments }) => ({
  leaving,
  dueKop,
  unpaid: bills
    .filter(({ restKop }) => restKop > 0)
    .map(({ tracked, restKop, dueDate }) => ({ tracked, restKop, dueDate })),
  lastPaidOn: payments.reduce((last, { paidOn }) => (last > paidOn ? last : paidOn), null),
});

const debtOf = (apartment, { leaving, dueKop, unpaid, lastPaidOn }, today) => ({
  id: leaving ? `${apartment.id} ${leaving.fromMonth}` : apartment.id,
  apartmentId: apartment.id,
  apartmentNumber: apartment.number,
  accountNo: leaving?.formerAccountNo ?? apartment.accountNo,
  former: leaving !== null,
  dueKop,
  overdueKop: overdueKopOf(unpaid, today),
  lastPaidOn,
});

/**
 * Gives `findDebts()`: everyone who owes, former owners too, in the order of the apartments, or null while payments
 * are not tracked. An apartment is settled again only after an event about its balance.
 */
export function watchDebts({ db, feed }) {
  const kept = new Map();
  let keptFor = null;
  // Noted apart from `kept`, so that a reading under way can't put back what an event has outdated.
  const outdated = new Set();
  feed.listen((events) => {
    for (const { type, data } of events) if (CHANGES_A_BALANCE.includes(type)) outdated.add(data.apartmentId);
  });

  async function findDebts() {
    const now = await circumstances(db);
    if (now.trackedFrom === null) return null;
    const terms = `${now.trackedFrom} ${now.timeZone}`;
    if (keptFor !== terms) kept.clear();
    keptFor = terms;
    for (const id of outdated) kept.delete(id);
    outdated.clear();

    const apartments = await db
      .selectFrom('apartments')
      .select(['id', 'number', 'accountNo'])
      .orderBy('sortKey')
      .execute();
    const unsettled = idsOf(apartments).filter((id) => !kept.has(id));
    for await (const some of inTurns(unsettled, APARTMENTS_AT_ONCE)) {
      for (const [id, owners] of await ledgersOf(db, some, now))
        kept.set(id, owners.filter(({ dueKop }) => dueKop > 0).map(debtorOf));
    }
    return apartments.flatMap((apartment) =>
      kept.get(apartment.id).map((debtor) => debtOf(apartment, debtor, now.today)),
    );
  }

  const inTurn = createMutex();
  return () => inTurn(findDebts);
}

/** The largest debt comes first. */
export async function listDebts(findDebts, query) {
  const found = await findDebts();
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

export async function debtsTable(findDebts, language) {
  const debts = await findDebts();
  if (!debts) throw new Refusal(422, 'not_tracked', 'Payments are not tracked, so debts are unknown.');
  const words = WORDS[language];
  return {
    sheet: words.sheet,
    columns: COLUMNS.map((column) => ({ heading: column[language], kind: column.kind, width: column.width })),
    rows: debts
      .map((debt) => ({ owner: debt.former ? words.former : words.present, ...debt }))
      .map((debt) => COLUMNS.map(({ field }) => debt[field])),
  };
}
