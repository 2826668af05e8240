// What a manager does to a month's value: corrections, and the verdict on a reading.
import { idsOf } from '@ras/rules/lists';
import { to } from '../../platform/events/audiences.js';
import { publish } from '../../platform/events/log.js';
import { Refusal, notFound } from '../../platform/refusal.js';
import { refuseIfMovedOn } from '../../platform/versions.js';
import { appendEntry, findEntry, metersChanged, supersede } from './entries.js';
import { judgeNextReading } from './hints.js';
import { INTERIM, isOvertaken, isTypedAfter, startPeriod, typedAt } from './ledger.js';
import { loadMeter } from './load.js';
import { presentOwnEntry, valuesVersion } from './present.js';
import { alreadyDone, checkBelowNext, valueOrRefuse } from './refusals.js';

export const laterOf = (...periods) => periods.sort().at(-1);

const tellResidents = (tx, { apartmentId, id: meterId }, period, outcome) =>
  publish(tx, to.residentsOf(apartmentId), 'meters.reviewed', { apartmentId, meterId, period, outcome });

const setReview = (tx, review, ids) =>
  tx.updateTable('meterEntries').set({ review }).where('id', 'in', ids).execute();

async function waitingReading(tx, meterId, readingId) {
  const reading = await findEntry(tx, readingId, 'reading');
  if (reading?.meterId !== meterId || reading.state !== 'rejected') throw notFound();
  if (reading.review || reading.rejectReason === 'superseded') throw alreadyDone();
  return reading;
}

async function periodToCorrect(tx, calendar, meterId, named) {
  const { meter, ledger } = await loadMeter(tx, meterId, calendar.latest);
  const period = named ?? laterOf(calendar.latest, ledger.last.period);
  if (period > laterOf(calendar.coming, ledger.last.period)) {
    throw new Refusal(422, 'period_ahead', 'That period has not come yet.');
  }
  return laterOf(period, startPeriod(meter));
}

/** Sets a period's value, by default the newest. With `readingId`, it takes that late or disputed reading. */
export async function correctValue(tx, { viewer, calendar, id: meterId }, body) {
  const value = valueOrRefuse(body.value);
  const taken = body.readingId && (await waitingReading(tx, meterId, body.readingId));
  const period = await periodToCorrect(tx, calendar, meterId, taken ? taken.period : body.period);
  const { meter, ledger } = await loadMeter(tx, meterId, period);
  const month = ledger.month(period);
  if (taken && isOvertaken(taken, month.entries)) throw alreadyDone();
  refuseIfMovedOn(body.version, valuesVersion(month));
  checkBelowNext(value, ledger.after(period)[0]);

  await supersede(tx, month.sinceMark);
  if (taken) await setReview(tx, 'taken', [taken.id]);
  // The date is when the dial showed the value, so that the next month's use is judged over the right span.
  const mended = period < meter.firstPeriod || month.sent ? month.closing : null;
  const entry = await appendEntry(tx, {
    meterId,
    period,
    kind: 'correction',
    source: period > calendar.latest && !mended && !taken ? INTERIM : 'correction',
    value,
    date: (taken || mended)?.date ?? calendar.dayFor(period),
    userId: viewer.id,
    reason: body.reason.trim(),
    photoKey: taken?.photoKey ?? null,
  });
  await judgeNextReading(tx, meterId, entry);
  await metersChanged(tx, meter);
  await tellResidents(tx, meter, period, taken?.value === value ? 'taken' : 'corrected');
  return presentOwnEntry(viewer, meter, entry);
}

async function triesUpTo(tx, reading) {
  const tries = await tx
    .selectFrom('meterEntries')
    .selectAll()
    .where('meterId', '=', reading.meterId)
    .where('period', '=', reading.period)
    .where('state', '=', 'rejected')
    .where('review', 'is', null)
    .execute();
  return idsOf(tries.filter((one) => !isTypedAfter(one, typedAt(reading))));
}

/** Takes a reading off the board: a suspicious one as right, or a waiting one, with its earlier tries, as not taken. */
export async function reviewReading(tx, id) {
  const reading = await findEntry(tx, id, 'reading');
  if (reading.review === 'taken' || reading.state === 'replaced') throw alreadyDone();
  if (reading.review) return reading;
  const meter = { id: reading.meterId, apartmentId: reading.apartmentId };
  const review = reading.state === 'rejected' ? 'dismissed' : 'confirmed';
  await setReview(tx, review, review === 'confirmed' ? [id] : await triesUpTo(tx, reading));
  if (review === 'dismissed') await tellResidents(tx, meter, reading.period, review);
  await metersChanged(tx, meter);
  return { ...reading, review };
}
