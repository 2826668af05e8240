import { randomUUID } from 'node:crypto';
import { loadBankPayments, loadBills, startLoad } from '../features/bills/api.js';
import { dateIn } from '../platform/time.js';

export const STAND_IN = { RAS_PAYMENTS: 'stand-in' };

const LINES = [
  { category: 'maintenance', label: '', amountKop: 350_000 },
  { category: 'water', label: 'Холодная вода', amountKop: 110_971 },
];

export const BANK = {
  name: 'ТСЖ «Примерное»',
  inn: '7700000009',
  kpp: '770001001',
  account: '40703810900000000001',
  bankName: 'АО «Пробный банк»',
  bic: '044525999',
  corrAccount: '30101810600000000999',
};

/** Hands rows to `loader` as the import of one file does. Gives the load's `id` and each row's result. */
async function loadFile(building, loader, rows, { dryRun, fileName = 'file.csv', ...options } = {}) {
  const { write, settings } = building.context();
  const load = startLoad({ fileName, dryRun });
  const today = dateIn((await settings()).timeZone);
  return { id: load.id, results: await write((tx) => loader(tx, rows, { load, today, ...options })) };
}

export const loadBillFile = (building, bills, options) => loadFile(building, loadBills, bills, options);
export const loadRegister = (building, payments, options) =>
  loadFile(building, loadBankPayments, payments, options);

/** December's bill for 4,609.71 ₽, due on 25 January, unless `fields` say otherwise. Gives it if it was stored. */
export async function issueBill(building, apartment, { mode, ...fields } = {}) {
  const bill = {
    apartmentId: apartment.id,
    month: '2026-12-01',
    dueDate: '2027-01-25',
    lines: LINES,
    ...fields,
  };
  const { id } = await loadBillFile(building, [bill], { mode });
  const stored = await building
    .context()
    .db.selectFrom('bills')
    .selectAll()
    .where('apartmentId', '=', apartment.id)
    .where('loadId', '=', id)
    .executeTakeFirst();
  return stored && { ...stored, lines: bill.lines };
}

export const oneLine = (amountKop, category = 'other') => [{ category, label: '', amountKop }];

/** Pays `{ billId }` or `{ orderId }` through the stand-in, and gives the payment as it was created. */
export async function payFor(payer, subject, outcome = 'succeeded') {
  const payment = await payer.post('/payments', subject);
  await payer.post(payment.url, { outcome });
  return payment;
}

export const orderBody = (resident, item, fields) => ({
  clientId: randomUUID(),
  itemId: item.id,
  apartmentId: resident.apartment.id,
  date: '2027-01-25',
  ...fields,
});

export async function refundsDue(manager) {
  const { items } = await manager.get('/refunds');
  return items.map(({ paymentId, amountKop, reason }) => ({ paymentId, amountKop, reason }));
}
