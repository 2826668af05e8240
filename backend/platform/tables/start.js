import { isNumberingRow, isUnitsRow, matchHeadings } from './headings.js';
import { TableRefusal } from './refusal.js';
import { splitRows } from './rows.js';

const DELIMITERS = [';', '\t', ',', '|'];
const SEPARATOR_LINE = /^"?sep=([^\w\s"\\\]^]|\t)/i;
const OPENING_ROWS = 100;
const MOST_COLUMNS = 500;

export function fieldsOf(cells, positions, columns) {
  const fields = {};
  for (const column in columns) fields[column] = cells[positions[column]] ?? '';
  return fields;
}

export function isCompleteHeader(positions, layout) {
  return Object.keys(positions).length > 1 && layout.required.every((column) => column in positions);
}

function openingRows(text, delimiter) {
  const rows = [];
  splitRows(
    text,
    delimiter,
    (row) => rows.push({ ...row, cells: row.cells.slice(0, MOST_COLUMNS) }) < OPENING_ROWS,
  );
  return rows;
}

// A row of units under the headings belongs to them.
function headerAt(rows, index, layout) {
  const { line, cells } = rows[index];
  const below = rows[index + 1];
  const units = below && isUnitsRow(below.cells) ? below.cells : [];
  const headings = cells.map((cell, at) => [cell, units[at]].filter(Boolean).join(', '));
  return { line, cells, headings, ...matchHeadings(headings, layout.columns) };
}

function positionalStart({ cells }, layout) {
  if (!layout.withoutHeader) return null;
  const { order, isRecord } = layout.withoutHeader;
  const margin = cells.findIndex(Boolean);
  const positions = Object.fromEntries(order.map((column, at) => [column, margin + at]));
  return isRecord(fieldsOf(cells, positions, layout.columns))
    ? { positions, width: margin + order.length }
    : null;
}

const isAllWords = (cells) => cells.filter(Boolean).length > 3 && !cells.some((cell) => /^\d/.test(cell));

/** Where the table starts with this delimiter, or else the row that came closest to being its header. */
function startWith(text, delimiter, layout) {
  const rows = openingRows(text, delimiter);
  let closest = null;
  for (const [index, row] of rows.entries()) {
    const opening = { delimiter, titles: rows.slice(0, index), sample: rows.slice(index + 1) };
    const header = headerAt(rows, index, layout);
    const { positions } = header;
    if (isCompleteHeader(positions, layout)) {
      return { start: { ...opening, header, positions, width: row.cells.length } };
    }

    const known = Object.keys(positions).length;
    if ((known > 1 || isAllWords(row.cells)) && known > (closest?.known ?? -1))
      closest = { ...header, known };
    // Under headings that aren't understood, the columns' order can't be assumed.
    const positional = !closest && !isNumberingRow(row.cells) && positionalStart(row, layout);
    if (positional) return { start: { ...opening, ...positional, header: null } };
  }
  return { closest, brokenLine: rows.find((row) => row.hasBrokenQuotes)?.line, isEmpty: rows.length === 0 };
}

function refusalFor(attempts, layout) {
  if (attempts.some(({ isEmpty }) => isEmpty)) return new TableRefusal('no_rows');
  const [closest] = attempts.flatMap((attempt) => attempt.closest ?? []).sort((a, b) => b.known - a.known);
  const columns = closest ? layout.required.filter((column) => !(column in closest.positions)) : [];
  if (columns.length > 0) return new TableRefusal('missing_columns', { line: closest.line, columns });
  if (attempts.every(({ brokenLine }) => brokenLine)) {
    return new TableRefusal('broken_quotes', { line: attempts[0].brokenLine });
  }
  return new TableRefusal('no_table', { columns: layout.expected });
}

/**
 * The right delimiter is the one under which the layout's columns appear. Counting delimiters would be
 * misled by titles and by decimal commas.
 */
export function findStart(text, layout) {
  const declared = SEPARATOR_LINE.exec(text)?.[1];
  const attempts = [];
  for (const delimiter of declared ? [declared, ...DELIMITERS] : DELIMITERS) {
    const attempt = startWith(text, delimiter, layout);
    if (attempt.start) return attempt.start;
    attempts.push(attempt);
  }
  throw refusalFor(attempts, layout);
}
