import { parsePhone } from '@ras/rules/phone';
import { find } from 'linkifyjs';

const PHONE = /(?:\+7|\b8)(?:[ \u00a0()\u2010-\u2015-]{0,3}\d){10}(?!\d)/g;
const OPENABLE = /^(https?|mailto):/i;

/** Cuts a text into `{ text, href? }` pieces: web addresses, e-mail addresses, phones and what lies between. */
export function splitAtLinks(text) {
  const links = find(text, { defaultProtocol: 'https' }).filter(({ href }) => OPENABLE.test(href));
  const phones = Array.from(text.matchAll(PHONE), ({ 0: written, index }) => ({
    start: index,
    end: index + written.length,
    href: `tel:${parsePhone(written)}`,
  }));
  const pieces = [];
  let position = 0;
  for (const { start, end, href } of [...links, ...phones].sort((a, b) => a.start - b.start)) {
    if (start < position) continue;
    pieces.push({ text: text.slice(position, start) }, { text: text.slice(start, end), href });
    position = end;
  }
  return [...pieces, { text: text.slice(position) }].filter((piece) => piece.text);
}
