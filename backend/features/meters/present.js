import { idsOf } from '@ras/rules/lists';
import { unitOf } from '@ras/rules/meter-kinds';
import { formatReading } from '@ras/rules/reading';
import { isStaff } from '@ras/rules/roles';
import { canSee } from '../../platform/access/rules.js';
import { versionOf } from '../../platform/versions.js';
import { typedAt } from './ledger.js';

const warningsOf = (entry) => JSON.parse(entry.warnings ?? '[]');
export const formatOrNull = (value) => (value === null ? null : formatReading(value));

export const presentUsage = (ledger, period) =>
  ledger.monthsBefore(period).map((month) => ({
    period: month.period,
    use: formatReading(month.use),
    days: month.days,
    date: month.closing.date,
  }));

export const detailsVersion = ({
  type,
  unit,
  serial,
  location,
  wholeDigits,
  decimalDigits,
  verifyBy,
  generation,
}) => versionOf(type, unit, serial, location, wholeDigits, decimalDigits, verifyBy, generation);

export const valuesVersion = ({ opening, entries }) => versionOf(opening.value, ...idsOf(entries));

export const presentDetails = (meter) => ({
  id: meter.id,
  apartmentId: meter.apartmentId,
  type: meter.type,
  unit: unitOf(meter),
  serial: meter.serial,
  location: meter.location,
  wholeDigits: meter.wholeDigits,
  decimalDigits: meter.decimalDigits,
  verifyBy: meter.verifyBy,
  generation: meter.generation,
  firstPeriod: meter.firstPeriod,
  retiredAt: meter.retiredAt,
  version: detailsVersion(meter),
});

const NOBODY = { userId: null, author: null };

/** Presents one apartment's entries to a viewer. From before their link, only values and dates show. */
export function presenterFor(viewer, apartmentId, phones) {
  const isOpen = (entry) => entry.source !== 'start' && canSee(viewer, apartmentId, entry.createdAt);
  const ifOpen = (entry, field) => (isOpen(entry) ? entry[field] : null);

  function authorOf(entry) {
    if (!isOpen(entry)) return NOBODY;
    const role = entry.source === 'app' ? 'resident' : 'staff';
    if (role === 'staff' && !isStaff(viewer.role)) return { userId: null, author: { role } };
    return { userId: entry.userId, author: { role, phone: phones.get(entry.userId) } };
  }

  const value = (entry) => ({
    value: formatReading(entry.value),
    date: entry.date,
    period: entry.period,
    source: entry.source,
    createdAt: entry.createdAt,
    ...authorOf(entry),
  });

  const OWN_FIELDS = {
    reading: (entry) => ({
      status: entry.state === 'rejected' ? 'rejected' : 'accepted',
      rejectReason: entry.rejectReason,
      photoKey: ifOpen(entry, 'photoKey'),
      warnings: warningsOf(entry),
      review: entry.review,
    }),
    correction: (entry) => ({ reason: ifOpen(entry, 'reason'), photoKey: ifOpen(entry, 'photoKey') }),
    handover: () => ({}),
    replacement: ({ finalValue, oldSerial, serial }) => ({
      finalValue: formatReading(finalValue),
      oldSerial,
      serial,
    }),
  };

  const entry = (row) => ({
    id: row.id,
    kind: row.kind,
    meterId: row.meterId,
    ...value(row),
    enteredAt: typedAt(row),
    replaced: row.state === 'replaced',
    ...OWN_FIELDS[row.kind](row),
  });

  const current = ({ closing, use, days }) => ({
    ...value(closing),
    use: formatReading(use),
    days,
    readingId: closing.kind === 'reading' ? closing.id : null,
    photoKey: ifOpen(closing, 'photoKey'),
    warnings: warningsOf(closing),
  });

  function month({ ledger }, period) {
    const one = ledger.month(period);
    const waiting = ledger.waitingIn(period);
    return {
      period,
      device: ledger.deviceIn(period),
      opening: value(one.opening),
      previous: value(one.base),
      useBefore: formatReading(one.useBefore),
      current: one.sent ? current(one) : null,
      lastSentPeriod: ledger.lastSentBefore(period),
      waiting: waiting && entry(waiting),
      valuesVersion: valuesVersion(one),
    };
  }

  function meter(loaded, period) {
    const { ledger } = loaded;
    return {
      ...presentDetails(loaded.meter),
      lastValue: formatReading(ledger.last.value),
      lastAt: ledger.last.date,
      last: value(ledger.last),
      ...month(loaded, period),
      later: ledger.monthsAfter(period).map((one) => month(loaded, one.period)),
      usage: presentUsage(ledger, period),
    };
  }

  return { entry, value, month, meter };
}

/** The phones of the entries' authors, by user. A deleted account has none. */
export async function phonesOf(db, entries) {
  const ids = [...new Set(entries.map((entry) => entry?.userId).filter(Boolean))];
  if (ids.length === 0) return new Map();
  const users = await db.selectFrom('users').select(['id', 'phone']).where('id', 'in', ids).execute();
  return new Map(users.map(({ id, phone }) => [id, phone]));
}

export const presentOwnEntry = (viewer, meter, entry) =>
  presenterFor(viewer, meter.apartmentId, new Map([[viewer.id, viewer.phone]])).entry(entry);

/** The entries whose authors a month shows. */
export function entriesShown({ ledger }, period) {
  const { opening, base, closing } = ledger.month(period);
  return [opening, base, closing, ledger.waitingIn(period)];
}

/** Each meter in `period`, or else in the last one that has opened. A moved window can leave a value past that. */
export async function presentMeters(db, viewer, loaded, { latest, period }) {
  const periodOf = ({ ledger }) =>
    period ?? ledger.monthsAfter(latest).findLast(({ sent }) => sent)?.period ?? latest;
  const shown = loaded.flatMap((one) => [
    ...entriesShown(one, periodOf(one)),
    ...one.ledger.after(periodOf(one)),
  ]);
  const phones = await phonesOf(db, shown);
  return loaded.map((one) => presenterFor(viewer, one.meter.apartmentId, phones).meter(one, periodOf(one)));
}
