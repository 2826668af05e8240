import { orderBody, payFor } from '../../../testing/money.js';
import { ANYONE, APARTMENT, HOUSEHOLD, MANAGER, MEMBERS, STAFF, WITNESSES } from '../callers.js';
import { of, onNew, sending } from '../calls.js';

export function routes({ home, people, make, earlier }) {
  return {
    'GET /apartments/:id/bills': [APARTMENT, of(home)],
    'GET /apartments/:id/balance': [APARTMENT, of(home)],
    'GET /apartments/:id/expenses': [APARTMENT, of(home)],
    'GET /bills/:id': [APARTMENT, of(earlier.bill)],
    'POST /payments': [APARTMENT, async () => ({ body: { billId: (await make.bill()).id } })],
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

export function events({ people: { resident }, make, earlier }) {
  return [
    ['bill.issued', HOUSEHOLD, make.bill],
    ['bill.paid', HOUSEHOLD, () => payFor(resident, { billId: earlier.bill.id })],
    ['catalog.changed', MEMBERS, make.item],
    ['refunds.changed', STAFF, make.refund],
  ];
}
