import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { addDays } from '@ras/rules/calendar';
import { sumOf } from '@ras/rules/lists';
import { BOOKING_NOTICE_MS, isSlotTooSoon, overlaps } from '@ras/rules/requests';
import { findRow, insertMany } from '../../platform/database/queries.js';
import { to } from '../../platform/events/audiences.js';
import { publish } from '../../platform/events/log.js';
import { selectPage } from '../../platform/paging.js';
import { Refusal, notFound } from '../../platform/refusal.js';
import { instant, startOfDay, timeOnDate } from '../../platform/time.js';
import { refuseIfMovedOn, versionOf } from '../../platform/versions.js';

const IN_ORDER = { start: 'string', id: 'string' };

const slotsChanged = (tx) => publish(tx, to.staff, 'slots.changed');

export const presentSlot = (slot) => ({ ...slot, version: versionOf(slot.capacity) });

async function slotPage(query, position) {
  const { items, next } = await selectPage(query, position, IN_ORDER);
  return { items: items.map(presentSlot), next };
}

async function existingSlot(tx, id) {
  return (await findRow(tx, 'slots', id)) ?? Promise.reject(notFound());
}

function newSlot({ startMs, endMs, category, capacity }) {
  if (endMs <= startMs) throw new Refusal(422, 'invalid_slot', 'A slot must end after it starts.');
  return { id: randomUUID(), start: instant(startMs), end: instant(endMs), category, capacity, booked: 0 };
}

export async function createSlot(tx, { start, end, category, capacity }) {
  const slot = newSlot({ startMs: Date.parse(start), endMs: Date.parse(end), category, capacity });
  await insertMany(tx, 'slots', [slot]);
  await slotsChanged(tx);
  return presentSlot(slot);
}

/** Stores one day's slots of one category, and counts them. */
async function placeDay(tx, category, wanted) {
  const taken = await tx
    .selectFrom('slots')
    .select(['start', 'end'])
    .where('category', '=', category)
    .where(
      'start',
      '<',
      wanted
        .map(({ end }) => end)
        .sort()
        .at(-1),
    )
    .where('end', '>', wanted.map(({ start }) => start).sort()[0])
    .execute();
  const ahead = wanted.filter(({ start }) => start > instant());
  const created = [];
  for (const slot of ahead) {
    if (![...taken, ...created].some((other) => overlaps(slot, other))) created.push(slot);
  }
  await insertMany(tx, 'slots', created);
  return { created: created.length, overlapping: ahead.length - created.length };
}

/** Makes every time on every date for every category, but for those that are past or overlap a slot of theirs. */
export async function createSeries(tx, timeZone, { dates, times, categories, capacity }) {
  const days = [];
  for (const date of times.length > 0 ? dates : []) {
    const spans = times.map(({ from, until }) => ({
      startMs: timeOnDate(timeZone, date, from),
      endMs: timeOnDate(timeZone, date, until),
    }));
    for (const category of categories) {
      const wanted = spans.map((span) => newSlot({ ...span, category, capacity }));
      days.push(await placeDay(tx, category, wanted));
    }
    // The longest series has 4,464 slots, and others must be served meanwhile.
    await setImmediate();
  }
  await slotsChanged(tx);
  const created = sumOf(days, 'created');
  return { created, skipped: days.length * times.length - created, overlapping: sumOf(days, 'overlapping') };
}

export async function changeCapacity(tx, id, { capacity, version }) {
  const slot = await existingSlot(tx, id);
  refuseIfMovedOn(version, presentSlot(slot).version);
  const { booked } = slot;
  if (capacity < booked) {
    throw new Refusal(409, 'places_booked', `${booked} places of this slot are booked.`, { booked });
  }
  await tx.updateTable('slots').set({ capacity }).where('id', '=', id).execute();
  await slotsChanged(tx);
  return presentSlot({ ...slot, capacity });
}

export async function removeSlot(tx, id) {
  const slot = await existingSlot(tx, id);
  if (slot.booked > 0)
    throw new Refusal(409, 'slot_booked', 'Move or cancel the requests in this slot first.');
  await tx.updateTable('requests').set({ slotId: null }).where('slotId', '=', id).execute();
  await tx.deleteFrom('slots').where('id', '=', id).execute();
  await slotsChanged(tx);
}

const addBookings = (tx, id, count) =>
  tx
    .updateTable('slots')
    .set((eb) => ({ booked: eb('booked', '+', count) }))
    .where('id', '=', id)
    .execute();

export async function bookSlot(tx, id, category) {
  const slot = await findRow(tx, 'slots', id);
  if (!slot) throw new Refusal(409, 'slot_gone', 'That slot no longer exists. Pick another.');
  if (slot.category !== category)
    throw new Refusal(422, 'slot_other_category', 'That slot is for another trade.');
  if (isSlotTooSoon(slot, Date.now())) {
    throw new Refusal(422, 'slot_too_soon', 'A slot must start more than 2 hours from now. Pick another.');
  }
  if (slot.booked >= slot.capacity) throw new Refusal(409, 'slot_full', 'That slot is full. Pick another.');
  await addBookings(tx, id, 1);
  return slot;
}

export const freeSlot = (tx, id) => addBookings(tx, id, -1);

export function listBookable(db, { category, ...position }) {
  const free = db
    .selectFrom('slots')
    .selectAll()
    .where('start', '>', instant(Date.now() + BOOKING_NOTICE_MS))
    .whereRef('booked', '<', 'capacity');
  return slotPage(category ? free.where('category', '=', category) : free, position);
}

export function listWeek(db, timeZone, { from, ...position }) {
  const week = db
    .selectFrom('slots')
    .selectAll()
    .where('start', '>=', instant(startOfDay(timeZone, from)))
    .where('start', '<', instant(startOfDay(timeZone, addDays(from, 7))));
  return slotPage(week, position);
}
