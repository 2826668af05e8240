// What staff do to a meter's values: corrections, replacements, and their verdict on a reading.
import { to } from '../../platform/events/audiences.js';
import { publish } from '../../platform/events/log.js';
import { Refusal, notFound } from '../../platform/refusal.js';
import { appendEntry, entryRow, loadMeter, metersChanged, supersede } from './entries.js';
import { findEntry } from './history.js';
import { isOvertaken, startPeriod } from './ledger.js';
import { changeMeter } from './meters.js';
import { presentOwnEntry } from './present.js';
import { checkBelowNext, checkRange, valueOrRefuse } from './refusals.js';

const later = (a, b) => (a > b ? a : b);
const earlier = (a, b) => (a < b ? a : b);

const alreadyDone = () => new Refusal(409, 'already_done', 'Someone has dealt with this already.');

const tellResidents = (tx, { apartmentId, id: meterId }, period, outcome) =>
  publish(tx, to.residentsOf(apartmentId), 'meters.reviewed', { apartmentId, meterId, period, outcome });

const setReview = (tx, review) => tx.updateTable('meterEntries').set({ review });

async function lateReading(tx, meterId, readingId) {
  const reading = await findEntry(tx, readingId, 'reading');
  if (reading?.meterId !== meterId || reading.state !== 'rejected') throw notFound();
  if (reading.review) throw alreadyDone();
  return reading;
}

async function periodToCorrect(tx, calendar, meterId, named) {
  const { meter, ledger } = await loadMeter(tx, meterId, calendar.latest);
  const period = named ?? later(calendar.latest, ledger.last.period);
  if (period > later(calendar.coming, ledger.last.period)) {
    throw new Refusal(422, 'period_ahead', 'That period has not come yet.');
  }
  return later(period, startPeriod(meter));
}

/** Sets a period's value, by default the newest. With `readingId`, it takes that late reading. */
export async function correctValue(tx, { viewer, calendar, id: meterId }, body) {
  const value = valueOrRefuse(body.value);
  const late = body.readingId && (await lateReading(tx, meterId, body.readingId));
  const period = await periodToCorrect(tx, calendar, meterId, late ? late.period : body.period);
  const { meter, ledger } = await loadMeter(tx, meterId, period);
  const month = ledger.month(period);
  if (late && isOvertaken(late, month)) throw alreadyDone();
  checkBelowNext(value, ledger.firstAfter(period));

  await supersede(tx, month.onPresentDial);
  if (late) await setReview(tx, 'taken').where('id', '=', late.id).execute();
  // The date is when the dial showed the value, so that the next month's use is judged over the right span.
  const mended = period < meter.firstPeriod || month.sent ? month.closing : null;
  const date = (late || mended)?.date ?? earlier(calendar.today, calendar.windowOf(period).closesOn);
  const entry = await appendEntry(tx, {
    meterId,
    period,
    kind: 'correction',
    value,
    date,
    userId: viewer.id,
    reason: body.reason.trim(),
  });
  await metersChanged(tx, meter);
  await tellResidents(tx, meter, period, late && late.value === value ? 'taken' : 'corrected');
  return presentOwnEntry(viewer, meter, entry);
}

function dialValues({ finalValue, firstValue }, previous) {
  const values = {
    finalValue: valueOrRefuse(finalValue, 'finalValue'),
    value: valueOrRefuse(firstValue, 'firstValue'),
  };
  checkRange(values.finalValue, previous, { field: 'finalValue' });
  return values;
}

/** The old device's last use falls in the open period, else the next, so a closed one never changes. */
export async function replaceMeter(tx, { viewer, calendar, id: meterId }, body) {
  const { meter, ledger } = await loadMeter(tx, meterId, calendar.coming);
  if ((body.generation ?? meter.generation) !== meter.generation) throw alreadyDone();
  const period = later(later(calendar.coming, ledger.last.period), meter.firstPeriod);
  const values = dialValues(body, ledger.month(period).base.value);
  const {
    serial,
    verifyBy = null,
    wholeDigits = meter.wholeDigits,
    decimalDigits = meter.decimalDigits,
  } = body;
  const device = { serial, verifyBy, wholeDigits, decimalDigits, generation: meter.generation + 1 };
  const changed = await changeMeter(tx, meterId, device);
  const entry = await appendEntry(tx, {
    meterId,
    period,
    kind: 'replacement',
    ...values,
    date: calendar.today,
    userId: viewer.id,
    oldSerial: meter.serial,
    serial: changed.serial,
  });
  return presentOwnEntry(viewer, meter, entry);
}

/** Mends a replacement's two values. The new record takes the old one's place, and both are kept. */
export async function correctReplacement(tx, { viewer, id }, body) {
  const old = await findEntry(tx, id, 'replacement');
  if (old.state !== 'standing') throw alreadyDone();
  const { meter, ledger } = await loadMeter(tx, old.meterId, old.period);
  const { opening, entries } = ledger.month(old.period);
  const at = entries.findIndex((entry) => entry.id === id);
  const base = entries.slice(0, at).findLast(({ kind }) => kind !== 'reading') ?? opening;
  const values = dialValues(body, base.value);
  checkBelowNext(values.value, entries[at + 1] ?? ledger.firstAfter(old.period));

  const { meterId, period, position, kind, date, oldSerial, serial } = old;
  const entry = entryRow({
    meterId,
    period,
    position,
    kind,
    date,
    oldSerial,
    serial,
    ...values,
    userId: viewer.id,
  });
  await supersede(tx, [old]);
  await tx.insertInto('meterEntries').values(entry).execute();
  await metersChanged(tx, meter);
  return presentOwnEntry(viewer, meter, entry);
}

/** Takes a reading off the board: a suspicious one as right, or a late one, with its earlier tries, as not taken. */
export async function reviewReading(tx, id) {
  const reading = await findEntry(tx, id, 'reading');
  if (reading.review) return reading;
  const meter = { id: reading.meterId, apartmentId: reading.apartmentId };
  const review = reading.state === 'rejected' ? 'dismissed' : 'confirmed';
  if (review === 'confirmed') await setReview(tx, review).where('id', '=', id).execute();
  else {
    await setReview(tx, review)
      .where('meterId', '=', meter.id)
      .where('period', '=', reading.period)
      .where('position', '<=', reading.position)
      .where('state', '=', 'rejected')
      .where('review', 'is', null)
      .execute();
    await tellResidents(tx, meter, reading.period, review);
  }
  await metersChanged(tx, meter);
  return { ...reading, review };
}
