import { HOUR_MS } from '@ras/rules/durations';
import { to } from '../../platform/events/audiences.js';
import { publish } from '../../platform/events/log.js';
import { Refusal, secondsUntil } from '../../platform/refusal.js';
import { instant } from '../../platform/time.js';
import { activeLinks } from '../building/api.js';
import { calendarNow } from './calendar.js';
import { loadApartmentMeters } from './entries.js';
import { windowClosed } from './refusals.js';
import { isMissing, periodSheet } from './sheet.js';

export const REMINDER = 'meters.reminder';
const PAUSE_MS = HOUR_MS;

async function noteReminder(tx, period) {
  const last = await tx
    .selectFrom('readingReminders')
    .selectAll()
    .where('period', '=', period)
    .executeTakeFirst();
  const allowedAt = last ? Date.parse(last.sentAt) + PAUSE_MS : 0;
  if (allowedAt > Date.now()) {
    throw new Refusal(429, 'too_often', 'Residents can be reminded once an hour.', {
      retryAfterSeconds: secondsUntil(allowedAt),
    });
  }
  const sentAt = instant();
  await tx
    .insertInto('readingReminders')
    .values({ period, sentAt })
    .onConflict((conflict) => conflict.column('period').doUpdateSet({ sentAt }))
    .execute();
}

/** Notifies each apartment that still owes a reading. Gives how many were, and how many have no phone linked. */
export async function remindMissing(tx, calendar) {
  if (!calendar.open) throw windowClosed(calendar);
  const { period } = calendar;
  await noteReminder(tx, period);
  const missing = (await periodSheet(tx, period)).filter(({ lines }) => lines.some(isMissing));
  const linked = new Set(
    (await activeLinks(tx).select('apartmentId').execute()).map((row) => row.apartmentId),
  );
  const reachable = missing.filter(({ apartment }) => linked.has(apartment.id));
  for (const { apartment } of reachable) {
    await publish(tx, to.residentsOf(apartment.id), REMINDER, { apartmentId: apartment.id, period });
  }
  await publish(tx, to.staff, 'meters.reminded', { period });
  return { reminded: reachable.length, unreachable: missing.length - reachable.length };
}

/** A phone that catches up later isn't reminded of what is in by then, or can no longer be sent. */
export const reminderAtDelivery =
  ({ db, settings }) =>
  async ({ apartmentId, period }) => {
    const calendar = calendarNow(await settings());
    if (!calendar.isOpenFor(period)) return null;
    const meters = await loadApartmentMeters(db, apartmentId, period);
    if (meters.every(({ ledger }) => ledger.month(period).sent)) return null;
    return () => ({ apartmentId, period, closesOn: calendar.windowOf(period).closesOn });
  };
