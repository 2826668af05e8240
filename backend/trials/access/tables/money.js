import { issueBill, loadRegister, orderBody, payFor } from '../../../testing/money.js';
import { ANYONE, APARTMENT, HOUSEHOLD, MANAGER, MEMBERS, STAFF, WITNESSES } from '../callers.js';
import { of, onNew, sending } from '../calls.js';

const bankPayment = (make) => ({
  accountNo: `UNKNOWN-${make.number()}`,
  paidOn: '2027-01-10',
  amountKop: 100,
});

export function routes({ building, home, people, make, earlier }) {
  async function unmatchedPayment() {
    await loadRegister(building, [bankPayment(make)]);
    return (await people.manager.get('/bank-payments/unmatched')).items[0];
  }
  return {
    'GET /apartments/:id/bills': [APARTMENT, of(home)],
    'GET /apartments/:id/balance': [APARTMENT, of(home)],
    'GET /apartments/:id/expenses': [APARTMENT, of(home)],
    'GET /bills/:id': [APARTMENT, of(earlier.bill)],
    'GET /apartments/:id/payments': [APARTMENT, of(home)],
    'DELETE /bills/:id': [MANAGER, onNew(async () => issueBill(building, await building.addApartment()))],
    'GET /tracking': [MANAGER],
    'PUT /tracking': [MANAGER, sending({ fromMonth: null })],
    'GET /debts': [MANAGER],
    'GET /debts/export': [MANAGER],
    'GET /loads': [MANAGER],
    'DELETE /loads/:id': [MANAGER, onNew(() => loadRegister(building, [bankPayment(make)]))],
    'GET /bank-payments/unmatched': [MANAGER],
    'PUT /bank-payments/:id/apartment': [
      MANAGER,
      onNew(unmatchedPayment, async () => ({ apartmentId: (await building.addApartment()).id })),
    ],
    'POST /apartments/:id/owner-change': [
      MANAGER,
      onNew(
        () => building.addApartment(),
        () => ({ fromMonth: '2027-01-01', phone: '+79995550001' }),
      ),
    ],
    'POST /payments': [HOUSEHOLD, async () => ({ body: { billId: (await make.bill()).id } })],
    'GET /payments/:id': [WITNESSES, of(earlier.payment)],
    'GET /payments/return': [ANYONE],
    // Only the provider can make one, whoever is signed in.
    'POST /payments/confirmations': [[], sending({ status: 'succeeded' })],
    'GET /stand-in/:token': [ANYONE, async () => ({ token: await make.pageToken() })],
    'POST /stand-in/:token': [
      ANYONE,
      async () => ({ token: await make.pageToken(), body: { outcome: 'succeeded' } }),
    ],
    'GET /refunds': [MANAGER],
    'POST /refunds/:id/returned': [MANAGER, onNew(make.refund)],
    'GET /catalog': [MEMBERS],
    'POST /catalog': [MANAGER, sending({ title: 'Мытьё окон', priceKop: 90_000 })],
    'PATCH /catalog/:id': [MANAGER, onNew(make.item, () => ({ priceKop: 95_000 }))],
    'POST /orders': [APARTMENT, async () => ({ body: orderBody(people.resident, await make.item()) })],
    'GET /orders/:id': [WITNESSES, of(earlier.order)],
  };
}

export function events({ people: { resident, manager }, make, earlier }) {
  return [
    ['bill.issued', HOUSEHOLD, make.bill],
    ['bill.paid', HOUSEHOLD, () => payFor(resident, { billId: earlier.bill.id })],
    ['catalog.changed', MEMBERS, make.item],
    ['balance.changed', HOUSEHOLD, async () => payFor(resident, { billId: (await make.bill()).id })],
    ['accounts.changed', STAFF, make.bill],
    ['tracking.changed', MEMBERS, () => manager.put('/tracking', { fromMonth: null })],
    ['refunds.changed', APARTMENT, make.refund],
  ];
}
