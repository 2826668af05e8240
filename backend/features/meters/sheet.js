import { groupBy } from '@ras/rules/lists';
import { sql } from 'kysely';
import { standingSince, withLedgers } from './entries.js';
import { isOvertaken } from './ledger.js';

const entries = (db) => db.selectFrom('meterEntries').selectAll().orderBy('period').orderBy('position');

const unreviewedRejections = (db, period) =>
  entries(db)
    .where('state', '=', sql.lit('rejected'))
    .where('period', '=', period)
    .where('review', 'is', null)
    .execute();

const replacementsAfter = (db, period) =>
  entries(db).where('kind', '=', sql.lit('replacement')).where('period', '>', period).execute();

function lineOf({ meter, ledger }, period, { rejected, replacedSince }) {
  const month = ledger.month(period);
  const newest = rejected.get(meter.id)?.at(-1);
  return {
    meter,
    month,
    serial: replacedSince.get(meter.id)?.[0].oldSerial ?? meter.serial,
    suspicious: month.sent && month.closing.warnings !== null && month.closing.review === null,
    late: newest && !isOvertaken(newest, month) ? newest : null,
  };
}

function belongs({ meter, month, late }) {
  if (meter.retiredAt !== null) return month.use !== null;
  return month.period >= meter.firstPeriod || late !== null;
}

/** The whole building in one period: `[{ apartment, lines }]` in order, with a line for each meter. */
export async function periodSheet(db, period) {
  const apartments = await db
    .selectFrom('apartments')
    .select(['id', 'number', 'numberKey', 'sortKey', 'entrance', 'accountNo'])
    .execute();
  const meters = await db.selectFrom('meters').selectAll().execute();
  const standing = await standingSince(db, period)
    .selectAll('meterEntries')
    .where('meterEntries.period', '<=', period)
    .execute();
  const beside = {
    rejected: groupBy(await unreviewedRejections(db, period), 'meterId'),
    replacedSince: groupBy(await replacementsAfter(db, period), 'meterId'),
  };

  const byId = new Map(apartments.map((apartment) => [apartment.id, { apartment, lines: [] }]));
  for (const loaded of withLedgers(meters, standing, period)) {
    const line = lineOf(loaded, period, beside);
    if (belongs(line)) byId.get(line.meter.apartmentId)?.lines.push(line);
  }
  return [...byId.values()]
    .filter(({ lines }) => lines.length > 0)
    .sort((a, b) => (a.apartment.sortKey < b.apartment.sortKey ? -1 : 1));
}

export const isMissing = ({ meter, month }) => !month.sent && meter.retiredAt === null;
