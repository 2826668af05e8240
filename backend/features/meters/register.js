// Meters from a register file.
import { groupBy } from '@ras/rules/lists';
import { serialKey } from '@ras/rules/meter';
import { unitOf, usualDial } from '@ras/rules/meter-kinds';
import { readCalendar } from './calendar.js';
import { metersChanged } from './entries.js';
import { hasEntries, insertMeters } from './meters.js';

const COLUMNS = { value: 'startValue', date: 'startDate' };
const isGiven = (value) => value !== undefined && value !== null && value !== '';

export const serialKeysOf = (meter) => [meter.serial, ...JSON.parse(meter.formerSerials)].map(serialKey);

/** Pairs the rows of one apartment with its stored meters. A serial decides; what is left pairs by type. */
function pairUp(rows, stored) {
  const free = new Set(stored.toSorted((a, b) => (a.retiredAt !== null) - (b.retiredAt !== null)));
  const pairs = new Map();
  const pairBy = (fits) => {
    for (const row of rows.filter((one) => !pairs.has(one))) {
      const meter = [...free].find((one) => one.type === row.type && fits(row, one));
      if (free.delete(meter)) pairs.set(row, meter);
    }
  };
  const lacksSerial = (row, meter) => !row.serial || !meter.serial;
  pairBy((row, meter) => row.serial && serialKeysOf(meter).includes(serialKey(row.serial)));
  pairBy(
    (row, meter) =>
      row.value === meter.startValue && (lacksSerial(row, meter) || (!meter.retiredAt && !meter.isRead)),
  );
  pairBy((row, meter) => lacksSerial(row, meter) && meter.retiredAt === null);
  return pairs;
}

function changesTo(meter, row) {
  const stored = { ...meter, value: meter.startValue, date: meter.startDate, unit: unitOf(meter) };
  const isSame = (field) =>
    field === 'serial' ? serialKeysOf(meter).includes(serialKey(row.serial)) : row[field] === stored[field];
  return ['serial', 'value', 'date', 'unit', 'location', 'verifyBy']
    .filter((field) => isGiven(row[field]) && !isSame(field))
    .map((field) => ({ field, from: isGiven(stored[field]) ? stored[field] : null, to: row[field] }));
}

function outcomeOf(row, meter, today) {
  if (meter?.retiredAt) return { outcome: 'retired', changes: [] };
  const changes = meter ? changesTo(meter, row) : [];
  if (meter?.isRead) return { outcome: changes.length > 0 ? 'has_readings' : 'unchanged', changes };
  if (row.date > today) return { outcome: 'date_ahead', changes: [] };
  if (!meter) return { outcome: isGiven(row.value) ? 'new' : 'no_value', changes };
  if (changes.length === 0) return { outcome: 'unchanged', changes };
  return { outcome: changes.every(({ from }) => from === null) ? 'filled' : 'differs', changes };
}

const identity = ({ type, serial }) => `${type} ${serialKey(serial)}`;

/** Maps the identity of each meter in use whose serial may be one of these to its apartment. */
async function holdersOf(db, rows) {
  const keys = [...new Set(rows.flatMap(({ serial }) => (serial ? serialKey(serial) : [])))];
  if (keys.length === 0) return new Map();
  const meters = await db
    .selectFrom('meters')
    .select(['apartmentId', 'type', 'serial'])
    .where('retiredAt', 'is', null)
    .where('serialKey', 'in', keys)
    .execute();
  return new Map(meters.map((meter) => [identity(meter), meter.apartmentId]));
}

/**
 * Says what `[{ apartmentId, type, serial?, value?, date?, unit?, location?, verifyBy? }]` would do, with `value`
 * in thousandths. Each gains its `meterId` if it is known, its `changes` (`{ field, from, to }`) and an `outcome`:
 * `new`, `unchanged`, `filled`, `differs`, `has_readings`, `retired`, `repeated_serial`, `no_value` or `date_ahead`.
 */
export async function planMeters(db, rows) {
  if (rows.length === 0) return [];
  const byApartment = groupBy(rows, 'apartmentId');
  const stored = await db
    .selectFrom('meters')
    .selectAll()
    .select((eb) => eb.case().when(hasEntries(eb)).then(1).else(0).end().as('isRead'))
    .where('apartmentId', 'in', [...byApartment.keys()])
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  const known = groupBy(stored, 'apartmentId');
  const pairs = new Map([...byApartment].flatMap(([id, own]) => [...pairUp(own, known.get(id) ?? [])]));
  const { today } = await readCalendar(db);
  const holders = await holdersOf(
    db,
    rows.filter((row) => !pairs.has(row)),
  );
  return rows.map((row) => {
    const meter = pairs.get(row);
    const holder = !meter && row.serial && holders.get(identity(row));
    const outcome = holder === row.apartmentId ? 'unchanged' : 'repeated_serial';
    const fate = holder ? { outcome, changes: [] } : outcomeOf(row, meter, today);
    if (fate.outcome === 'new' && row.serial) holders.set(identity(row), row.apartmentId);
    return { ...row, meterId: meter?.id ?? null, ...fate };
  });
}

/** Does what `planMeters` says, and gives the same. A value that differs from a stored one changes only with `replace`. */
export async function storeMeters(tx, rows, { replace = false } = {}) {
  const plan = await planMeters(tx, rows);
  const added = plan.filter(({ outcome }) => outcome === 'new');
  await insertMeters(tx, added, await readCalendar(tx));
  for (const { outcome, changes, meterId, apartmentId, type } of plan) {
    const made = changes.filter(({ from }) => outcome !== 'has_readings' && (replace || from === null));
    if (made.length === 0) continue;
    const columns = Object.fromEntries(made.map(({ field, to }) => [COLUMNS[field] ?? field, to]));
    const dial = columns.unit && usualDial(type, columns.unit);
    const key = columns.serial && { serialKey: serialKey(columns.serial) };
    await tx
      .updateTable('meters')
      .set({ ...columns, ...dial, ...key })
      .where('id', '=', meterId)
      .execute();
    await metersChanged(tx, { apartmentId, id: meterId });
  }
  return plan;
}
