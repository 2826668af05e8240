import UPNG from '@pdf-lib/upng';
import { qrCells } from './index';

// At one bit a pixel, a cell is then one byte wide.
const CELL_PIXELS = 8;

/** The bytes of a PNG, for a bank's app that reads a code from a saved picture. */
export function qrPicture(text) {
  const cells = qrCells(text);
  const rows = cells.flatMap((row) => Array(CELL_PIXELS).fill(row.map((isDark) => (isDark ? 0 : 0xff))));
  const side = rows.length;
  return new Uint8Array(UPNG.encodeLL([Uint8Array.from(rows.flat()).buffer], side, side, 1, 0, 1));
}
