// Loads meters as `{ meter, ledger }`.
import { addMonths, monthOf } from '@ras/rules/calendar';
import { DAY_MS } from '@ras/rules/durations';
import { groupBy } from '@ras/rules/lists';
import { METER_TYPES } from '@ras/rules/meter-kinds';
import { sql } from 'kysely';
import { prepared } from '../../platform/database/queries.js';
import { instant } from '../../platform/time.js';
import { INTERIM, MARKS, ledgerOf } from './ledger.js';

export const HISTORY_MONTHS = 12;

const isStanding = sql`"meterEntries"."state" = 'standing'`;
const isStandingOrUndecided = sql`(${isStanding} or ("meterEntries"."state" = 'rejected'
  and "review" is null and "rejectReason" <> 'superseded'))`;

/** Entries from the period `from` on, or from each meter's last period before it that has a month's value. */
function entriesSince(db, from) {
  const periodBefore = db
    .selectFrom('meterEntries as earlier')
    .select('earlier.period')
    .whereRef('earlier.meterId', '=', sql.ref('meters.id'))
    .where('earlier.period', '<', from)
    .where('earlier.state', '=', sql.lit('standing'))
    .where('earlier.kind', 'not in', MARKS.map(sql.lit))
    .where('earlier.source', '<>', sql.lit(INTERIM))
    .orderBy('earlier.period', 'desc')
    .limit(sql.lit(1));
  // The cross join keeps SQLite from starting at the entries and scanning every year of them.
  return db
    .selectFrom('meters')
    .crossJoin('meterEntries')
    .whereRef('meterEntries.meterId', '=', 'meters.id')
    .where('meterEntries.period', '>=', sql`coalesce(${periodBefore}, '')`);
}

const VALUE_COLUMNS = ['meterId', 'period', 'position', 'kind', 'value', 'finalValue', 'date'];
const RECENT_COLUMNS = ['id', 'source', 'enteredAt', 'createdAt'];
const wholeEntries = (query) => query.selectAll('meterEntries').where(isStandingOrUndecided);

/** Of the readings before `period`, only what adds up to their use. */
const valuesOnly = (query, period) =>
  query
    .select(VALUE_COLUMNS.map((column) => `meterEntries.${column}`))
    .select(
      RECENT_COLUMNS.map((column) =>
        sql`case when "period" >= ${period} or "kind" <> 'reading' then ${sql.ref(`meterEntries.${column}`)} end`.as(
          column,
        ),
      ),
    )
    .where(isStanding);

const orderKey = ({ type, location, serial, id }) =>
  [METER_TYPES.indexOf(type), location, serial, id].join('\n');

/** What a server stored while its clock was months ahead must not stand in the way of today's readings. */
export function horizon() {
  const tomorrow = instant(Date.now() + DAY_MS);
  return { tomorrow, thisMonth: monthOf(tomorrow) };
}

/** Pairs meters, in the order in which they are shown, with their ledgers. */
function withLedgers(meters, entries, from) {
  const { tomorrow, thisMonth } = horizon();
  const isAhead = (createdAt, period) => createdAt > tomorrow && period > thisMonth;
  const byMeter = groupBy(
    entries.filter(({ createdAt, period }) => !isAhead(createdAt, period)),
    'meterId',
  );
  return meters
    .map((row) => {
      const startsAhead = isAhead(row.createdAt, row.firstPeriod);
      const meter = startsAhead ? { ...row, firstPeriod: thisMonth, startsAhead } : row;
      const own = byMeter.get(meter.id) ?? [];
      const standing = own.filter(({ state }) => state !== 'rejected');
      const ledger = ledgerOf(
        meter,
        standing,
        from,
        own.filter(({ state }) => state === 'rejected'),
      );
      return { meter, order: orderKey(meter), ledger };
    })
    .sort((a, b) => (a.order < b.order ? -1 : 1));
}

function ledgersBy(column, select) {
  const selectMeters = prepared((db, { id }) => db.selectFrom('meters').selectAll().where(column, '=', id));
  const selectEntries = prepared((db, { id, from, period }) =>
    select(entriesSince(db, from), period).where(column, '=', id),
  );
  return async (db, id, period) => {
    const from = addMonths(period, -HISTORY_MONTHS);
    return withLedgers(await selectMeters(db, { id }), await selectEntries(db, { id, from, period }), from);
  };
}
const valuesOfMeter = ledgersBy('meters.id', valuesOnly);
const ofMeter = ledgersBy('meters.id', wholeEntries);
const valuesOfApartment = ledgersBy('meters.apartmentId', valuesOnly);
const ofApartment = ledgersBy('meters.apartmentId', wholeEntries);

/** One meter, with a year's history before `period` and everything since. */
export const loadMeter = async (db, meterId, period) => (await ofMeter(db, meterId, period))[0];

/** The same with only what arithmetic needs of each entry, since every reading runs it. */
export const loadMeterValues = async (db, meterId, period) => (await valuesOfMeter(db, meterId, period))[0];

export const isInUse = ({ meter }) => meter.retiredAt === null;

/** Each meter that an apartment has in use. */
export const loadApartmentMeters = async (db, apartmentId, period) =>
  (await ofApartment(db, apartmentId, period)).filter(isInUse);

export const loadApartmentValues = async (db, apartmentId, period) =>
  (await valuesOfApartment(db, apartmentId, period)).filter(isInUse);

async function loadWhere(db, [column, ids], from, select) {
  if (ids.length === 0) return [];
  const meters = await db.selectFrom('meters').selectAll().where(column, 'in', ids).execute();
  return withLedgers(meters, await select(entriesSince(db, from)).where(column, 'in', ids).execute(), from);
}

/** Every meter of some apartments, the retired ones too, as `loadMeter` gives them. */
export const loadApartments = (db, apartmentIds, period) =>
  loadWhere(db, ['meters.apartmentId', apartmentIds], addMonths(period, -HISTORY_MONTHS), wholeEntries);

/** The same for one period alone. Of later ones it has only the replacements, which name the period's device. */
export const loadPeriod = (db, apartmentIds, period) =>
  loadWhere(db, ['meters.apartmentId', apartmentIds], period, (query) =>
    wholeEntries(query).where((eb) => eb('period', '<=', period).or('kind', '=', 'replacement')),
  );

/** Some meters with the values of the year before a period. */
export const loadYearBefore = (db, meterIds, period) =>
  loadWhere(db, ['meters.id', meterIds], addMonths(period, -HISTORY_MONTHS), (query) =>
    valuesOnly(query, period).where('period', '<', period),
  );
