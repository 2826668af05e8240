import { wordsOf } from '../../../platform/tables/words.js';
import { RowProblem } from '../problems.js';

const WHOLE_PART = /^[-−]?\d[\d ]*$/;
const REST_OF_A_NUMBER = /^\d{1,3}(?:\.\d+)?$/;
const DECIMALS = /^(?:\d\d|[1-9]|0\d\d)$/;
const REMARKS = /^(?:примечани|комментари|заметк|notes?$|comments?$|remarks?$)/;
const DECIMAL_ROLES = ['amount', 'total', 'benefit', 'debt', 'paid', 'due', 'payment', 'area', 'value'];
const TEXT_ROLES = ['label', 'location', 'name'];

// A row pasted from a file with another delimiter arrives as one cell, which could pass for a title.
function isRunTogether(text) {
  const pieces = text.split(/[,;|]/);
  if (pieces.length > 3) return pieces.some((piece) => /^"?\d+"?$/.test(piece));
  return /^\d.*\d$/.test(text) && text.split(' ').length > 3;
}

/**
 * Makes the check of a row's shape. It gives a RowProblem where an unquoted decimal comma has cut a number in
 * two, or the row has too many cells or another separator.
 */
export function shapeCheck({ delimiter, parts, columns, width, rows }) {
  const hasHeadings = parts.length > 0;
  // In a file typed by hand rows end early, so a split number needn't make its row too long.
  const rowsEndEarly = rows.some(({ cells }) => cells.length > 1 && cells.length < width);

  function expectsNoNumber(column) {
    if (column && column.role !== 'skip') return TEXT_ROLES.includes(column.role);
    return !column?.heading || rowsEndEarly || REMARKS.test(wordsOf(column.heading));
  }

  const numbers = columns
    .filter(({ role }) => delimiter === ',' && DECIMAL_ROLES.includes(role))
    .map(({ index, role }) => ({ at: index, role, standsBeforeText: expectsNoNumber(columns[index + 1]) }));

  function isSplit(cells, { at, standsBeforeText }) {
    const next = cells[at + 1] ?? '';
    if (!REST_OF_A_NUMBER.test(next) || !WHOLE_PART.test(cells[at])) return false;
    return standsBeforeText || (hasHeadings ? cells.length > width : DECIMALS.test(next));
  }

  return (cells) => {
    const filled = cells.filter(Boolean);
    if (filled.length === 1 && isRunTogether(filled[0]))
      return new RowProblem('other_separator', { value: filled[0] });
    const split = numbers.find((number) => isSplit(cells, number));
    if (split) {
      const value = `${cells[split.at]},${cells[split.at + 1]}`;
      return new RowProblem('split_number', { column: split.role, value });
    }
    const extra = cells.length > width && cells.slice(width).find(Boolean);
    return extra ? new RowProblem('too_many_cells', { value: extra }) : null;
  };
}
