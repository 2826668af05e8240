import iconv from 'iconv-lite';
import jschardet from 'jschardet';
import Papa from 'papaparse';
import { TableRefusal } from './refusal.js';

const INVISIBLE = /\p{Cf}/gu;
const BLANKS = /[\s\p{Cc}]+/gu;
// How people keep a spreadsheet from dropping leading zeros: ="0012" and '0012.
const KEPT_AS_TEXT = /^="(.*)"$|^'([+\d].*)$/;
const DASHES_ONLY = /^[-\u2010-\u2015\u2212]+$/;

export function decode(bytes) {
  const { encoding } = jschardet.detect(bytes, { detectEncodings: ['UTF-8', 'windows-1251', 'UTF-16'] });
  if (!encoding) throw new TableRefusal('not_csv');
  return iconv.decode(bytes, encoding).replace(/\r\n?/g, '\n');
}

function cleanCell(cell) {
  if (cell === '') return cell;
  const text = cell.normalize('NFC').replace(INVISIBLE, '').replace(BLANKS, ' ').trim();
  return DASHES_ONLY.test(text) ? '' : text.replace(KEPT_AS_TEXT, '$1$2');
}

function countOf(text, character) {
  let count = 0;
  for (let at = text.indexOf(character); at !== -1; at = text.indexOf(character, at + 1)) count += 1;
  return count;
}

// Two stray quotes on different lines are valid CSV, and hide the rows between them inside one cell.
function hidesRows(cell, width, delimiter) {
  const breaks = countOf(cell, '\n');
  return breaks > 0 && width > 2 && countOf(cell, delimiter) === breaks * (width - 1);
}

/**
 * Calls `visit({ line, cells, hasBrokenQuotes })` for each row that holds anything, until it returns
 * false. `line` is where the row starts in the file.
 */
export function splitRows(text, delimiter, visit) {
  const spacesBeforeQuote = new RegExp(`([${delimiter}]) +"(?!")`, 'g');
  let nextLine = 1;
  Papa.parse(text.replace(spacesBeforeQuote, '$1"'), {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text at once, however few rows are wanted.
    fastMode: false,
    step({ data, errors }, parser) {
      const line = nextLine;
      const breaks = data.reduce((sum, cell) => sum + countOf(cell, '\n'), 0);
      nextLine += 1 + breaks;
      const cells = data.map(cleanCell);
      const hasBrokenQuotes =
        errors.length > 0 || (breaks > 0 && data.some((cell) => hidesRows(cell, data.length, delimiter)));
      if (!hasBrokenQuotes && !cells.some(Boolean)) return;
      if (visit({ line, cells, hasBrokenQuotes }) === false) parser.abort();
    },
  });
}
