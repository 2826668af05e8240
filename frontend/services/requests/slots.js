import { LIMITS } from '@ras/rules/limits';
import { getJson, sendJson } from '../http';
import { refreshSlots } from './index';

/** The choice of no slot, as opposed to no choice yet. */
export const NO_SLOT = { id: null };

export const isSlotRefusal = (error) => Boolean(error?.code?.startsWith('slot_'));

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
  queryKey: ['requests', 'slots', 'free', category],
  queryFn: () => everyPage('/slots', { category }),
  staleTime: 0,
});

export const weekSlotsQuery = (from) => ({
  queryKey: ['requests', 'slots', 'week', from],
  queryFn: () => everyPage('/slots/week', { from }),
});

export const addSlotSeries = (series) => sendJson('POST', '/slots/series', series).finally(refreshSlots);

export const removeSlot = (id) => sendJson('DELETE', `/slots/${id}`).finally(refreshSlots);
