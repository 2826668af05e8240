// Staff's readings from a file.
import { groupBy } from '@ras/rules/lists';
import { serialKey, shownType } from '@ras/rules/meter';
import { unitOf } from '@ras/rules/meter-kinds';
import { formatReading, rangeRefusal } from '@ras/rules/reading';
import { readingHints } from '@ras/rules/reading-hints';
import { foldText } from '@ras/rules/text';
import { readCalendar } from './calendar.js';
import { metersChanged } from './entries.js';
import { asHintsSeeIt, storedWarnings } from './hints.js';
import { isInUse, loadApartments } from './load.js';
import { storeReading } from './readings.js';
import { ceilingOf } from './refusals.js';
import { serialKeysOf } from './register.js';

const preferring = (meters, test) => (meters.some(test) ? meters.filter(test) : meters);

/** Gives `{ loaded }`, or the `code` that says why the row names no one meter. */
function meterFor({ type, serial, location, isWholeDevice }, all, period) {
  const ofType = all.filter(({ meter }) => !type || meter.type === type);
  const key = serialKey(serial ?? '');
  const named = ofType.filter(({ ledger }) => serialKey(ledger.deviceIn(period).serial) === key);
  if (key && named.length === 0) {
    const other = ofType.find(({ meter }) => serialKeysOf(meter).includes(key));
    if (other) return { loaded: other, code: 'meter_replaced' };
  }
  const unnamed = key ? ofType.filter(({ meter }) => !meter.serial) : ofType;
  const fitting = key && named.length > 0 ? named : unnamed;
  const isThere = ({ meter }) => location && foldText(meter.location).includes(location);
  const [loaded, another] = [isInUse, isThere].reduce(preferring, fitting);
  if (!loaded) return { code: 'unknown_meter' };
  const inUse = all.filter(isInUse).map(({ meter }) => meter);
  const isOneTariffOf = isWholeDevice && shownType(loaded.meter, inUse) === loaded.meter.type;
  return another || isOneTariffOf ? { code: 'ambiguous_meter' } : { loaded };
}

function refusalOf({ meter, ledger }, value, period, calendar) {
  if (meter.retiredAt !== null) return 'meter_retired';
  if (period > calendar.latest) return 'period_ahead';
  // A building that moves in after a window can still load that month, if its starting values are older.
  if (period < meter.firstPeriod && meter.startDate >= calendar.dayFor(period)) return 'before_start';
  if (value > ceilingOf(ledger.after(period)[0])) return 'above_next';
  return rangeRefusal(value, ledger.month(period).base.value);
}

function planRow(row, { loaded, code }, { period, calendar, neighbours }) {
  if (!loaded) return { ...row, outcome: 'refused', code, meter: null, warnings: [] };
  const { meter, ledger } = loaded;
  const { base, closing, sent, use, useBefore } = ledger.month(period);
  const { value } = row;
  const isSame = !code && use !== null && value === closing.value;
  const refusal = isSame ? null : (code ?? refusalOf(loaded, value, period, calendar));
  const isDatedWell = row.date >= base.date && row.date <= calendar.today;
  const date = isDatedWell ? row.date : calendar.dayFor(period);
  const ceiling = ceilingOf(ledger.after(period)[0]);
  const warnings = isSame
    ? []
    : readingHints({ value, date, meter: asHintsSeeIt(loaded, period), neighbours });
  return {
    ...row,
    outcome: isSame ? 'unchanged' : refusal ? 'refused' : sent ? 'differs' : 'new',
    code: refusal,
    meter: { id: meter.id, type: meter.type, serial: ledger.deviceIn(period).serial, unit: unitOf(meter) },
    date,
    previous: base.value,
    current: sent ? closing.value : null,
    next: ceiling === Infinity ? null : ceiling,
    use: useBefore + value - base.value,
    warnings,
  };
}

/** One apartment's rows, planned together so that two values in each other's place are noticed. */
function planApartment(rows, all, { period, calendar }) {
  const seen = new Set();
  const matches = rows.map((row) => {
    const match = meterFor(row, all, period);
    if (match.code) return match;
    return seen.has(match.loaded) ? { ...match, code: 'repeated_meter' } : (seen.add(match.loaded), match);
  });
  const neighbours = all.filter(isInUse).map((loaded) => {
    const row = rows[matches.findIndex((match) => match.loaded === loaded)];
    return { ...asHintsSeeIt(loaded, period), ...(row && { current: { value: formatReading(row.value) } }) };
  });
  return rows.map((row, at) => [
    row,
    { planned: planRow(row, matches[at], { period, calendar, neighbours }), loaded: matches[at].loaded },
  ]);
}

async function plan(db, period, rows) {
  const byApartment = groupBy(rows, 'apartmentId');
  const calendar = await readCalendar(db);
  const loaded = await loadApartments(db, [...byApartment.keys()], period);
  const ofApartment = (id) => loaded.filter(({ meter }) => meter.apartmentId === id);
  const plans = new Map(
    [...byApartment].flatMap(([id, own]) => planApartment(own, ofApartment(id), { period, calendar })),
  );
  return rows.map((row) => plans.get(row));
}

/**
 * Says what `[{ apartmentId, type?, serial?, location?, value, date? }]` would do to a period, with values in
 * thousandths. A row marked `isWholeDevice` names no tariff, and so fits only a single-tariff meter.
 * Each gains an `outcome` (`new`, `unchanged`, `differs`, or `refused` with a `code`), its `meter`, the hints'
 * `warnings`, and the month's `previous`, `current`, `next` and `use`.
 */
export const planReadings = async (db, { period }, rows) =>
  (await plan(db, period, rows)).map(({ planned }) => planned);

/** Does what `planReadings` says, and gives the same. A month's value changes only with `replace`. */
export async function storeReadings(tx, { viewer, period, replace = false }, rows) {
  const plans = await plan(tx, period, rows);
  for (const { planned, loaded } of plans) {
    const { outcome, value, date, warnings } = planned;
    if (outcome !== 'new' && !(outcome === 'differs' && replace)) continue;
    const fields = {
      period,
      source: 'file',
      value,
      date,
      userId: viewer.id,
      warnings: storedWarnings(warnings),
    };
    await storeReading(tx, loaded, fields);
    await metersChanged(tx, loaded.meter);
  }
  return plans.map(({ planned }) => planned);
}
