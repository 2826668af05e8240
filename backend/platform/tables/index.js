import { TableRefusal } from './refusal.js';

const startsWith = (bytes, hex) => bytes.toString('hex', 0, hex.length / 2) === hex;
const [ZIP, OLE, PDF] = ['504b0304', 'd0cf11e0', '25504446'];

/**
 * Opens a CSV file or an XLSX workbook, or throws a TableRefusal. Gives its sheets as `{ name, ways }`. A way is
 * `{ delimiter, opening, allRows() }`: only what the table should hold can tell which delimiter is right.
 * Rows are `{ line, cells, hasBrokenQuotes? }`, without the empty ones.
 */
export async function openSheets(bytes) {
  if (startsWith(bytes, OLE)) throw new TableRefusal('old_workbook');
  if (startsWith(bytes, PDF)) throw new TableRefusal('not_a_table');
  // Each file is read in a fresh thread, which need not load the other format's libraries.
  if (startsWith(bytes, ZIP)) return (await import('./workbook.js')).workbookSheets(bytes);
  return [(await import('./csv.js')).csvSheet(bytes)];
}
