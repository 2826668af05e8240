import iconv from 'iconv-lite';
import jschardet from 'jschardet';
import Papa from 'papaparse';
import { cleanCell, MOST_COLUMNS, OPENING_ROWS, sharing } from './cells.js';
import { TableRefusal } from './refusal.js';

const DELIMITERS = [';', '\t', ',', '|'];
const SEPARATOR_LINE = /^"?sep=([^\w\s"\\\]^]|\t)/i;
const MARKUP = /^\s*<(?:\?xml|html|!doctype|table|meta)/i;

function decode(bytes) {
  const { encoding } = jschardet.detect(bytes, { detectEncodings: ['UTF-8', 'windows-1251', 'UTF-16'] });
  if (!encoding) throw new TableRefusal('not_a_table');
  return iconv.decode(bytes, encoding).replace(/\r\n?/g, '\n');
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

// Programs that quote nothing write a name such as "Пример" ООО as it is, and people put spaces before a quote.
function withPlainQuoting(text, delimiter) {
  if (!text.includes('"')) return text;
  const plain = `[^${delimiter}\\n"]`;
  const spacesBeforeQuote = new RegExp(`([${delimiter}]) +"(?!")`, 'g');
  const quotedStart = new RegExp(`(?<=^|[${delimiter}])"${plain}+" *(?! )${plain}[^${delimiter}\\n]*`, 'gm');
  return text
    .replace(spacesBeforeQuote, '$1"')
    .replace(quotedStart, (cell) => `"${cell.replaceAll('"', '""')}"`);
}

function splitRows(text, delimiter, most = Infinity) {
  const rows = [];
  const clean = sharing(cleanCell);
  let nextLine = 1;
  Papa.parse(withPlainQuoting(text, delimiter), {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text at once, however few rows are wanted.
    fastMode: false,
    step({ data, errors }, parser) {
      const row = { line: nextLine, cells: data.slice(0, MOST_COLUMNS).map(clean) };
      const breaks = data.reduce((sum, cell) => sum + countOf(cell, '\n'), 0);
      nextLine += 1 + breaks;
      if (errors.length > 0 || (breaks > 0 && data.some((cell) => hidesRows(cell, data.length, delimiter))))
        row.hasBrokenQuotes = true;
      if ((row.hasBrokenQuotes || row.cells.some(Boolean)) && rows.push(row) === most) parser.abort();
    },
  });
  return rows;
}

/** A text file as a sheet, with one way of splitting it for each delimiter that it may have. */
export function csvSheet(bytes) {
  const text = decode(bytes);
  // Accounting programs save web pages under the name .xls.
  if (MARKUP.test(text)) throw new TableRefusal('old_workbook');
  const declared = SEPARATOR_LINE.exec(text)?.[1];
  return {
    name: '',
    ways: (declared ? [declared, ...DELIMITERS] : DELIMITERS).map((delimiter) => ({
      delimiter,
      opening: splitRows(text, delimiter, OPENING_ROWS),
      allRows: () => splitRows(text, delimiter),
    })),
  };
}
