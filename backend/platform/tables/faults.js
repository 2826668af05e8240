import { wordsOf } from './words.js';

const WHOLE_PART = /^[-−]?\d[\d ]*$/;
const REST_OF_A_NUMBER = /^\d{1,3}(?:\.\d+)?$/;
const DECIMALS = /^(?:\d\d|[1-9]|0\d\d)$/;
const REMARKS = /^(?:примечани|комментари|заметк|notes?$|comments?$|remarks?$)/;

// A row pasted from a file with another delimiter arrives as one cell, which could pass for a title.
function isRunTogether(text) {
  const pieces = text.split(/[,;|]/);
  if (pieces.length > 3) return pieces.some((piece) => /^"?\d+"?$/.test(piece));
  return /^\d.*\d$/.test(text) && text.split(' ').length > 3;
}

/**
 * Makes the check of a row's shape. It gives `split_number` where an unquoted decimal comma has cut a
 * number in two, `too_many_cells`, `other_separator`, or null.
 */
export function shapeCheck({ delimiter, header, positions, width, sample }, { columns }) {
  const columnAt = new Map(Object.entries(positions).map(([column, at]) => [at, column]));
  // In a file typed by hand rows end early, so a split number needn't make its row too long.
  const rowsEndEarly = sample.some(({ cells }) => cells.length > 1 && cells.length < width);

  function expectsNoNumber(at) {
    if (columnAt.has(at)) return columns[columnAt.get(at)].isText;
    const heading = header?.headings[at];
    return !heading || rowsEndEarly || REMARKS.test(wordsOf(heading));
  }

  const numbers = [...columnAt]
    .filter(([, column]) => delimiter === ',' && columns[column].isDecimal)
    .map(([at, column]) => ({ at, column, standsBeforeText: expectsNoNumber(at + 1) }));

  function isSplit(cells, { at, standsBeforeText }) {
    const next = cells[at + 1] ?? '';
    if (!REST_OF_A_NUMBER.test(next) || !WHOLE_PART.test(cells[at])) return false;
    return standsBeforeText || (header ? cells.length > width : DECIMALS.test(next));
  }

  return (cells) => {
    const filled = cells.filter(Boolean);
    if (filled.length === 1 && isRunTogether(filled[0])) return { code: 'other_separator', value: filled[0] };
    const split = numbers.find((number) => isSplit(cells, number));
    if (split) {
      return {
        code: 'split_number',
        column: split.column,
        value: `${cells[split.at]},${cells[split.at + 1]}`,
      };
    }
    const extra = cells.length > width && cells.slice(width).find(Boolean);
    return extra ? { code: 'too_many_cells', value: extra } : null;
  };
}
