import { escapeHtml } from '@ras/rules/text';
import i18n from './i18n';

const FRAME_STYLE = `
  @page { size: A4; margin: 10mm; }
  body { font: 12pt/1.4 Arial, sans-serif; margin: 8mm; overflow-wrap: anywhere; }
  p { white-space: pre-wrap; }
  table { border-collapse: collapse; width: 100%; }
  th, td { border: 0.5pt solid; padding: 1.5mm 2mm; text-align: left; }
  tr, figure { break-inside: avoid; }
`;

class Markup {
  constructor(source) {
    this.source = source;
  }
}

/** For markup that no user wrote, such as the SVG of a QR code. */
export const trusted = (source) => new Markup(source);

function sourceOf(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(sourceOf).join('');
  return value === false ? '' : escapeHtml(String(value ?? ''));
}

/** A template tag that escapes every value but its own results. Lists are joined; false and null are left out. */
export const markup = (pieces, ...values) =>
  trusted(pieces.map((piece, index) => piece + sourceOf(values[index])).join(''));

/** A whole A4 page for `printHtml`. `body` is made by `markup`, and `style` is CSS on top of the frame's. */
export const printablePage = ({ title, style = '', body }) =>
  sourceOf(markup`<!doctype html>
<html lang="${i18n.language}">
<head><meta charset="utf-8"><title>${title}</title><style>${trusted(FRAME_STYLE + style)}</style></head>
<body>${body}</body>
</html>`);
