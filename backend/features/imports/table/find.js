import { TableRefusal } from '../../../platform/tables/refusal.js';
import { wordsOf } from '../../../platform/tables/words.js';
import { filledCells, headingParts, headingRowsAround, isNumberingRow, isWordy } from './headings.js';

const SURE = 1000;

const rowWords = ({ cells }) => cells.map(wordsOf).join('|').replace(/\|+$/, '');

/** True for headings among which the import knows how rows are keyed, and something more. */
function areKnown(parts, kind) {
  const roles = parts.map((heading) => kind.identify(heading)?.role).filter(Boolean);
  return roles.length > 1 && roles.some((role) => kind.keys.includes(role));
}

function headedStart(rows, index, kind) {
  const [first, last] = headingRowsAround(rows, index, kind);
  const headingRows = rows.slice(first, last + 1);
  return { first, body: last + 1, headingRows, parts: headingParts(headingRows) };
}

/**
 * Where a table starts among a sheet's opening rows. `score` is at least SURE when it is of this import's kind,
 * and higher with headings than without.
 */
function startIn(rows, kind) {
  let guess = null;
  for (const [index, row] of rows.entries()) {
    const width = filledCells(row).length;
    if (width < 2 || row.hasBrokenQuotes || isNumberingRow(row)) continue;
    const headless = { first: index, body: index, headingRows: [], parts: [] };
    const headed = headedStart(rows, index, kind);
    const alikeBelow = ({ body }) =>
      rows
        .slice(body)
        .filter((other) => other.cells.length > width / 2 && other.cells.length > 1 && !isWordy(other));
    const mayBeHeadings = isWordy(row) || areKnown(headingParts([row]), kind);
    if (mayBeHeadings && areKnown(headed.parts, kind))
      return { ...headed, score: 2 * SURE + alikeBelow(headed).length };

    // Under headings that aren't understood, the columns' order can't be assumed.
    const isUnderHeadings = guess?.parts.length > 0 && guess.width > 3;
    const fixed = !isUnderHeadings && kind.withoutHeadings?.(row);
    if (fixed) return { ...headless, ...fixed, score: SURE + alikeBelow(headless).length };

    const start = isWordy(row) ? headed : headless;
    const alike = alikeBelow(start);
    if (alike.length > 0 && (!guess || (isWordy(row) && width > guess.width)))
      guess = { ...start, width, score: alike.length };
  }
  return guess;
}

/** The right delimiter is the one under which the table appears. Counting would be misled by decimal commas. */
function bestStart({ name, ways }, kind) {
  const starts = ways.map((way) => ({ sheet: name, way, ...startIn(way.opening, kind) }));
  return starts.filter(({ score }) => score).sort((one, other) => other.score - one.score)[0];
}

function refusalFor(sheets) {
  const ways = sheets.flatMap((sheet) => sheet.ways);
  if (sheets.every((sheet) => sheet.ways.some(({ opening }) => opening.length === 0)))
    return new TableRefusal('no_rows');
  const broken = ways.map(({ opening }) => opening.find((row) => row.hasBrokenQuotes));
  return broken.every(Boolean)
    ? new TableRefusal('broken_quotes', { line: broken[0].line })
    : new TableRefusal('no_table');
}

/** The start of the table on each sheet that holds one. A few notes beside a real table don't count. */
export function findTables(sheets, kind) {
  const starts = sheets.flatMap((sheet) => bestStart(sheet, kind) ?? []);
  if (starts.length === 0) throw refusalFor(sheets);
  const tables = starts.filter(({ score, width }) => score >= SURE || (score > 1 && width > 2));
  return tables.length > 0 ? tables : starts;
}

/** Reads a table that was found: `{ sheet, delimiter, titles, parts, roles, width, rows }`. */
export async function readTable(start, kind) {
  const { sheet, way, first, body, headingRows, parts, roles, reshape } = start;
  const all = await way.allRows();
  const broken = all.find((row) => row.hasBrokenQuotes);
  if (broken) throw new TableRefusal('broken_quotes', { line: broken.line });

  const repeated = new Set(headingRows.map(rowWords));
  // Paged exports repeat their headings. Different ones start a table whose columns or unit may differ.
  function isRecord(row, index) {
    if (!isWordy(row)) return !(isNumberingRow(row) && (index === 0 || isWordy(all[body + index - 1])));
    if (repeated.has(rowWords(row))) return false;
    if (areKnown(headingParts([row]), kind)) throw new TableRefusal('second_table', { line: row.line });
    return true;
  }

  const records = all.slice(body).filter(isRecord);
  const { rows, ...more } = reshape?.(records) ?? { rows: records };
  const widest = rows.reduce((most, { cells }) => Math.max(most, cells.length), 0);
  // In a text file, cells past the headings betray a stray separator. In a workbook they are columns.
  const stated = way.delimiter && (roles?.length ?? parts.length);
  return {
    sheet,
    delimiter: way.delimiter,
    titles: all.slice(0, first).map((row) => filledCells(row).join(' ')),
    parts,
    roles,
    width: stated || Math.max(widest, parts.length),
    rows,
    ...more,
  };
}
