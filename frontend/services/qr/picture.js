import UPNG from '@pdf-lib/upng';
import { qrCells } from './index';

const CELL_PIXELS = 6;
const RGBA = { dark: 0xff000000, light: 0xffffffff };
const LOSSLESS = 0;

/** The bytes of a PNG, for a bank's app that reads a code from a saved picture. */
export function qrPicture(text) {
  const cells = qrCells(text);
  const side = cells.length * CELL_PIXELS;
  const cellAt = (pixel) => Math.floor(pixel / CELL_PIXELS);
  const pixels = new Uint32Array(side * side).map((_, at) =>
    cells[cellAt(at / side)][cellAt(at % side)] ? RGBA.dark : RGBA.light,
  );
  return new Uint8Array(UPNG.encode([pixels.buffer], side, side, LOSSLESS));
}
