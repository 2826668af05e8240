import { randomUUID } from 'node:crypto';
import { serialKey } from '@ras/rules/meter';
import { METER_KINDS, unitOf, usualDial } from '@ras/rules/meter-kinds';
import { findRow, insertMany } from '../../platform/database/queries.js';
import { Refusal } from '../../platform/refusal.js';
import { instant } from '../../platform/time.js';
import { refuseIfMovedOn } from '../../platform/versions.js';
import { metersChanged } from './entries.js';
import { startPeriod } from './ledger.js';
import { detailsVersion } from './present.js';
import { checkInUse, valueOrRefuse } from './refusals.js';

export const meterRow = (meter, firstPeriod) => ({
  id: randomUUID(),
  apartmentId: meter.apartmentId,
  type: meter.type,
  unit: meter.unit ?? null,
  serial: meter.serial?.trim() ?? '',
  serialKey: serialKey(meter.serial ?? ''),
  formerSerials: '[]',
  location: meter.location?.trim() ?? '',
  wholeDigits: meter.wholeDigits ?? usualDial(meter.type, meter.unit).wholeDigits,
  decimalDigits: meter.decimalDigits ?? usualDial(meter.type, meter.unit).decimalDigits,
  verifyBy: meter.verifyBy ?? null,
  generation: 0,
  startValue: meter.value,
  startDate: meter.date,
  firstPeriod,
  createdAt: instant(),
  retiredAt: null,
});

/** Stores `[{ apartmentId, type, serial, value, date?, … }]`. They are first asked for in the open or next window. */
export async function insertMeters(tx, meters, { coming, today }) {
  const rows = meters.map((meter) => meterRow({ ...meter, date: meter.date ?? today }, coming));
  await insertMany(tx, 'meters', rows);
  for (const apartmentId of new Set(rows.map((row) => row.apartmentId)))
    await metersChanged(tx, { apartmentId });
  return rows;
}

async function checkDetails(tx, meter) {
  if (!METER_KINDS[meter.type].units[unitOf(meter)]) {
    throw new Refusal(422, 'wrong_unit', 'A meter of this type does not count in that unit.', {
      field: 'unit',
    });
  }
  const neighbours = await tx
    .selectFrom('meters')
    .select(['id', 'serial'])
    .where('apartmentId', '=', meter.apartmentId)
    .where('type', '=', meter.type)
    .where('retiredAt', 'is', null)
    .execute();
  const key = serialKey(meter.serial);
  if (key && neighbours.some(({ id, serial }) => id !== meter.id && serialKey(serial) === key)) {
    const message = 'The apartment has a meter of this type with this serial already.';
    throw new Refusal(409, 'meter_exists', message, { field: 'serial' });
  }
}

export async function createMeter(tx, calendar, { lastValue, lastAt, ...details }) {
  const meter = { ...details, value: valueOrRefuse(lastValue, 'lastValue'), date: lastAt };
  if (lastAt > calendar.today) {
    throw new Refusal(422, 'date_ahead', "A starting value can't be dated later than today.", {
      field: 'lastAt',
    });
  }
  await checkDetails(tx, meter);
  return (await insertMeters(tx, [meter], calendar))[0];
}

/** Changes a meter's details, never its values. */
export async function changeMeter(tx, id, { version, ...details }) {
  const before = await findRow(tx, 'meters', id);
  checkInUse(before);
  refuseIfMovedOn(version, detailsVersion(before));
  const isOtherKind = (details.type ?? before.type) !== before.type;
  const merged = { ...before, ...(isOtherKind && { unit: null }), ...details };
  const meter = {
    ...merged,
    serial: merged.serial.trim(),
    serialKey: serialKey(merged.serial),
    location: merged.location.trim(),
  };
  if (before.serial && meter.serial !== before.serial) {
    meter.formerSerials = JSON.stringify([...JSON.parse(before.formerSerials), before.serial]);
  }
  await checkDetails(tx, meter);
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

/** For an apartment that is being deleted. A meter with any entry stays, and so stops the deletion. */
export const deleteUnreadMeters = (tx, apartmentId) =>
  tx
    .deleteFrom('meters')
    .where('apartmentId', '=', apartmentId)
    .where((eb) => eb.not(hasEntries(eb)))
    .execute();

export const hasEntries = (eb) =>
  eb.exists(eb.selectFrom('meterEntries').select('meterId').whereRef('meterId', '=', 'meters.id'));
