import { DASH } from '../../../platform/tables/cells.js';
import { isNumber } from '../cells.js';
import { monthsIn } from './months.js';
import { isPremises } from './premises.js';
import { namingWords } from './vocabulary.js';

const MOST_HEADING_ROWS = 4;
const LONGEST_GROUP_NAME = 40;

export const filledCells = ({ cells }) => cells.filter(Boolean);
export const isWordy = ({ cells }) => !cells.some(isNumber);

/** Printed forms number their columns 1, 2, 3… under the headings. */
export function isNumberingRow(row) {
  const filled = filledCells(row);
  return filled.length > 3 && filled.every((cell, index) => cell === String(index + 1));
}

function continuesHeadings(row, kind) {
  const filled = filledCells(row);
  const isHeading = (cell) => !namingWords(cell) || kind.identify([cell]);
  if (filled.length === 0 || !isWordy(row) || filled.some(isPremises)) return false;
  // A lone cell at the left is a section's title.
  return filled.length > 1 ? filled.some(isHeading) || !row.cells[0] : !row.cells[0] && isHeading(filled[0]);
}

// Names of groups stand over their columns, and so leave the table's first column empty.
function groupsHeadings(row, below, kind) {
  const filled = filledCells(row);
  const margin = below.cells.findIndex(Boolean);
  if (below.line - row.line > 1 || !isWordy(row)) return false;
  const isGroup = (cell) =>
    cell.length <= LONGEST_GROUP_NAME && monthsIn(cell).length === 0 && kind.identify([cell]);
  if (row.cells.findIndex(Boolean) > margin) return filled.some(isGroup);
  return filled.length > 1 && filled.every(isGroup);
}

/** The indexes of the first and the last of the rows that make one heading with the row at `index`. */
export function headingRowsAround(rows, index, kind) {
  let [first, last] = [index, index];
  const hasRoom = () => last - first + 1 < MOST_HEADING_ROWS;
  while (hasRoom() && rows[last + 1] && continuesHeadings(rows[last + 1], kind)) last += 1;
  while (hasRoom() && first > 0 && groupsHeadings(rows[first - 1], rows[first], kind)) first -= 1;
  return [first, last];
}

/** Each column's heading, top part first. A merged cell holds its text only once, so it is spread to the right. */
export function headingParts(rows) {
  const width = Math.max(...rows.map(({ cells }) => cells.length));
  const parts = Array.from({ length: width }, () => []);
  const isFilled = (at) => (row) => row.cells[at];

  rows.forEach(({ cells }, level) => {
    const [above, below] = [rows.slice(0, level), rows.slice(level + 1)];
    let group = '';
    parts.forEach((column, at) => {
      const hasOwnPart = below.some(isFilled(at));
      if (cells[at] || !hasOwnPart || above.some(isFilled(at))) group = '';
      const part = cells[at] || group;
      if (cells[at] && hasOwnPart) group = cells[at];
      if (part && part !== DASH && part !== column.at(-1)) column.push(part);
    });
  });
  return parts;
}
