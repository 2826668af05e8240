import { formatReading } from '@ras/rules/reading';
import { isStaff } from '@ras/rules/roles';
import { canSee } from '../../platform/access/rules.js';

const warningsOf = (entry) => JSON.parse(entry.warnings ?? '[]');
export const formatOrNull = (value) => (value === null ? null : formatReading(value));

export const presentUsage = (ledger, period) =>
  ledger.monthsBefore(period).map((month) => ({
    period: month.period,
    use: formatReading(month.use),
    days: month.days,
  }));

export const presentDetails = (meter) => ({
  id: meter.id,
  apartmentId: meter.apartmentId,
  type: meter.type,
  serial: meter.serial,
  location: meter.location,
  wholeDigits: meter.wholeDigits,
  decimalDigits: meter.decimalDigits,
  verifyBy: meter.verifyBy,
  generation: meter.generation,
  retiredAt: meter.retiredAt,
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
      rejectReason: entry.state === 'rejected' ? 'window_closed' : null,
      photoKey: ifOpen(entry, 'photoKey'),
      warnings: warningsOf(entry),
      review: entry.review,
    }),
    correction: (entry) => ({ reason: ifOpen(entry, 'reason') }),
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

  const month = (one) => ({
    period: one.period,
    opening: value(one.opening),
    previous: value(one.base),
    current: one.sent ? current(one) : null,
  });

  const meter = ({ meter: row, ledger }, period) => ({
    ...presentDetails(row),
    lastValue: formatReading(ledger.last.value),
    lastAt: ledger.last.date,
    last: value(ledger.last),
    ...month(ledger.month(period)),
    usage: presentUsage(ledger, period),
  });

  return { entry, month, meter };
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

export const valuesShown = ({ opening, base, closing }) => [opening, base, closing];

export async function presentMeters(db, viewer, loaded, period) {
  const shown = loaded.flatMap(({ ledger }) => [ledger.last, ...valuesShown(ledger.month(period))]);
  const phones = await phonesOf(db, shown);
  return loaded.map((one) => presenterFor(viewer, one.meter.apartmentId, phones).meter(one, period));
}
