import { HOUR_MS } from '@ras/rules/durations';
import { instant } from '../../../platform/time.js';
import { addRequest, requestBody } from '../../../testing/requests.js';
import { APARTMENT, MANAGER, MEMBERS, SIGNED_IN, STAFF, WITNESSES } from '../callers.js';
import { of, onNew, sending } from '../calls.js';

export function routes({ home, people: { resident }, make, earlier }) {
  const newRequest = () => addRequest(resident);
  const slotKind = { category: 'plumbing', capacity: 2 };
  return {
    'GET /requests': [STAFF],
    'GET /apartments/:id/requests': [APARTMENT, of(home)],
    'POST /requests': [APARTMENT, () => ({ body: requestBody(resident) })],
    'GET /requests/:id': [WITNESSES, of(earlier.request)],
    'POST /requests/:id/status': [APARTMENT, onNew(newRequest, () => ({ status: 'cancelled' }))],
    'PUT /requests/:id/slot': [STAFF, onNew(newRequest, async () => ({ slotId: (await make.slot()).id }))],
    'PUT /requests/:id/emergency': [STAFF, onNew(newRequest, () => ({ emergency: true }))],
    'GET /me/open-requests': [SIGNED_IN],
    'GET /slots/:id': [STAFF, onNew(make.slot)],
    'PATCH /slots/:id': [STAFF, onNew(make.slot, () => ({ capacity: 3 }))],
    'GET /slots': [MEMBERS],
    'GET /slots/week': [STAFF, () => ({ query: { from: '2027-01-18' } })],
    'POST /slots': [
      STAFF,
      () => {
        const start = make.visitTime();
        return { body: { start, end: instant(Date.parse(start) + HOUR_MS), ...slotKind } };
      },
    ],
    'POST /slots/series': [
      STAFF,
      sending({
        dates: ['2027-02-10'],
        times: [{ from: '09:00', until: '11:00' }],
        categories: ['electrical'],
        capacity: 1,
      }),
    ],
    'DELETE /slots/:id': [STAFF, onNew(make.slot)],
    'POST /ratings': [MEMBERS, sending({ stars: 4 })],
    'GET /me/rating': [MEMBERS],
    'GET /ratings': [MANAGER],
    'GET /ratings/summary': [MANAGER],
  };
}

export function events({ people: { resident, manager }, make, earlier }) {
  const cancelEarlierOrder = () =>
    manager.post(`/requests/${earlier.order.requestId}/status`, { status: 'cancelled' });

  return [
    ['slots.changed', STAFF, make.slot],
    ['request.changed', APARTMENT, () => addRequest(resident)],
    ['request.changed', ['resident', ...STAFF], cancelEarlierOrder],
    ['ratings.changed', ['resident', ...STAFF], () => resident.post('/ratings', { stars: 5 })],
  ];
}
