import { encode } from 'uqr';

// Scanners need dark on light with a clear border, whatever the app's theme.
export const QR_INK = 'black';
export const QR_PAPER = 'white';
const BORDER = 4;

/** The code's rows of cells, true where dark, with its border. */
export const qrCells = (text) => encode(text, { ecc: 'M', border: BORDER }).data;

/** The code as one path in a square `size` cells wide. */
export function qrPath(text) {
  const cells = qrCells(text);
  const runsOf = (row, y) =>
    [...row.map(Number).join('').matchAll(/1+/g)].map(
      ({ 0: run, index }) => `M${index} ${y}h${run.length}v1H${index}z`,
    );
  return { size: cells.length, path: cells.flatMap(runsOf).join('') };
}

/** For a printed page. It fills its box. */
export function qrSvg(text) {
  const { size, path } = qrPath(text);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges"><rect width="${size}" height="${size}" fill="${QR_PAPER}"/><path d="${path}" fill="${QR_INK}"/></svg>`;
}
