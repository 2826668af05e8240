import { randomUUID } from 'node:crypto';
import { storeBills } from '../features/bills/api.js';

export const STAND_IN = { RAS_PAYMENTS: 'stand-in' };

const LINES = [
  { category: 'maintenance', label: '', amountKop: 350_000 },
  { category: 'water', label: 'Холодная вода', amountKop: 110_971 },
];

/** December's bill for 4,609.71 ₽, due on 25 January, unless `fields` say otherwise. Gives it if it was stored. */
export async function issueBill(building, apartment, { lines = LINES, ...fields } = {}) {
  const totalKop = lines.reduce((sum, line) => sum + line.amountKop, 0);
  const bill = {
    apartmentId: apartment.id,
    month: '2026-12-01',
    dueDate: '2027-01-25',
    totalKop,
    lines,
    ...fields,
  };
  const { created, replaced } = await building.context().write((tx) => storeBills(tx, [bill]));
  return created[0] ?? replaced[0];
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
