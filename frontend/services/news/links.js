import { findPhones } from '@ras/rules/phone';
import { find } from 'linkifyjs';

const OPENABLE = /^(https?|mailto):/i;

/** Cuts a text into `{ text, href? }` pieces: web addresses, e-mail addresses, phones and what lies between. */
export function splitAtLinks(text) {
  const links = find(text, { defaultProtocol: 'https' }).filter(({ href }) => OPENABLE.test(href));
  const phones = findPhones(text).map(({ phone, ...place }) => ({ ...place, href: `tel:${phone}` }));
  const pieces = [];
  let position = 0;
  for (const { start, end, href } of [...links, ...phones].sort((a, b) => a.start - b.start)) {
    if (start < position) continue;
    pieces.push({ text: text.slice(position, start) }, { text: text.slice(start, end), href });
    position = end;
  }
  return [...pieces, { text: text.slice(position) }].filter((piece) => piece.text);
}
