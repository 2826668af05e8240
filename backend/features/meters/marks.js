// Replacements and handovers. Each falls in the open period, else the next, so a closed one never changes.
import { formatReading } from '@ras/rules/reading';
import { Refusal, notFound } from '../../platform/refusal.js';
import { refuseIfMovedOn } from '../../platform/versions.js';
import { readCalendar } from './calendar.js';
import { laterOf } from './changes.js';
import { appendEntry, entryRow, findEntry, metersChanged, supersede } from './entries.js';
import { judgeNextReading } from './hints.js';
import { typedAt } from './ledger.js';
import { loadMeter } from './load.js';
import { changeMeter } from './meters.js';
import { detailsVersion, presentOwnEntry } from './present.js';
import { alreadyDone, checkBelowNext, checkInUse, checkRange, valueOrRefuse } from './refusals.js';

const periodForMark = ({ meter, ledger }, { coming }) =>
  laterOf(coming, ledger.last.period, meter.firstPeriod);

/** `before` is the old device's log: the `base` that binds the final value, and its `closing` value. */
function dialValues({ finalValue, firstValue, belowReading }, before) {
  const values = {
    finalValue: valueOrRefuse(finalValue, 'finalValue'),
    value: valueOrRefuse(firstValue, 'firstValue'),
  };
  checkRange(values.finalValue, before.base.value, { field: 'finalValue' });
  if (values.finalValue < before.closing.value && !belowReading) {
    const reading = formatReading(before.closing.value);
    const message = `The final value is below this month's reading, ${reading}. Send belowReading if that is right.`;
    throw new Refusal(409, 'below_reading', message, { field: 'finalValue', reading });
  }
  return values;
}

export async function replaceMeter(tx, { viewer, calendar, id: meterId }, body) {
  const loaded = await loadMeter(tx, meterId, calendar.coming);
  const { meter, ledger } = loaded;
  if ((body.generation ?? meter.generation) !== meter.generation) throw alreadyDone();
  refuseIfMovedOn(body.version, detailsVersion(meter));
  const period = periodForMark(loaded, calendar);
  const values = dialValues(body, ledger.month(period));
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
  const before = [opening, ...entries.slice(0, at)];
  const base = before.slice(1).findLast(({ kind }) => kind !== 'reading') ?? opening;
  const values = dialValues(body, { base, closing: before.at(-1) });
  checkBelowNext(values.value, entries[at + 1] ?? ledger.after(old.period)[0]);

  const { meterId, period, position, kind, date, oldSerial, serial } = old;
  const place = { meterId, period, position, kind, date, oldSerial, serial };
  // It keeps the replacement's own moment, so that it supersedes no reading typed since.
  const entry = entryRow({
    ...place,
    ...values,
    enteredAt: typedAt(old),
    userId: viewer.id,
  });
  await supersede(tx, [old]);
  await tx.insertInto('meterEntries').values(entry).execute();
  await judgeNextReading(tx, meterId, entry);
  await metersChanged(tx, meter);
  return presentOwnEntry(viewer, meter, entry);
}

async function handOver(tx, { viewer, apartmentId, calendar }, { meterId, value: text }) {
  const loaded = await loadMeter(tx, meterId, calendar.coming);
  if (loaded?.meter.apartmentId !== apartmentId) throw notFound();
  checkInUse(loaded.meter);
  const value = valueOrRefuse(text);
  checkRange(value, loaded.ledger.last.value);
  const period = periodForMark(loaded, calendar);
  await appendEntry(tx, {
    meterId,
    period,
    kind: 'handover',
    value,
    date: calendar.today,
    userId: viewer.id,
  });
  await metersChanged(tx, loaded.meter);
}

/** Notes where `[{ meterId, value }]` stood at a change of owner. A refusal names its `meterId`. */
export async function storeClosingReadings(tx, { viewer, apartmentId }, readings) {
  const calendar = await readCalendar(tx);
  for (const reading of readings) {
    await handOver(tx, { viewer, apartmentId, calendar }, reading).catch((error) => {
      if (error instanceof Refusal) error.details.meterId = reading.meterId;
      throw error;
    });
  }
}
