import { addMonths } from '@ras/rules/calendar';
import { groupBy } from '@ras/rules/lists';
import { METER_TYPES } from '@ras/rules/reading';
import { sql } from 'kysely';
import { prepared, timeOrderedId } from '../../platform/database/queries.js';
import { to } from '../../platform/events/audiences.js';
import { publish } from '../../platform/events/log.js';
import { instant } from '../../platform/time.js';
import { ledgerOf } from './ledger.js';

export const HISTORY_MONTHS = 12;

const BLANK = {
  photoKey: null,
  warnings: null,
  review: null,
  reason: null,
  finalValue: null,
  oldSerial: null,
  serial: null,
};
const GIVEN = ['id', 'meterId', 'period', 'kind', 'state', 'source', 'value', 'date', 'userId', 'createdAt'];

export const entryRow = (fields) => ({
  id: timeOrderedId(),
  state: 'standing',
  source: fields.kind,
  createdAt: instant(),
  ...BLANK,
  ...fields,
});

const insertEntry = prepared((db, values) =>
  db.insertInto('meterEntries').values({
    ...Object.fromEntries([...GIVEN, ...Object.keys(BLANK)].map((column) => [column, values[column]])),
    position: db
      .selectFrom('meterEntries')
      .select(sql`coalesce(max("position"), 0) + 1`.as('next'))
      .where('meterId', '=', values.meterId)
      .where('period', '=', values.period),
  }),
);

/** Adds an entry at the end of its period. */
export async function appendEntry(tx, fields) {
  const entry = entryRow(fields);
  await insertEntry(tx, entry);
  return entry;
}

const markReplaced = prepared((db, { id }) =>
  db.updateTable('meterEntries').set({ state: 'replaced' }).where('id', '=', id),
);

export async function supersede(tx, entries) {
  for (const entry of entries) await markReplaced(tx, entry);
}

export const metersChanged = (tx, { apartmentId, id: meterId }) =>
  publish(tx, to.apartment(apartmentId), 'meters.changed', { apartmentId, meterId });

/** Standing entries from the period `from` on, with those of each meter's last period before it. */
export function standingSince(db, from) {
  const periodBefore = db
    .selectFrom('meterEntries as earlier')
    .select('earlier.period')
    .whereRef('earlier.meterId', '=', sql.ref('meters.id'))
    .where('earlier.period', '<', from)
    .where('earlier.state', '=', sql.lit('standing'))
    .orderBy('earlier.period', 'desc')
    .limit(sql.lit(1));
  // The cross join keeps SQLite from starting at the entries and scanning every year of them.
  return db
    .selectFrom('meters')
    .crossJoin('meterEntries')
    .whereRef('meterEntries.meterId', '=', 'meters.id')
    .where('meterEntries.period', '>=', sql`coalesce(${periodBefore}, ${from})`)
    .where('meterEntries.state', '=', sql.lit('standing'));
}

const orderKey = ({ type, location, serial, id }) =>
  [METER_TYPES.indexOf(type), location, serial, id].join('\n');

/** Pairs meters, in the order in which they are shown, with their ledgers. */
export function withLedgers(meters, standing, from) {
  const entries = groupBy(standing, 'meterId');
  return meters
    .map((meter) => ({
      meter,
      order: orderKey(meter),
      ledger: ledgerOf(meter, entries.get(meter.id) ?? [], from),
    }))
    .sort((a, b) => (a.order < b.order ? -1 : 1));
}

const VALUE_COLUMNS = ['id', 'meterId', 'period', 'position', 'kind', 'value', 'finalValue', 'date'];
const wholeEntries = (query) => query.selectAll('meterEntries');
const valuesOnly = (query) => query.select(VALUE_COLUMNS.map((column) => `meterEntries.${column}`));

function ledgersBy(column, select) {
  const selectMeters = prepared((db, { id }) => db.selectFrom('meters').selectAll().where(column, '=', id));
  const selectEntries = prepared((db, { id, from }) =>
    select(standingSince(db, from)).where(column, '=', id),
  );
  return async (db, id, period) => {
    const from = addMonths(period, -HISTORY_MONTHS);
    return withLedgers(await selectMeters(db, { id }), await selectEntries(db, { id, from }), from);
  };
}
const ofMeter = ledgersBy('meters.id', valuesOnly);
const ofApartment = ledgersBy('meters.apartmentId', wholeEntries);

/**
 * `{ meter, ledger }`, with a year's history before `period` and everything since. Every reading runs this,
 * so its entries hold only what arithmetic needs.
 */
export const loadMeter = async (db, meterId, period) => (await ofMeter(db, meterId, period))[0];

/** The same with whole entries, for each meter that an apartment has in use. */
export const loadApartmentMeters = async (db, apartmentId, period) =>
  (await ofApartment(db, apartmentId, period)).filter(({ meter }) => meter.retiredAt === null);
