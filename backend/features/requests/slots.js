import { randomUUID } from 'node:crypto';
import { addDays } from '@ras/rules/calendar';
import { distinctBy } from '@ras/rules/lists';
import { BOOKING_NOTICE_MS, isSlotTooSoon } from '@ras/rules/requests';
import { findRow, insertMany } from '../../platform/database/queries.js';
import { to } from '../../platform/events/audiences.js';
import { publish } from '../../platform/events/log.js';
import { selectPage } from '../../platform/paging.js';
import { Refusal, notFound } from '../../platform/refusal.js';
import { instant, startOfDay, timeOnDate } from '../../platform/time.js';

const IN_ORDER = { start: 'string', id: 'string' };

const slotsChanged = (tx) => publish(tx, to.staff, 'slots.changed');

function newSlot({ startMs, endMs, category, capacity }) {
  if (endMs <= startMs) throw new Refusal(422, 'invalid_slot', 'A slot must end after it starts.');
  return { id: randomUUID(), start: instant(startMs), end: instant(endMs), category, capacity, booked: 0 };
}

export async function createSlot(tx, { start, end, category, capacity }) {
  const slot = newSlot({ startMs: Date.parse(start), endMs: Date.parse(end), category, capacity });
  await insertMany(tx, 'slots', [slot]);
  await slotsChanged(tx);
  return slot;
}

/** Makes every time on every date for every category. Past ones, and those that exist already, are left out. */
export async function createSeries(tx, timeZone, { dates, times, categories, capacity }) {
  const wanted = dates.flatMap((date) =>
    times.flatMap(({ from, until }) =>
      categories.map((category) =>
        newSlot({
          startMs: timeOnDate(timeZone, date, from),
          endMs: timeOnDate(timeZone, date, until),
          category,
          capacity,
        }),
      ),
    ),
  );
  const identityOf = ({ start, end, category }) => `${start} ${end} ${category}`;
  const coming = await tx.selectFrom('slots').selectAll().where('start', '>', instant()).execute();
  const ahead = wanted.filter((slot) => slot.start > instant());
  const slots = distinctBy(ahead, identityOf, coming.map(identityOf));
  await insertMany(tx, 'slots', slots);
  await slotsChanged(tx);
  return { created: slots.length, skipped: wanted.length - slots.length };
}

export async function removeSlot(tx, id) {
  const slot = await findRow(tx, 'slots', id);
  if (!slot) throw notFound();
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
  return selectPage(category ? free.where('category', '=', category) : free, position, IN_ORDER);
}

export function listWeek(db, timeZone, { from, ...position }) {
  const week = db
    .selectFrom('slots')
    .selectAll()
    .where('start', '>=', instant(startOfDay(timeZone, from)))
    .where('start', '<', instant(startOfDay(timeZone, addDays(from, 7))));
  return selectPage(week, position, IN_ORDER);
}
