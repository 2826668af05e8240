import { sql } from 'kysely';
import { prepared, timeOrderedId } from '../../platform/database/queries.js';
import { to } from '../../platform/events/audiences.js';
import { publish } from '../../platform/events/log.js';
import { instant } from '../../platform/time.js';

export const METERS_CHANGED = 'meters.changed';

const GIVEN = ['meterId', 'period', 'kind', 'value', 'date', 'userId'];

export const entryRow = (fields) => ({
  id: timeOrderedId(),
  state: fields.rejectReason ? 'rejected' : 'standing',
  source: fields.kind,
  createdAt: instant(),
  enteredAt: null,
  photoKey: null,
  warnings: null,
  review: null,
  rejectReason: null,
  reason: null,
  finalValue: null,
  oldSerial: null,
  serial: null,
  ...fields,
});

const insertEntry = prepared((db, values) =>
  db.insertInto('meterEntries').values({
    ...Object.fromEntries([...GIVEN, ...Object.keys(entryRow({}))].map((column) => [column, values[column]])),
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

const markReplaced = prepared((db, { meterId, period, position, id }) =>
  db
    .updateTable('meterEntries')
    .set({ state: sql.lit('replaced') })
    .where((eb) => eb.and({ meterId, period, position, id })),
);

export async function supersede(tx, entries) {
  for (const entry of entries) await markReplaced(tx, entry);
}

export const metersChanged = (tx, { apartmentId, id: meterId }) =>
  publish(tx, to.apartment(apartmentId), METERS_CHANGED, { apartmentId, meterId });

/** An entry with its meter's `apartmentId`, or nothing. */
export const findEntry = (db, id, kind) =>
  db
    .selectFrom('meterEntries')
    .innerJoin('meters', 'meters.id', 'meterEntries.meterId')
    .selectAll('meterEntries')
    .select('meters.apartmentId')
    .where('meterEntries.id', '=', id)
    .where('kind', '=', kind)
    .executeTakeFirst();
