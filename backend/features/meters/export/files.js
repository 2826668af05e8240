import { UNIT, formatReading } from '@ras/rules/reading';
import Papa from 'papaparse';

const TEXT = { csv: (text) => text, xlsx: (value) => ({ value, type: String, format: '@' }) };
const AMOUNT = {
  csv: (value) => formatReading(value, ','),
  xlsx: (value) => ({ value: value / UNIT, type: Number, format: '0.000' }),
};
const DATE = {
  csv: (date) => date.split('-').reverse().join('.'),
  xlsx: (date) => ({ value: new Date(date), type: Date, format: 'dd.mm.yyyy' }),
};

const COLUMNS = [
  { name: 'apartment', kind: TEXT, width: 11 },
  { name: 'account', kind: TEXT, width: 16 },
  { name: 'type', kind: TEXT, width: 22 },
  { name: 'serial', kind: TEXT, width: 18 },
  { name: 'previous', kind: AMOUNT, width: 14 },
  { name: 'current', kind: AMOUNT, width: 14 },
  { name: 'use', kind: AMOUNT, width: 12 },
  { name: 'date', kind: DATE, width: 12 },
  { name: 'source', kind: TEXT, width: 14 },
  { name: 'flags', kind: TEXT, width: 60 },
];

// What Excel would run, except a negative amount, which must stay a number.
const FORMULA = /^(?!-\d+,\d{3}$)[=+\-@\t\r]/;
const BYTE_ORDER_MARK = '\ufeff';

const cellsOf = (rows, format) =>
  rows.map((row) => COLUMNS.map(({ name, kind }) => (row[name] === null ? null : kind[format](row[name]))));

// Russian Excel splits on semicolons, and takes a file for UTF-8 only when it starts with the mark.
function csv(rows, words) {
  const table = [COLUMNS.map(({ name }) => words.headings[name]), ...cellsOf(rows, 'csv')];
  return `${BYTE_ORDER_MARK}${Papa.unparse(table, { delimiter: ';', escapeFormulae: FORMULA })}\r\n`;
}

async function xlsx(rows, words) {
  // Needed once a month, so it stays out of the idle server's memory.
  const { default: writeExcelFile } = await import('write-excel-file/node');
  const headings = COLUMNS.map(({ name }) => ({ value: words.headings[name], fontWeight: 'bold' }));
  const layout = { sheet: words.sheet, stickyRowsCount: 1, columns: COLUMNS.map(({ width }) => ({ width })) };
  return writeExcelFile([headings, ...cellsOf(rows, 'xlsx')], layout).toBuffer();
}

export const FORMATS = {
  csv: { write: csv, type: 'text/csv; charset=utf-8' },
  xlsx: { write: xlsx, type: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet' },
};
