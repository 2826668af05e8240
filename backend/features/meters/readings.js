import { formatReading, rangeRefusal } from '@ras/rules/reading';
import { mayFill } from '@ras/rules/reading-window';
import { isStaff } from '@ras/rules/roles';
import { Refusal } from '../../platform/refusal.js';
import { instant } from '../../platform/time.js';
import { appendEntry, metersChanged, supersede } from './entries.js';
import { judgeNextReading, storedWarnings, warningsFor } from './hints.js';
import { MARKS, isMark, isTypedAfter } from './ledger.js';
import { loadMeterValues } from './load.js';
import { startEarlier } from './meters.js';
import { setPhoto } from './photos.js';
import { phonesOf, presentOwnEntry, presenterFor } from './present.js';
import {
  checkBelowNext,
  checkDevice,
  checkInUse,
  outOfRange,
  valueOrRefuse,
  windowClosed,
} from './refusals.js';

/** Stores a reading that has passed its checks, in place of the period's earlier one. */
export async function storeReading(tx, { meter, ledger }, fields) {
  const { period } = fields;
  if (period < meter.firstPeriod || meter.startsAhead) await startEarlier(tx, meter, period);
  await supersede(
    tx,
    ledger.month(period).sinceMark.filter(({ kind }) => kind === 'reading'),
  );
  const entry = await appendEntry(tx, { meterId: meter.id, kind: 'reading', ...fields });
  if (ledger.after(period).length > 0) await judgeNextReading(tx, meter.id, entry);
  return entry;
}

/** Whether this is staff filling a gap in a period that takes no more readings from residents. */
function isFillingGap({ meter, ledger }, { viewer, calendar, period }, { generation }) {
  const { sent, closing } = ledger.month(period);
  const isGap = period >= meter.firstPeriod && (!sent || closing.source === 'paper');
  if (!isGap || !mayFill(viewer.role, period, calendar.latest)) return false;
  if (!calendar.isOpenFor(period)) return true;
  return ledger.after(period).length > 0 && generation === ledger.deviceIn(period).generation;
}

/** A replacement or handover that was put in the next period belongs to this one once its window reopens. */
async function withMarksMovedInto(tx, loaded, period) {
  const { meter, ledger } = loaded;
  if (ledger.after(period).length === 0 || !ledger.after(period).every(isMark)) return loaded;
  const { last } = await tx
    .selectFrom('meterEntries')
    .select((eb) => eb.fn.max('position').as('last'))
    .where('meterId', '=', meter.id)
    .where('period', '=', period)
    .executeTakeFirstOrThrow();
  await tx
    .updateTable('meterEntries')
    .set((eb) => ({ period, position: eb('position', '+', last ?? 0) }))
    .where('meterId', '=', meter.id)
    .where('period', '>', period)
    .where('kind', 'in', MARKS)
    .execute();
  return loadMeterValues(tx, meter.id, period);
}

async function supersededBy(tx, viewer, meter, { id }, reading) {
  const standing = await tx
    .selectFrom('meterEntries')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const current = presenterFor(viewer, meter.apartmentId, await phonesOf(tx, [standing])).value(standing);
  return new Refusal(422, 'superseded', `A value typed later, ${current.value}, stands.`, {
    reading,
    current,
  });
}

/**
 * Checks the format, that nothing was typed later, the window and the range, in that order. A reading that
 * fails the second or third is kept and refused, and so is one out of range that its sender stands by.
 */
export async function submitReading(tx, { viewer, calendar, meterId }, body) {
  const { period = calendar.period, photoKey = null } = body;
  const value = valueOrRefuse(body.value);
  const enteredAt = body.enteredAt ? instant(Math.min(Date.parse(body.enteredAt), Date.now())) : null;
  const isOpen = calendar.isOpenFor(period);
  const found = await loadMeterValues(tx, meterId, period);
  checkInUse(found.meter);

  const byStaff = isStaff(viewer.role) && (body.phonedIn || !viewer.links.has(found.meter.apartmentId));
  const fillsGap = byStaff && isFillingGap(found, { viewer, calendar, period }, body);
  checkDevice(fillsGap ? found.ledger.deviceIn(period) : found.meter, body.generation);
  const loaded = isOpen && !fillsGap ? await withMarksMovedInto(tx, found, period) : found;
  const { meter, ledger } = loaded;
  // Kept as late, the new device's value could be taken for the old one's.
  if (!fillsGap && ledger.deviceIn(period).generation !== meter.generation) throw windowClosed(calendar);

  const month = ledger.month(period);
  const [next] = ledger.after(period);
  const date = fillsGap ? calendar.dayFor(period) : calendar.today;
  const warnings = await warningsFor(tx, loaded, { value, period, date });
  const isSuperseded = enteredAt !== null && month.entries.some((entry) => isTypedAfter(entry, enteredAt));
  // Moving the window can reopen a period that this meter has already left behind.
  const inTime = fillsGap || (isOpen && !next);
  const range = rangeRefusal(value, month.base.value);
  const rejectReason = isSuperseded ? 'superseded' : inTime ? range : 'window_closed';
  const rangeRefused = (details) => outOfRange(range, month.base.value, { warnings, ...details });
  if (range && rejectReason === range && !body.disputed) throw rangeRefused();
  if (!rejectReason) checkBelowNext(value, next);

  const staffSource = fillsGap && !isOpen ? 'paper' : 'phone';
  const fields = {
    period,
    source: byStaff ? staffSource : 'app',
    value,
    date,
    enteredAt,
    userId: viewer.id,
    photoKey,
    warnings: storedWarnings(warnings),
  };
  const entry = rejectReason
    ? await appendEntry(tx, { meterId, kind: 'reading', rejectReason, ...fields })
    : await storeReading(tx, loaded, fields);
  if (photoKey) await setPhoto(tx, viewer, { id: entry.id, apartmentId: meter.apartmentId }, photoKey);
  await metersChanged(tx, meter);

  const reading = presentOwnEntry(viewer, meter, entry);
  if (!rejectReason) return { use: formatReading(month.useBefore + value - month.base.value), ...reading };
  if (isSuperseded) return supersededBy(tx, viewer, meter, month.closing, reading);
  return inTime ? rangeRefused({ reading }) : windowClosed(calendar, { reading });
}
