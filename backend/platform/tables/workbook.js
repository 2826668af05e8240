import { readXlsx, streamXlsxRows } from 'hucre/xlsx';
import { cleanCell, MOST_COLUMNS, OPENING_ROWS, sharing } from './cells.js';
import { TableRefusal } from './refusal.js';
import { checkedWorkbook } from './unpack.js';

const MOST_SHEETS = 100;
const SIGNIFICANT_DIGITS = 15;

function numberText(number) {
  // The spreadsheet has already lost this number's last digits.
  if (Math.abs(number) >= 10 ** SIGNIFICANT_DIGITS) return number.toExponential();
  if (Number.isInteger(number)) return String(number);
  const text = String(Number(Number(number.toFixed(9)).toPrecision(SIGNIFICANT_DIGITS)));
  // Written as 1.234 it could be taken for thousands, which a numeric cell never means.
  return /\.\d{3}$/.test(text) ? `${text}0` : text;
}

function dateText(date) {
  const rounded = new Date(Math.round(date.getTime() / 1000) * 1000);
  if (Number.isNaN(rounded.getTime())) return '#NUM!';
  const [year, month, day, time] = rounded.toISOString().slice(0, 19).split(/[-T]/);
  if (year < '1905') return time;
  return `${day}.${month}.${year}${time === '00:00:00' ? '' : ` ${time}`}`;
}

function cellText(value) {
  if (value === null) return '';
  if (typeof value === 'number') return numberText(value);
  return value instanceof Date ? dateText(value) : cleanCell(String(value));
}

async function orDamaged(read) {
  try {
    return await read();
  } catch (error) {
    throw error instanceof TableRefusal ? error : new TableRefusal('damaged_workbook');
  }
}

async function rowsOf(workbook, sheet, most = Infinity) {
  const rows = [];
  const textOf = sharing(cellText);
  for await (const { index, values } of streamXlsxRows(workbook, { sheet })) {
    const texts = values.slice(0, MOST_COLUMNS).map(textOf);
    const cells = texts.slice(0, texts.findLastIndex(Boolean) + 1);
    if (cells.length > 0 && rows.push({ line: index + 1, cells }) === most) break;
  }
  return rows;
}

async function visibleSheets(workbook) {
  const listed = [];
  await readXlsx(workbook, { sheets: (sheet) => void listed.push(sheet) });
  if (listed.length > MOST_SHEETS) throw new TableRefusal('too_complex');
  return listed.filter(({ hidden, veryHidden }) => !hidden && !veryHidden);
}

/** A workbook's visible sheets. Cells become the text that a CSV file would hold. */
export const workbookSheets = (bytes) =>
  orDamaged(async () => {
    const workbook = checkedWorkbook(bytes);
    const sheets = [];
    for (const { name, index } of await visibleSheets(workbook)) {
      const opening = await rowsOf(workbook, index, OPENING_ROWS);
      const allRows = () => orDamaged(() => rowsOf(workbook, index));
      sheets.push({ name, ways: [{ delimiter: null, opening, allRows }] });
    }
    return sheets;
  });
