import { METER_LIMITS, serialKey } from '@ras/rules/meter';
import { METER_KINDS } from '@ras/rules/meter-kinds';
import { parseDate, parseMonth } from '@ras/rules/written-date';
import { readDate, readText, textIn, unreadable } from '../cells.js';
import { meterCells } from '../meters/cells.js';
import { RowProblem } from '../problems.js';

const MOST_METERS = 50;

// A term given as a month or a year is taken at its start, so that the reminder is never late.
function parseTerm(text) {
  const term = text.replace(/^до /i, '');
  if (/^20\d\d(?: ?г\.?)?$/.test(term)) return { date: `${term.slice(0, 4)}-01-01` };
  const day = parseDate(term);
  return day.problem === 'invalid' ? parseMonth(term) : day;
}

/** Makes the step that adds a row's meters to its premises' entry. A bad date or place costs only that cell. */
export function meterReader(table, { problems, building }) {
  const cells = meterCells(table);
  const serials = new Set();

  function pastDate(text) {
    const date = readDate('date', text);
    if (date > building.today) throw new RowProblem('future_date', { column: 'date', value: text });
    return date;
  }

  function readMeter(row, group) {
    const { line } = row;
    const text = (role) => textIn(row, group.columns[role]);
    const optional = (role, read) =>
      text(role) ? problems.attempt(line, () => read(text(role))) : undefined;
    const value = text('value') || text('previous');
    const isNamed = group.type
      ? text('serial') && group.columns.serial.meter === group.type
      : textIn(row, table.column('meter')) || text('serial');
    if (!value && !isNamed) return null;

    const { type, serial, unit, location } = cells.identity(row, group);
    if (!type) throw unreadable('meter', '');
    return {
      ...{ line, type, serial, unit },
      value: value ? cells.value(value, type) : undefined,
      date: optional('date', pastDate),
      location:
        optional('location', (place) => readText('location', place, METER_LIMITS.location)) ?? location,
      verifyBy: optional('verifyBy', (term) => readDate('verifyBy', term, parseTerm)),
    };
  }

  // The tariffs of one device share its number. No other two meters do.
  function refuseRepeatedSerial({ type, serial }) {
    const key = `${METER_KINDS[type].device ? type : ''} ${serialKey(serial)}`;
    if (serials.has(key)) throw new RowProblem('repeated_serial', { value: serial });
    serials.add(key);
  }

  function add(entry, meter, group) {
    const key = [meter.type, meter.serial ? serialKey(meter.serial) : [meter.location, group.key]].join();
    const earlier = entry.meters.get(key);
    if (earlier && earlier.value !== meter.value) {
      // Nothing tells which of the two is right, so neither goes in.
      earlier.isDisputed = true;
      throw new RowProblem('two_values', { apartment: entry.number, otherLine: earlier.line });
    }
    if (earlier) return;
    if (entry.meters.size === MOST_METERS) throw new RowProblem('too_many_meters', { limit: MOST_METERS });
    if (meter.serial) refuseRepeatedSerial(meter);
    entry.meters.set(key, meter);
  }

  return (row, entry) => {
    for (const group of table.meterGroups) {
      problems.attempt(row.line, () => {
        const meter = readMeter(row, group);
        if (meter) add(entry, meter, group);
      });
    }
  };
}
