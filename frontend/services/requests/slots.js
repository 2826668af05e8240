import { LIMITS } from '@ras/rules/limits';
import { getJson, sendJson } from '../http';
import { refreshSlots } from './index';
import { requestKeys } from './keys';

/** The choice of no slot, as opposed to no choice yet. */
export const NO_SLOT = { id: null };

/** When a form's slot can't be had, the choice is dropped and the free ones are fetched again. */
export function afterSlotRefusal(error, dropChoice) {
  if (!error.code?.startsWith('slot_')) return;
  dropChoice();
  refreshSlots();
}

async function everyPage(url, params) {
  const items = [];
  let cursor;
  do {
    const page = await getJson(url, { ...params, cursor, limit: LIMITS.pageSize });
    items.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return items;
}

// Neighbours' bookings raise no event for a resident, so the list is fetched each time it is shown.
export const freeSlotsQuery = (category) => ({
  queryKey: requestKeys.freeSlots(category),
  queryFn: () => everyPage('/slots', { category }),
  staleTime: 0,
});

export const weekSlotsQuery = (from) => ({
  queryKey: requestKeys.week(from),
  queryFn: () => everyPage('/slots/week', { from }),
});

export const slotQuery = (id) => ({ queryKey: requestKeys.slot(id), queryFn: () => getJson(`/slots/${id}`) });

export const changeSlot = (id, change) => sendJson('PATCH', `/slots/${id}`, change).finally(refreshSlots);

export const addSlotSeries = (series) => sendJson('POST', '/slots/series', series).finally(refreshSlots);

export const removeSlot = (id) => sendJson('DELETE', `/slots/${id}`).finally(refreshSlots);
