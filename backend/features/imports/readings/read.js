import { monthOf } from '@ras/rules/calendar';
import { COLUMN_ROLES } from '@ras/rules/imports';
import { parseDate } from '@ras/rules/written-date';
import { TableRefusal } from '../../../platform/tables/refusal.js';
import { keywordOf } from '../../../platform/tables/words.js';
import { readDate, textIn, unreadable } from '../cells.js';
import { meterCells } from '../meters/cells.js';
import { groupMeterColumns, identifyMeterColumn } from '../meters/columns.js';
import { RowProblem } from '../problems.js';
import { settle } from '../table/columns.js';
import { withMonths } from '../table/months.js';
import { KEY_ROLES, PLACE_ROLES, placedRows, rowsOfOurHouse } from '../table/places.js';
import { premisesFinder } from '../table/premises.js';
import { HARMLESS, NAME_HEADING, namingWords, PERIOD_HEADINGS, PLACE_HEADINGS } from '../table/vocabulary.js';

const HEADINGS = { ...PLACE_HEADINGS, ...PERIOD_HEADINGS, skip: NAME_HEADING };
const MOST_VALUES = 100;

function identify(parts) {
  const words = namingWords(parts.join(' '));
  if (!words) return null;
  const role = keywordOf(HEADINGS, words);
  return role ? { role } : (identifyMeterColumn(parts) ?? (HARMLESS.test(words) ? { role: 'skip' } : null));
}

function refine(table) {
  // Only the current values are read, whatever else the file says of its meters.
  for (const column of table.columns)
    if (column.role && !COLUMN_ROLES.readings.includes(column.role)) settle(column, 'skip');
  groupMeterColumns(table);
}

// A file that names no month is for the one being collected, unless its dates say otherwise.
function usualMonth(table, { period }) {
  const dates = table.columnsOf('date').flatMap(({ values }) => values);
  const months = new Set(
    dates
      .map((text) => parseDate(text).date)
      .filter(Boolean)
      .map(monthOf),
  );
  return [...months].every((month) => month === period) ? period : undefined;
}

/** One record for each apartment and month, with the `meters` that have a value. */
function read(table, session, kind) {
  const { problems, building } = session;
  const headings = table.columnsOf('value').map(({ heading }) => heading);
  const placed = rowsOfOurHouse(placedRows(table, kind), session).filter((row) => !row.isTotals);
  const rows = withMonths(table, placed, { headings, usual: usualMonth(table, building) }, session);
  session.stopIfAsked();
  const [cells, find] = [
    meterCells(table, { areRangeChecked: true }),
    premisesFinder(building.apartments, rows),
  ];
  const records = new Map();

  function recordFor({ place, month, fault }) {
    if (fault) throw fault;
    const { id, number } = find(place);
    const period = readDate('month', month.text, () => month);
    const key = `${period} ${id}`;
    if (!records.has(key)) records.set(key, { apartmentId: id, apartment: number, period, meters: [] });
    return records.get(key);
  }

  function readValue(row, group) {
    const text = (role) => textIn(row, group.columns[role]);
    const { type, serial, location, isWholeDevice } = cells.identity(row, group);
    if (!type && !serial) throw unreadable('meter', '');
    const date = text('date') ? readDate('date', text('date')) : undefined;
    if (date > building.today) throw new RowProblem('future_date', { column: 'date', value: text('date') });
    const value = cells.value(text('value'), type);
    return {
      line: row.line,
      type,
      serial: serial || undefined,
      location: text('location').toLowerCase() || location,
      isWholeDevice,
      value,
      date,
    };
  }

  for (const row of rows) {
    const filled = table.meterGroups.filter((group) => textIn(row, group.columns.value));
    const record = (filled.length > 0 || row.fault) && problems.attempt(row.line, () => recordFor(row));
    for (const group of record ? filled : []) {
      problems.attempt(row.line, () => {
        if (record.meters.length === MOST_VALUES)
          throw new RowProblem('too_many_meters', { limit: MOST_VALUES });
        record.meters.push(readValue(row, group));
      });
    }
  }
  if (records.size + problems.state.count === 0) throw new TableRefusal('no_values');
  // An earlier month goes in first, since the next is checked against it.
  const inOrder = [...records.values()].sort((one, other) => one.period.localeCompare(other.period));
  return {
    records: inOrder,
    facts: { firstMonth: inOrder[0]?.period ?? null, lastMonth: inOrder.at(-1)?.period ?? null },
  };
}

export const READINGS = {
  keys: KEY_ROLES,
  data: ['value'],
  identity: [...PLACE_ROLES, 'month', 'year', 'meter', 'meterTariff', 'serial', 'location'],
  identify,
  refine,
  read,
  missing: (table) => [
    ...(KEY_ROLES.some(table.column) ? [] : ['apartment']),
    ...(table.column('value') ? [] : ['value']),
    ...(table.meterGroups.some(({ type, columns }) => !type && !columns.serial) && !table.column('meter')
      ? ['meter']
      : []),
  ],
};
