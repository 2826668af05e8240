import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@ras/rules/durations';

/** A two-hour plumbing slot for one visit, unless `fields` say otherwise. */
export const addSlot = (staff, start, fields) =>
  staff.post('/slots', {
    start,
    end: new Date(Date.parse(start) + 2 * HOUR_MS).toISOString(),
    category: 'plumbing',
    capacity: 1,
    ...fields,
  });

export const requestBody = (resident, fields) => ({
  clientId: randomUUID(),
  apartmentId: resident.apartment.id,
  category: 'plumbing',
  description: 'Течёт кран на кухне',
  ...fields,
});

export const addRequest = (resident, fields) => resident.post('/requests', requestBody(resident, fields));

export async function finishRequest(staff, request) {
  for (const status of ['scheduled', 'in_progress', 'done'])
    await staff.post(`/requests/${request.id}/status`, { status });
}
