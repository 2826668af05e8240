import { shapeCheck } from './faults.js';
import { isNumberingRow, isUnitsRow, matchHeadings } from './headings.js';
import { TableRefusal } from './refusal.js';
import { decode, splitRows } from './rows.js';
import { fieldsOf, findStart, isCompleteHeader } from './start.js';
import { wordsOf } from './words.js';

const headingWords = (cells) => cells.map(wordsOf).join('|').replace(/\|+$/, '');

/**
 * Opens a CSV file as people save it, or throws a TableRefusal. `layout` describes the table:
 *
 * - `columns`: by name, `{ heading, fallback, rival, standIn, isDecimal, isText }`. The first three are patterns
 *   over a heading's words: its names, names that count only when none of those is there, and names too
 *   like it to be ignored beside it. `standIn` is the column to read in its place, if it is missing and no
 *   unknown heading could be it.
 * - `required`, `expected`: the columns that a header must have, and those to name when none is found.
 * - `withoutHeader`: `{ order, isRecord }`, where the header may be left out.
 *
 * `forEachRow` gives `{ line, cells, fields, fault }` for each row below the header.
 */
export function readTable(bytes, layout) {
  const text = decode(bytes);
  const start = findStart(text, layout);
  const { delimiter, header, positions } = start;
  if (header?.clash) throw new TableRefusal('ambiguous_columns', { line: header.line, ...header.clash });
  const faultOf = shapeCheck(start, layout);

  // Paged exports repeat their headings. Different ones start a table whose columns or unit may differ.
  function isRepeatedHeader({ line, cells }, fields) {
    if (/\d/.test(fields[layout.required[0]]) || cells.length > start.width * 10) return false;
    if (header && headingWords(cells) === headingWords(header.cells)) return true;
    if (!isCompleteHeader(matchHeadings(cells, layout.columns).positions, layout)) return false;
    throw new TableRefusal('second_table', { line });
  }

  function forEachRow(visit) {
    splitRows(text, delimiter, (row) => {
      const { line, cells } = row;
      if (row.hasBrokenQuotes) throw new TableRefusal('broken_quotes', { line });
      if (header && line <= header.line) return;
      const fields = fieldsOf(cells, positions, layout.columns);
      if (isNumberingRow(cells) || isRepeatedHeader(row, fields)) return;
      if (!fields[layout.required[0]] && isUnitsRow(cells)) return;
      visit({ line, cells, fields, fault: faultOf(cells) });
    });
  }

  const used = new Set(Object.values(positions));
  return {
    delimiter,
    titles: start.titles.map(({ line, cells }) => ({ line, text: cells.filter(Boolean).join(' ') })),
    headings: fieldsOf(header?.headings ?? [], positions, layout.columns),
    ignoredHeadings: header?.headings.filter((heading, at) => heading && !used.has(at)) ?? [],
    forEachRow,
  };
}
