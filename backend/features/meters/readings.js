import { formatReading } from '@ras/rules/reading';
import { readingHints } from '@ras/rules/reading-hints';
import { isStaff } from '@ras/rules/roles';
import { attachPhotos } from '../../platform/media/attachments.js';
import { forbidden } from '../../platform/refusal.js';
import { appendEntry, loadApartmentMeters, loadMeter, metersChanged, supersede } from './entries.js';
import { startEarlier } from './meters.js';
import { presentOwnEntry, presentUsage } from './present.js';
import { checkInUse, checkRange, valueOrRefuse, windowClosed } from './refusals.js';

export const PHOTO_KIND = 'reading';

function asHintsSeeIt({ meter, ledger }, period) {
  const { base, closing, sent } = ledger.month(period);
  return {
    ...meter,
    previous: { value: formatReading(base.value), date: base.date },
    current: sent ? { value: formatReading(closing.value) } : null,
    usage: presentUsage(ledger, period),
  };
}

async function warningsFor(tx, loaded, { value, period, date }) {
  const meter = asHintsSeeIt(loaded, period);
  const alone = readingHints({ value, date, meter });
  // The other meters only help to explain an unusual value, so a usual one doesn't load them.
  if (alone.length === 0 && value >= loaded.ledger.month(period).base.value) return alone;
  const others = await loadApartmentMeters(tx, meter.apartmentId, period);
  return readingHints({ value, date, meter, neighbours: others.map((other) => asHintsSeeIt(other, period)) });
}

const sourceOf = (viewer, meter, phonedIn) =>
  isStaff(viewer.role) && (phonedIn || !viewer.links.has(meter.apartmentId)) ? 'phone' : 'app';

/** Checks format, window and range, in that order. A reading outside its window is kept, and refused. */
export async function submitReading(tx, { viewer, calendar, meterId }, body) {
  const { period = calendar.period, photoKey = null } = body;
  const value = valueOrRefuse(body.value);
  const loaded = await loadMeter(tx, meterId, period);
  const { meter, ledger } = loaded;
  checkInUse(meter, body.generation);

  const month = ledger.month(period);
  // Moving the window can reopen a period that this meter has already left behind.
  const inTime = calendar.isOpenFor(period) && !ledger.firstAfter(period);
  const warnings = await warningsFor(tx, loaded, { value, period, date: calendar.today });
  if (inTime) {
    checkRange(value, month.base.value, { warnings });
    if (period < meter.firstPeriod) await startEarlier(tx, meter, period);
    await supersede(
      tx,
      month.onPresentDial.filter(({ kind }) => kind === 'reading'),
    );
  }

  const entry = await appendEntry(tx, {
    meterId,
    period,
    kind: 'reading',
    state: inTime ? 'standing' : 'rejected',
    source: sourceOf(viewer, meter, body.phonedIn),
    value,
    date: calendar.today,
    userId: viewer.id,
    photoKey,
    warnings: warnings.length > 0 ? JSON.stringify(warnings) : null,
  });
  if (photoKey) await attachPhotos(tx, viewer, { kind: PHOTO_KIND, subjectId: entry.id }, [photoKey]);
  await metersChanged(tx, meter);
  const reading = presentOwnEntry(viewer, meter, entry);
  return inTime ? reading : windowClosed(calendar, { reading });
}

export async function attachReadingPhoto(tx, viewer, reading, photoKey) {
  if (reading.userId !== viewer.id) throw forbidden('Only the sender of a reading can add its photo.');
  await attachPhotos(tx, viewer, { kind: PHOTO_KIND, subjectId: reading.id }, [photoKey]);
  const entry = await tx
    .updateTable('meterEntries')
    .set({ photoKey })
    .where('id', '=', reading.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  const meter = { id: reading.meterId, apartmentId: reading.apartmentId };
  await metersChanged(tx, meter);
  return presentOwnEntry(viewer, meter, entry);
}
