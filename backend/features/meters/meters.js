import { randomUUID } from 'node:crypto';
import { distinctBy } from '@ras/rules/lists';
import { serialKey, usualDial } from '@ras/rules/meter';
import { findRow, insertMany } from '../../platform/database/queries.js';
import { Refusal } from '../../platform/refusal.js';
import { readSettings } from '../../platform/settings.js';
import { instant } from '../../platform/time.js';
import { calendarNow } from './calendar.js';
import { metersChanged } from './entries.js';
import { startPeriod } from './ledger.js';
import { checkInUse, valueOrRefuse } from './refusals.js';

export const meterRow = (meter, firstPeriod) => ({
  id: randomUUID(),
  apartmentId: meter.apartmentId,
  type: meter.type,
  serial: meter.serial.trim(),
  formerSerials: '[]',
  location: meter.location?.trim() ?? '',
  wholeDigits: meter.wholeDigits ?? usualDial(meter.type).wholeDigits,
  decimalDigits: meter.decimalDigits ?? usualDial(meter.type).decimalDigits,
  verifyBy: meter.verifyBy ?? null,
  generation: 0,
  startValue: meter.value,
  startDate: meter.date,
  firstPeriod,
  createdAt: instant(),
  retiredAt: null,
});

const identity = ({ apartmentId, type }, serial) => `${apartmentId} ${type} ${serialKey(serial)}`;

/** Those of `[{ apartmentId, type, serial }]` that the building has never had, each once. */
export async function newMetersAmong(db, meters) {
  if (meters.length === 0) return [];
  const stored = await db
    .selectFrom('meters')
    .select(['apartmentId', 'type', 'serial', 'formerSerials'])
    .where('apartmentId', 'in', [...new Set(meters.map((meter) => meter.apartmentId))])
    .execute();
  const known = stored.flatMap((row) =>
    [row.serial, ...JSON.parse(row.formerSerials)].map((one) => identity(row, one)),
  );
  return distinctBy(meters, (meter) => identity(meter, meter.serial), known);
}

async function storeMeters(tx, meters, { period, today }) {
  const rows = meters.map((meter) => meterRow({ ...meter, date: meter.date ?? today }, period));
  await insertMany(tx, 'meters', rows);
  for (const apartmentId of new Set(rows.map((row) => row.apartmentId)))
    await metersChanged(tx, { apartmentId });
  return rows;
}

/**
 * Stores the new ones among `[{ apartmentId, type, serial, value, date?, location?, wholeDigits?,
 * decimalDigits?, verifyBy? }]`, with `value` in thousandths, and gives their rows. No known meter changes.
 */
export const addMeters = async (tx, meters) =>
  storeMeters(tx, await newMetersAmong(tx, meters), calendarNow(await readSettings(tx)));

async function refuseTwin(tx, meter) {
  const neighbours = await tx
    .selectFrom('meters')
    .selectAll()
    .where('apartmentId', '=', meter.apartmentId)
    .where('retiredAt', 'is', null)
    .execute();
  const own = identity(meter, meter.serial);
  if (neighbours.some((other) => other.id !== meter.id && identity(other, other.serial) === own)) {
    throw new Refusal(
      409,
      'meter_exists',
      'The apartment has a meter of this type with this serial already.',
    );
  }
}

export async function createMeter(tx, calendar, { lastValue, lastAt, ...details }) {
  const meter = { ...details, value: valueOrRefuse(lastValue, 'lastValue'), date: lastAt };
  await refuseTwin(tx, meter);
  return (await storeMeters(tx, [meter], calendar))[0];
}

/** Changes a meter's details, never its values. */
export async function changeMeter(tx, id, details) {
  const before = await findRow(tx, 'meters', id);
  checkInUse(before);
  const merged = { ...before, ...details };
  const meter = { ...merged, serial: merged.serial.trim(), location: merged.location.trim() };
  if (meter.serial !== before.serial) {
    meter.formerSerials = JSON.stringify([...JSON.parse(before.formerSerials), before.serial]);
  }
  await refuseTwin(tx, meter);
  await tx.updateTable('meters').set(meter).where('id', '=', id).execute();
  await metersChanged(tx, meter);
  return meter;
}

/** For a meter added before a moved window reopened an earlier period. Corrections of its start move too. */
export async function startEarlier(tx, meter, firstPeriod) {
  await tx.updateTable('meters').set({ firstPeriod }).where('id', '=', meter.id).execute();
  await tx
    .updateTable('meterEntries')
    .set({ period: startPeriod({ firstPeriod }) })
    .where('meterId', '=', meter.id)
    .where('period', '=', startPeriod(meter))
    .where('kind', '=', 'correction')
    .execute();
}

export async function retireMeter(tx, meter) {
  await tx
    .updateTable('meters')
    .set({ retiredAt: instant() })
    .where('id', '=', meter.id)
    .where('retiredAt', 'is', null)
    .execute();
  await metersChanged(tx, meter);
}
